import { DAY_MS } from '@/core/tiers/entitlement';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';

import { EntitlementCache } from './EntitlementCache';

beforeEach(() => jest.useFakeTimers({ now: 100 * DAY_MS }));
afterEach(() => jest.useRealTimers());

/** A cache that billing confirmed just now, before it became unreachable. */
async function createConfirmedCache(billingState = {}) {
  const keyValue = createMemoryKeyValueStore();
  const billing = createFakeBilling({ tier: 'pro', ...billingState });
  const openCache = (namespace) => EntitlementCache.open(keyValue, namespace, billing);
  const cache = await openCache('ana');
  cache.setActive(true);
  await cache.refresh();
  billing.state.isReachable = false;
  return { cache, billing, openCache };
}

const getTier = (cache) => cache.store.getState().tier;

it('has the tier at the next launch without a network', async () => {
  const { openCache } = await createConfirmedCache();
  expect(getTier(await openCache('ana'))).toBe('pro');
});

it('gives another account nothing', async () => {
  const { openCache } = await createConfirmedCache();
  expect(getTier(await openCache('ben'))).toBe('free');
});

it('holds through the seventh day, then falls back to free', async () => {
  const { cache } = await createConfirmedCache();
  await jest.advanceTimersByTimeAsync(7 * DAY_MS);
  expect(getTier(cache)).toBe('pro');
  await jest.advanceTimersByTimeAsync(1);
  expect(getTier(cache)).toBe('free');
});

it('ends a trial on time without a network', async () => {
  const { cache } = await createConfirmedCache({ trialEndsAt: Date.now() + DAY_MS });
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(getTier(cache)).toBe('free');
});

it('expires on a refresh after the system suspended its timer', async () => {
  const { cache } = await createConfirmedCache();
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  await cache.refresh();
  expect(getTier(cache)).toBe('free');
});

it('is not extended by setting the clock back', async () => {
  const { openCache } = await createConfirmedCache();
  jest.setSystemTime(0);
  expect(getTier(await openCache('ana'))).toBe('free');
});

it('ignores an answer that arrives after the user has changed', async () => {
  const { cache, billing } = await createConfirmedCache();
  Object.assign(billing.state, { isReachable: true, tier: 'plus' });
  const refresh = cache.refresh();
  cache.setActive(false);
  await refresh;
  expect(getTier(cache)).toBe('pro');
});
