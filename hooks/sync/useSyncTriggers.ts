import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { App } from '@/hooks/app/useApp';

/** Syncs at launch and sign-in, on reconnecting, on entering or leaving the app, and on a new tier. */
export function useSyncTriggers({ sync, library, entitlementStore, services }: App): void {
  useEffect(() => {
    const syncNow = (): void => void library.flushPendingSaves().then(() => sync.syncNow());
    syncNow();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') syncNow();
    });
    const stopWatchingNetwork = services.network.watchConnections(syncNow);
    const stopWatchingTier = entitlementStore.subscribe(({ tier }, previous) => {
      if (tier !== previous.tier) syncNow();
    });
    return () => {
      appStateSubscription.remove();
      stopWatchingNetwork();
      stopWatchingTier();
    };
  }, [sync, library, entitlementStore, services]);
}
