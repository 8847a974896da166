import { admin, createClient, createSignedInClient } from '@/testing/server/emulatorClients';
import { EMULATOR_URLS } from '@/testing/server/logins';

it.each(['billingStatus', 'trialStart', 'receiptVerify', 'accountDelete'])(
  'refuses %s without a user',
  async (name) => {
    await expect(createClient().functions.callFunction(name, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

it('refuses a malformed token', async () => {
  const response = await fetch(`${EMULATOR_URLS.functions}/billingStatus`, {
    method: 'POST',
    headers: { Authorization: 'Bearer malformed' },
  });
  expect(response.status).toBe(401);
});

it('refuses the token of a disabled account', async () => {
  const { functions, user } = await createSignedInClient();
  await admin.auth.updateUser(user.id, { disabled: true });
  await expect(functions.callFunction('billingStatus', {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('refuses a GET request', async () => {
  expect((await fetch(`${EMULATOR_URLS.functions}/billingStatus`)).status).toBe(400);
});

it.each([{ userId: 'another-user' }, { trialEndsAt: 4e12 }, { role: 'admin' }, { tier: 'gold' }])(
  'refuses a body with %o',
  async (fields) => {
    const { functions } = await createSignedInClient();
    const reply = functions.callFunction('trialStart', { tier: 'pro', ...fields });
    await expect(reply).rejects.toMatchObject({ code: 'invalidRequest' });
  },
);

it('refuses a body above the size limit', async () => {
  const { functions } = await createSignedInClient();
  const reply = functions.callFunction('receiptVerify', { receipt: 'x'.repeat(64 * 1024) });
  await expect(reply).rejects.toMatchObject({ code: 'tooLarge' });
});
