import type { Tier } from '@/core/tiers/tiers';
import { createSignedInClient } from '@/testing/server/emulatorClients';

/** The deployed sync functions, as a new account's devices call them. */
export async function createEmulatorServer(tier: Tier = 'pro') {
  const { functions, user } = await createSignedInClient(tier);
  return { userId: user.id, callFunction: functions.callFunction };
}
