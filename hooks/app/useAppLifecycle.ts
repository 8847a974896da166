import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshEntitlement } from '@/storage/tiers/entitlementStore';

import type { App } from './useApp';

/**
 * Collects garbage at launch, saves before the system can suspend the app, and checks the plan at
 * launch and on return.
 */
export function useAppLifecycle({ library, entitlementStore, services }: App): void {
  useEffect(() => {
    void library.collectGarbage();
  }, [library]);

  useEffect(() => {
    void refreshEntitlement(entitlementStore, services.billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(entitlementStore, services.billing);
      else void library.flushPendingSaves();
    });
    return () => subscription.remove();
  }, [library, entitlementStore, services]);
}
