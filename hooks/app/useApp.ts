import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { InkResources } from '@/rendering/InkResources';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { User } from '@/services/auth/Authentication';
import type { Services } from '@/services/Services';
import type { Session } from '@/storage/account/Session';
import type { SessionManager } from '@/storage/account/SessionManager';
import type { Feedback } from '@/storage/feedback/feedbackStore';
import type { LibraryState } from '@/storage/projects/Library';
import type { Settings } from '@/storage/settings/Settings';
import type { Underlay } from '@/types/document';
import type { RootStackParams } from '@/types/navigation';

import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Replaced when the user changes. The screens stay mounted and see the new session. */
export interface App extends Omit<Session, 'activate' | 'deactivate'> {
  readonly services: Services;
  readonly user: User | null;
  readonly sessions: SessionManager;
  /** `setState` also stores the change. */
  readonly settingsStore: StoreApi<Settings>;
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
  return useStoreWhileFocused(useApp().library.store, select);
}

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(useApp().settingsStore, select);
}

export function useAppNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
