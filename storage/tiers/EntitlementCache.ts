import Joi from 'joi';

import {
  ENTITLEMENT_SCHEMA,
  evaluateCachedEntitlement,
  getCacheExpiryTime,
  type CachedEntitlement,
} from '@/core/tiers/entitlement';
import type { Billing } from '@/services/billing/Billing';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { createRecordFormat, MutableRecord } from '@/storage/records/MutableRecord';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { createEntitlementStore } from './entitlementStore';

const CACHE_SCHEMA = ENTITLEMENT_SCHEMA.keys({ checkedAt: Joi.number() });

const CACHE_FORMAT = createRecordFormat<CachedEntitlement>(1, CACHE_SCHEMA);

/** One account's entitlement: the last answer of billing, for as long as it holds. */
export class EntitlementCache {
  readonly store = createEntitlementStore();
  private cached: CachedEntitlement | null;
  private isActive = false;
  private expiryTimer?: ReturnType<typeof setTimeout>;
  private readonly enqueueRefresh = createTaskQueue();

  private constructor(
    private readonly record: MutableRecord<CachedEntitlement>,
    private readonly billing: Billing,
  ) {
    this.cached = record.value;
    this.evaluate();
  }

  static async open(
    keyValue: KeyValueStore,
    namespace: string,
    billing: Billing,
  ): Promise<EntitlementCache> {
    const record = await MutableRecord.read(keyValue, `${namespace}/entitlement`, CACHE_FORMAT);
    return new EntitlementCache(record, billing);
  }

  /** Billing answers for whoever is signed in, so only that account's cache may be active. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.evaluate();
  }

  /** Applies expiry at once, then asks billing. Resolves to whether billing answered. */
  refresh(): Promise<boolean> {
    this.evaluate();
    return this.enqueueRefresh(async () => {
      const entitlement = await this.billing.currentEntitlement().catch(() => null);
      if (!entitlement || !this.isActive) return false;
      this.cached = { ...entitlement, checkedAt: Date.now() };
      this.evaluate();
      // After a failed write the answer still applies to this launch, and the next refresh retries.
      await this.record.write(this.cached).catch(() => undefined);
      return true;
    });
  }

  private evaluate(): void {
    clearTimeout(this.expiryTimer);
    if (!this.cached) return;
    const now = Date.now();
    const entitlement = evaluateCachedEntitlement(this.cached, now);
    this.store.setState(entitlement);
    if (!this.isActive || entitlement.tier === 'free') return;
    const checkTimes = [getCacheExpiryTime(this.cached), entitlement.expiresAt ?? Infinity];
    const nextCheckTime = Math.min(...checkTimes.filter((time) => time > now));
    this.expiryTimer = setTimeout(() => void this.refresh(), nextCheckTime - now);
  }
}
