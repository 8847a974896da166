import type { HttpsFunction } from 'firebase-functions/https';
import Joi from 'joi';

import { ApiError } from '@/core/api/ApiError';
import { DAY_MS, TRIAL_DAY_COUNT, type PaidTier } from '@/core/tiers/entitlement';
import { getUserDocument } from '@/functions/account/getUserDocument';
import type { Dependencies } from '@/functions/Dependencies';
import { createEndpoint } from '@/functions/http/createEndpoint';

import { readBillingStatus, toPlanFields, writeEntitlement } from './userPlan';

function startTrial(dependencies: Dependencies, userId: string, tier: PaidTier): Promise<void> {
  const { firestore, now } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const { entitlement, isTrialAvailable } = await readBillingStatus(
      dependencies,
      userId,
      transaction,
    );
    // A retry after a lost reply succeeds without extending the trial.
    if (entitlement.source === 'trial' && entitlement.tier === tier) return;
    if (!isTrialAvailable) throw new ApiError('forbidden', 'This account has no free trial left.');
    const trialEndsAt = now() + TRIAL_DAY_COUNT * DAY_MS;
    transaction.set(
      getUserDocument(firestore, userId),
      { ...toPlanFields({ tier, source: 'trial', expiresAt: trialEndsAt }), trialEndsAt },
      { merge: true },
    );
  });
}

async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string,
): Promise<void> {
  const subscription = await dependencies.receiptVerifier.verifyReceipt(receipt, userId);
  if (!subscription || subscription.expiresAt <= dependencies.now()) {
    throw new ApiError('forbidden', "The store didn't confirm this purchase.");
  }
  await writeEntitlement(dependencies, userId, { ...subscription, source: 'purchase' });
}

export function createBillingFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    billingStatus: createEndpoint(dependencies, {
      schema: Joi.object({}),
      handle: ({ userId }) => readBillingStatus(dependencies, userId),
    }),
    trialStart: createEndpoint(dependencies, {
      schema: Joi.object<{ tier: PaidTier }>({ tier: Joi.valid('plus', 'pro') }),
      async handle({ userId, body }) {
        await startTrial(dependencies, userId, body.tier);
        return readBillingStatus(dependencies, userId);
      },
    }),
    receiptVerify: createEndpoint(dependencies, {
      schema: Joi.object<{ receipt: string }>({ receipt: Joi.string() }),
      async handle({ userId, body }) {
        await redeemReceipt(dependencies, userId, body.receipt);
        return readBillingStatus(dependencies, userId);
      },
    }),
  };
}
