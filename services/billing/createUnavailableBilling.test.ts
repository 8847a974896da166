import { createUnavailableBilling } from './createUnavailableBilling';

const billing = createUnavailableBilling();

it('offers no price and no trial', async () => {
  expect(await billing.getOffers()).toEqual([
    { tier: 'plus', price: null, trialDayCount: 0 },
    { tier: 'pro', price: null, trialDayCount: 0 },
  ]);
});

it('stays on the free tier after an attempted purchase', async () => {
  expect(await billing.purchase('pro', true)).toBe('unavailable');
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'free' });
});
