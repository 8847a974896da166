import type { Transaction } from 'firebase-admin/firestore';

import { FREE_ENTITLEMENT, type BillingStatus, type Entitlement } from '@/core/tiers/entitlement';
import type { Tier } from '@/core/tiers/tiers';
import { getUserDocument } from '@/functions/account/getUserDocument';
import type { Dependencies } from '@/functions/Dependencies';

type PlanDependencies = Pick<Dependencies, 'firestore' | 'now'>;

/** The billing fields of `users/{uid}`. All are missing for a new account. */
interface PlanFields {
  readonly tier?: Tier;
  readonly tierSource?: Entitlement['source'];
  readonly tierExpiresAt?: number | null;
  /** Stays after the trial, which limits an account to one. */
  readonly trialEndsAt?: number;
}

export function toPlanFields({ tier, source, expiresAt }: Entitlement): PlanFields {
  return { tier, tierSource: source, tierExpiresAt: expiresAt };
}

export async function readBillingStatus(
  { firestore, now }: PlanDependencies,
  userId: string,
  transaction?: Transaction,
): Promise<BillingStatus> {
  const document = getUserDocument(firestore, userId);
  const snapshot = await (transaction ? transaction.get(document) : document.get());
  const fields: PlanFields = snapshot.data() ?? {};
  const { tier = 'free', tierSource: source = 'none', tierExpiresAt: expiresAt = null } = fields;
  const isActive = tier !== 'free' && now() < (expiresAt ?? Infinity);
  return {
    entitlement: isActive ? { tier, source, expiresAt } : FREE_ENTITLEMENT,
    isTrialAvailable: !isActive && fields.trialEndsAt === undefined,
  };
}

/** The tier that applies now. The stored `tier` field may have expired, so never read it alone. */
export async function readTier(
  dependencies: PlanDependencies,
  userId: string,
  transaction?: Transaction,
): Promise<Tier> {
  return (await readBillingStatus(dependencies, userId, transaction)).entitlement.tier;
}

export async function writeEntitlement(
  { firestore }: Pick<Dependencies, 'firestore'>,
  userId: string,
  entitlement: Entitlement,
): Promise<void> {
  await getUserDocument(firestore, userId).set(toPlanFields(entitlement), { merge: true });
}
