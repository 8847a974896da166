import type { Entitlement, PaidTier } from '@/core/tiers/entitlement';

export interface Offer {
  readonly tier: PaidTier;
  /** Localized by the store, such as "$4.99 / month". Null when this build cannot sell. */
  readonly price: string | null;
  /** 0 when no trial is on offer. */
  readonly trialDayCount: number;
}

export type BillingOutcome = 'success' | 'cancelled' | 'unreachable' | 'refused' | 'unavailable';

export interface Billing {
  /** Rejects when the service is unreachable. */
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidTier, trial: boolean): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Rejects when the service is unreachable. */
  currentEntitlement(): Promise<Entitlement>;
}
