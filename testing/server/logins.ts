import { randomUUID } from 'node:crypto';

import type { Tier } from '@/core/tiers/tiers';
import { getEmulatorUrls, getPreviewPort } from '@/dev/emulators/emulatorAddresses';
import { seedLogin } from '@/dev/emulators/seedLogins';

export const EMULATOR_URLS = getEmulatorUrls('127.0.0.1', getPreviewPort());

/** Tests share the emulators, so each one uses its own addresses. */
export function createEmail() {
  return `${randomUUID().slice(0, 8)}@plumbleaf.test`;
}

/** Creates an account with LOGIN_PASSWORD, and resolves to its address. */
export async function createLogin(tier: Tier = 'free') {
  const email = createEmail();
  await seedLogin(randomUUID(), email, tier);
  return email;
}

/** The code in the latest e-mail that the SMTP server received for `email`. */
export async function readLatestCode(email: string): Promise<string> {
  const response = await fetch(`${EMULATOR_URLS.inbox}/?to=${encodeURIComponent(email)}`);
  return /\d{6}/.exec((await response.json()).at(-1).text)[0];
}

/** The emulator starts a process per function on first use, which can outlast the app's timeout. */
export async function warmUpFunctions(names: string[]) {
  for (const name of names) await fetch(`${EMULATOR_URLS.functions}/${name}`);
}
