import { DAY_MS, TRIAL_DAY_COUNT, type Entitlement } from '@/core/tiers/entitlement';
import type { Tier } from '@/core/tiers/tiers';
import type { Billing, BillingOutcome } from '@/services/billing/Billing';

export const FAKE_PRICES = { plus: '$4.99 / month', pro: '$9.99 / month' };

export interface FakeBillingState {
  tier: Tier;
  /** Null until a trial starts. A user gets one trial. */
  trialEndsAt: number | null;
  isPurchased: boolean;
  /** The outcome of the next purchase or restore; the ones after it succeed. */
  nextOutcome: BillingOutcome;
  /** While false, every call fails. */
  isReachable: boolean;
}

export interface FakeBilling extends Billing {
  /** Mutable, so that a test can set it. */
  readonly state: FakeBillingState;
}

function getEntitlement({ tier, trialEndsAt, isPurchased }: FakeBillingState): Entitlement {
  const isTrial = !isPurchased && trialEndsAt !== null;
  if (tier === 'free' || (isTrial && trialEndsAt <= Date.now())) {
    return { tier: 'free', expiresAt: null, source: 'none' };
  }
  return isTrial
    ? { tier, expiresAt: trialEndsAt, source: 'trial' }
    : { tier, expiresAt: null, source: 'purchase' };
}

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const state: FakeBillingState = {
    tier: 'free',
    trialEndsAt: null,
    isPurchased: false,
    nextOutcome: 'success',
    isReachable: true,
    ...initialState,
  };

  function consumeOutcome(): BillingOutcome {
    const outcome = state.isReachable ? state.nextOutcome : 'unreachable';
    state.nextOutcome = 'success';
    return outcome;
  }

  function assertReachable(): void {
    if (!state.isReachable) throw new Error('The billing service is unreachable');
  }

  return {
    state,
    async getOffers() {
      assertReachable();
      const trialDayCount = state.trialEndsAt === null ? TRIAL_DAY_COUNT : 0;
      return [
        { tier: 'plus', price: FAKE_PRICES.plus, trialDayCount },
        { tier: 'pro', price: FAKE_PRICES.pro, trialDayCount },
      ];
    },
    async purchase(tier, trial) {
      const outcome = consumeOutcome();
      if (outcome !== 'success') return outcome;
      state.tier = tier;
      state.isPurchased = !trial;
      if (trial) state.trialEndsAt = Date.now() + TRIAL_DAY_COUNT * DAY_MS;
      return outcome;
    },
    restore: async () => consumeOutcome(),
    async currentEntitlement() {
      assertReachable();
      return getEntitlement(state);
    },
  };
}
