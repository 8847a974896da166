import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Tier } from '@/core/tiers/tiers';
import { writeEntitlement } from '@/functions/billing/userPlan';

import { PROJECT_ID } from './emulatorAddresses';

export const LOGIN_PASSWORD = 'plumbleaf';

/** Creates an account with LOGIN_PASSWORD in the emulators. */
export async function seedLogin(userId: string, email: string, tier: Tier): Promise<void> {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST) throw new Error('The emulators are not running');
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  await getAuth(app).createUser({
    uid: userId,
    email,
    password: LOGIN_PASSWORD,
    emailVerified: true,
  });
  if (tier === 'free') return;
  const entitlement = { tier, source: 'grant', expiresAt: null } as const;
  await writeEntitlement({ firestore: getFirestore(app) }, userId, entitlement);
}

/** Resolves to the addresses. The user ids are fixed, so a device finds its work after a restart. */
export function seedLogins(): Promise<string[]> {
  return Promise.all(
    (['free', 'plus', 'pro'] as const).map(async (tier) => {
      const email = `${tier}@plumbleaf.test`;
      await seedLogin(`${tier}-user`, email, tier);
      return email;
    }),
  );
}
