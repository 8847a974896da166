import Joi from 'joi';

import { ApiError } from '@/core/api/ApiError';
import { validateRecord } from '@/core/records/recordText';
import {
  ENTITLEMENT_SCHEMA,
  FREE_ENTITLEMENT,
  TRIAL_DAY_COUNT,
  type BillingStatus,
} from '@/core/tiers/entitlement';
import type { Authentication } from '@/services/auth/Authentication';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

import type { Billing, BillingOutcome } from './Billing';
import type { StoreAdapter, StoreResult } from './StoreAdapter';

const STATUS_SCHEMA = Joi.object<BillingStatus>({
  entitlement: ENTITLEMENT_SCHEMA,
  isTrialAvailable: Joi.boolean(),
}).unknown();

const SIGNED_OUT_STATUS: BillingStatus = { entitlement: FREE_ENTITLEMENT, isTrialAvailable: true };

/** The server decides the entitlement and the trial. `store` only takes payments. */
export function createServerBilling(
  auth: Pick<Authentication, 'getIdToken'>,
  { callFunction }: FunctionsClient,
  store: StoreAdapter,
): Billing {
  async function fetchStatus(): Promise<BillingStatus> {
    if (!(await auth.getIdToken())) return SIGNED_OUT_STATUS;
    return validateRecord(STATUS_SCHEMA, await callFunction('billingStatus', {}));
  }

  async function redeemReceipts(result: StoreResult): Promise<BillingOutcome> {
    const receipts = result.outcome === 'success' ? result.receipts : [];
    for (const receipt of receipts) await callFunction('receiptVerify', { receipt });
    return result.outcome;
  }

  async function runAsUser(
    task: (userId: string) => Promise<BillingOutcome>,
  ): Promise<BillingOutcome> {
    try {
      const token = await auth.getIdToken();
      return token ? await task(token.userId) : 'refused';
    } catch (error) {
      return error instanceof ApiError && error.code === 'forbidden' ? 'refused' : 'unreachable';
    }
  }

  return {
    async getOffers() {
      const [{ isTrialAvailable }, prices] = await Promise.all([fetchStatus(), store.getPrices()]);
      const trialDayCount = isTrialAvailable ? TRIAL_DAY_COUNT : 0;
      return (['plus', 'pro'] as const).map((tier) => ({
        tier,
        price: prices[tier],
        trialDayCount,
      }));
    },
    purchase: (tier, trial) =>
      runAsUser(async (userId) => {
        if (!trial) return redeemReceipts(await store.purchase(tier, userId));
        await callFunction('trialStart', { tier });
        return 'success';
      }),
    restore: () => runAsUser(async (userId) => redeemReceipts(await store.restore(userId))),
    currentEntitlement: async () => (await fetchStatus()).entitlement,
  };
}
