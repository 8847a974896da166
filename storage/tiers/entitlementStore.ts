import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, Entitlement } from '@/services/billing/Billing';

export function createEntitlementStore(): StoreApi<Entitlement> {
  return createStore<Entitlement>(() => ({ tier: 'free', expiresAt: null, source: 'none' }));
}

/** Resolves to whether `billing` answered. The store keeps its entitlement when it did not. */
export async function refreshEntitlement(
  store: StoreApi<Entitlement>,
  billing: Billing,
): Promise<boolean> {
  try {
    store.setState(await billing.currentEntitlement());
    return true;
  } catch {
    return false;
  }
}
