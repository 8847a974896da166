import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { InkResources } from '@/rendering/InkResources';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Entitlement } from '@/services/billing/Billing';
import type { Services } from '@/services/Services';
import type { Feedback } from '@/storage/feedback/feedbackStore';
import type { Library, LibraryState } from '@/storage/projects/Library';
import type { Settings } from '@/storage/settings/Settings';
import type { Underlay } from '@/types/document';
import type { RootStackParams } from '@/types/navigation';

export interface App {
  readonly services: Services;
  readonly library: Library;
  /** `setState` also stores the change. */
  readonly settingsStore: StoreApi<Settings>;
  readonly entitlementStore: StoreApi<Entitlement>;
  readonly feedback: Feedback;
  readonly inkResources: InkResources;
  /** Cheap: the work happens in `loadTile`. */
  getUnderlaySource(underlay: Underlay): UnderlaySource;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp must be called inside AppContext');
  return app;
}

export function useLibraryState<T>(select: (state: LibraryState) => T): T {
  return useStore(useApp().library.store, select);
}

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(useApp().settingsStore, select);
}

export function useAppNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
