import type { Authentication } from '@/services/auth/Authentication';
import type { Billing } from '@/services/billing/Billing';
import { createServerBilling } from '@/services/billing/createServerBilling';
import type { StoreAdapter } from '@/services/billing/StoreAdapter';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

import { FAKE_PRICES, type FakeBilling } from './createFakeBilling';
import { createFakeReceipt } from './fakeReceipts';

const FAKE_STORE: StoreAdapter = {
  getPrices: async () => FAKE_PRICES,
  purchase: async (tier, userId) => ({
    outcome: 'success',
    receipts: [createFakeReceipt(tier, userId)],
  }),
  restore: async () => ({ outcome: 'success', receipts: [] }),
};

/**
 * The release's billing with a store that charges nothing. `fake.state` can make a request fail,
 * and a paid tier in it overrides the server's, also while signed out.
 */
export function createDevBilling(
  auth: Authentication,
  functions: FunctionsClient,
  fake: FakeBilling,
): Billing {
  const server = createServerBilling(auth, functions, FAKE_STORE);
  const selectBilling = (): Billing =>
    fake.state.tier !== 'free' || !fake.state.isReachable || fake.state.nextOutcome !== 'success'
      ? fake
      : server;
  return {
    getOffers: () => selectBilling().getOffers(),
    purchase: (tier, trial) => selectBilling().purchase(tier, trial),
    restore: () => selectBilling().restore(),
    currentEntitlement: () => selectBilling().currentEntitlement(),
  };
}
