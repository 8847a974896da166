import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '@/core/tiers/entitlement';

export function createEntitlementStore(): StoreApi<Entitlement> {
  return createStore<Entitlement>(() => FREE_ENTITLEMENT);
}
