import Joi from 'joi';

import type { Tier } from './tiers';

export type PaidTier = Exclude<Tier, 'free'>;

export interface Entitlement {
  readonly tier: Tier;
  readonly expiresAt: number | null;
  readonly source: 'none' | 'trial' | 'purchase' | 'grant';
}

export interface CachedEntitlement extends Entitlement {
  /** When the server last confirmed the entitlement, by the device's clock. */
  readonly checkedAt: number;
}

/** The reply of each billing function. */
export interface BillingStatus {
  readonly entitlement: Entitlement;
  readonly isTrialAvailable: boolean;
}

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null, source: 'none' };

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 14;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

export const ENTITLEMENT_SCHEMA = Joi.object({
  tier: Joi.valid('free', 'plus', 'pro'),
  expiresAt: Joi.number().allow(null),
  source: Joi.valid('none', 'trial', 'purchase', 'grant'),
});

/**
 * The first time at which `cached` no longer holds without the server. A subscription outlasts its
 * `expiresAt`, since it may have renewed. A trial does not.
 */
export function getCacheExpiryTime({ checkedAt, source, expiresAt }: CachedEntitlement): number {
  const trialEndsAt = source === 'trial' ? expiresAt : null;
  return Math.min(checkedAt + CACHE_LIFETIME_MS + 1, trialEndsAt ?? Infinity);
}

export function evaluateCachedEntitlement(cached: CachedEntitlement, now: number): Entitlement {
  const { checkedAt, ...entitlement } = cached;
  // Setting the clock back must not extend the cache.
  const isClockSetBack = now < checkedAt - DAY_MS;
  return now < getCacheExpiryTime(cached) && !isClockSetBack ? entitlement : FREE_ENTITLEMENT;
}
