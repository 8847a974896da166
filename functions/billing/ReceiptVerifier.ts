import type { PaidTier } from '@/core/tiers/entitlement';

export interface Subscription {
  readonly tier: PaidTier;
  readonly expiresAt: number;
}

export interface ReceiptVerifier {
  /** Resolves to null unless the store confirms that `receipt` was bought for `userId`. */
  verifyReceipt(receipt: string, userId: string): Promise<Subscription | null>;
}
