import { DAY_MS, type PaidTier } from '@/core/tiers/entitlement';
import type { Subscription } from '@/functions/billing/ReceiptVerifier';

export function createFakeReceipt(tier: PaidTier, userId: string): string {
  return `fake-receipt/${tier}/${userId}`;
}

export async function verifyFakeReceipt(
  receipt: string,
  userId: string,
): Promise<Subscription | null> {
  const tier = (['plus', 'pro'] as const).find(
    (each) => createFakeReceipt(each, userId) === receipt,
  );
  return tier ? { tier, expiresAt: Date.now() + 30 * DAY_MS } : null;
}
