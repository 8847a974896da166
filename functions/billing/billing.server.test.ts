import { DAY_MS } from '@/core/tiers/entitlement';
import { createFakeReceipt } from '@/dev/fakes/fakeReceipts';
import { admin, createSignedInClient, signInClient } from '@/testing/server/emulatorClients';

import { readTier, writeEntitlement } from './userPlan';

const getAdminAfter = (dayCount) => ({ ...admin, now: () => Date.now() + dayCount * DAY_MS });

it.each(['free', 'plus', 'pro'])('reports the tier of a %s login', async (tier) => {
  const { billing } = await createSignedInClient(tier);
  expect(await billing.currentEntitlement()).toMatchObject({ tier });
});

it('ends a trial after 14 days', async () => {
  const { billing, user } = await createSignedInClient();
  await billing.purchase('pro', true);
  expect(await readTier(getAdminAfter(13.9), user.id)).toBe('pro');
  expect(await readTier(getAdminAfter(14), user.id)).toBe('free');
});

it('refuses a second trial', async () => {
  const { billing, user } = await createSignedInClient();
  await billing.purchase('pro', true);
  await writeEntitlement(admin, user.id, { tier: 'pro', source: 'trial', expiresAt: 1 });
  expect(await billing.purchase('pro', true)).toBe('refused');
  expect(await billing.getOffers()).toMatchObject([{ trialDayCount: 0 }, { trialDayCount: 0 }]);
});

it('does not extend a trial when its request is repeated', async () => {
  const { billing } = await createSignedInClient();
  await billing.purchase('plus', true);
  const expected = await billing.currentEntitlement();
  expect(await billing.purchase('plus', true)).toBe('success');
  expect(await billing.currentEntitlement()).toEqual(expected);
});

it('shows a purchase on a second device', async () => {
  const phone = await createSignedInClient();
  await phone.billing.purchase('plus', false);
  const tablet = await signInClient(phone.user.email);
  const actual = await tablet.billing.currentEntitlement();
  expect(actual).toMatchObject({ tier: 'plus', source: 'purchase' });
});

it("refuses another account's receipt", async () => {
  const { functions, user } = await createSignedInClient();
  const receipt = createFakeReceipt('pro', 'another-user');
  await expect(functions.callFunction('receiptVerify', { receipt })).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await readTier(admin, user.id)).toBe('free');
});
