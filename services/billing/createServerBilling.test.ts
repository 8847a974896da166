import { ApiError } from '@/core/api/ApiError';

import { createServerBilling } from './createServerBilling';
import { NO_STORE } from './StoreAdapter';

function createBilling(token, callFunction = jest.fn()) {
  return createServerBilling({ getIdToken: async () => token }, { callFunction }, NO_STORE);
}

it('offers a 14-day trial and no price to a signed-out user', async () => {
  expect(await createBilling(null).getOffers()).toEqual([
    { tier: 'plus', price: null, trialDayCount: 14 },
    { tier: 'pro', price: null, trialDayCount: 14 },
  ]);
});

it('says that purchases are unavailable without a store', async () => {
  expect(await createBilling({ userId: 'ana' }).purchase('pro', false)).toBe('unavailable');
});

it('reports an unreachable server as the outcome of a trial', async () => {
  const callFunction = jest.fn().mockRejectedValue(new ApiError('unreachable'));
  const billing = createBilling({ userId: 'ana' }, callFunction);
  expect(await billing.purchase('pro', true)).toBe('unreachable');
});
