import type { PaidTier } from '@/core/tiers/entitlement';

import type { BillingOutcome } from './Billing';

export type StoreResult =
  | { readonly outcome: 'success'; readonly receipts: readonly string[] }
  | { readonly outcome: Exclude<BillingOutcome, 'success'> };

/** The App Store or Google Play. A receipt grants nothing until the server has verified it. */
export interface StoreAdapter {
  /** Localized, such as "$4.99 / month". Null for a tier that is not on sale. */
  getPrices(): Promise<Readonly<Record<PaidTier, string | null>>>;
  /** Attaches `userId` to the purchase, so that its receipt is valid for that account only. */
  purchase(tier: PaidTier, userId: string): Promise<StoreResult>;
  /** Returns the receipts of the active subscriptions, the best one last. */
  restore(userId: string): Promise<StoreResult>;
}

/** Sells nothing. Restoring still finds the plan that the account has on the server. */
export const NO_STORE: StoreAdapter = {
  getPrices: async () => ({ plus: null, pro: null }),
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => ({ outcome: 'success', receipts: [] }),
};
