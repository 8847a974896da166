import { createStore } from 'zustand/vanilla';

import type { Clip } from '@/core/selection/clip';

/** What the lasso copied last. Like the system's clipboard, it is shared by every sheet. */
export const clipboardStore = createStore<{ readonly clip: Clip | null }>(() => ({ clip: null }));
