import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clip } from '@/core/selection/clip';
import type { Library } from '@/storage/projects/Library';

type ClipboardStore = StoreApi<{ readonly clip: Clip | null }>;

const stores = new WeakMap<Library, ClipboardStore>();

/** What the lasso copied last. Every sheet of `library` shares it, and no other account sees it. */
export function getClipboardStore(library: Library): ClipboardStore {
  const store: ClipboardStore = stores.get(library) ?? createStore(() => ({ clip: null }));
  stores.set(library, store);
  return store;
}
