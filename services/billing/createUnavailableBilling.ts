import { FREE_ENTITLEMENT } from '@/core/tiers/entitlement';

import type { Billing } from './Billing';

/** The billing of a build that is connected to no store: the free tier, and nothing for sale. */
export function createUnavailableBilling(): Billing {
  return {
    getOffers: async () => [
      { tier: 'plus', price: null, trialDayCount: 0 },
      { tier: 'pro', price: null, trialDayCount: 0 },
    ],
    purchase: async () => 'unavailable',
    restore: async () => 'unavailable',
    currentEntitlement: async () => FREE_ENTITLEMENT,
  };
}
