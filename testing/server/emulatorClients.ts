import { getApps, initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';

import type { Tier } from '@/core/tiers/tiers';
import { createEmulatorServices } from '@/dev/createEmulatorServices';
import { getPreviewPort, PROJECT_ID } from '@/dev/emulators/emulatorAddresses';
import { LOGIN_PASSWORD } from '@/dev/emulators/seedLogins';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';

import { createLogin } from './logins';

if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run this file with `with-emulators`');

const adminApp = getApps()[0] ?? initializeAdminApp({ projectId: PROJECT_ID });

/** Full access to the emulators, as the functions have. */
export const admin = { auth: getAuth(adminApp), firestore: getFirestore(adminApp), now: Date.now };

afterAll(() => admin.firestore.terminate());

/** The app's `auth`, `functions` and `billing` services on a signed-out device. */
export function createClient() {
  return createEmulatorServices({
    appUrl: `http://127.0.0.1:${getPreviewPort()}`,
    fakeBilling: createFakeBilling(),
    createAuth: async (sdk, options) => sdk.initializeAuth(initializeApp(options, randomUUID())),
  });
}

/** A device that is signed in to the account of `email`. */
export async function signInClient(email: string) {
  const client = createClient();
  return { ...client, user: await client.auth.signInWithPassword(email, LOGIN_PASSWORD) };
}

/** A device that is signed in to a new account. */
export async function createSignedInClient(tier: Tier = 'free') {
  return signInClient(await createLogin(tier));
}
