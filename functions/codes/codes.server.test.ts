import { setTimeout as sleep } from 'node:timers/promises';

import { CODE_SECRET } from '@/dev/emulators/emulatorAddresses';
import { signInWithCode } from '@/services/auth/signInWithCode';
import { admin, createClient } from '@/testing/server/emulatorClients';
import { createEmail, createLogin, readLatestCode } from '@/testing/server/logins';

import { consumeCode, issueCode } from './signInCodes';

const PASSWORD = 'first password';
const dependencies = { ...admin, getCodeSecret: () => CODE_SECRET };
const getDependenciesAt = (time) => ({ ...dependencies, now: () => time });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function signInWithNewCode(client, email) {
  return signInWithCode(client, email, await issueCode(dependencies, email));
}

it('signs a new address in with the code from its e-mail', async () => {
  const client = createClient();
  const email = createEmail();
  await client.functions.callFunction('codeRequest', { email: ` ${email.toUpperCase()} ` });
  const { user } = await signInWithCode(client, email, await readLatestCode(email));
  expect(user).toMatchObject({ email, isEmailVerified: true });
});

it('replies the same whether or not the account exists', async () => {
  const { functions } = createClient();
  const expected = await functions.callFunction('codeRequest', { email: await createLogin() });
  expect(await functions.callFunction('codeRequest', { email: createEmail() })).toEqual(expected);
});

it('refuses a wrong code and stays signed out', async () => {
  const client = createClient();
  const email = await createLogin();
  const code = getWrongCode(await issueCode(dependencies, email));
  await expect(signInWithCode(client, email, code)).rejects.toThrow("That code isn't right.");
  expect(await client.auth.getIdToken()).toBeNull();
});

it('stores neither the code nor the address', async () => {
  const email = createEmail();
  const code = await issueCode(dependencies, email);
  const { docs } = await admin.firestore.collection('signInCodes').get();
  const storedValues = docs.flatMap((each) => [each.id, ...Object.values(each.data()).map(String)]);
  expect(storedValues).not.toContain(code);
  expect(storedValues.join()).not.toContain(email);
});

it.each([
  [599_999, 'accepted'],
  [600_000, 'expired'],
])('after %i ms, a code is %s', async (elapsedMs, expected) => {
  const email = createEmail();
  const code = await issueCode(getDependenciesAt(0), email);
  expect(await consumeCode(getDependenciesAt(elapsedMs), email, code)).toBe(expected);
});

it('refuses the code of another address', async () => {
  const code = await issueCode(dependencies, createEmail());
  expect(await consumeCode(dependencies, createEmail(), code)).toBe('expired');
});

it('accepts one of two concurrent uses of a code', async () => {
  const email = createEmail();
  const code = await issueCode(dependencies, email);
  const actual = await Promise.all([1, 2].map(() => consumeCode(dependencies, email, code)));
  expect(actual.sort()).toEqual(['accepted', 'expired']);
});

it.each([
  [4, 'accepted'],
  [5, 'expired'],
])('after %i wrong attempts, the right code is %s', async (attemptCount, expected) => {
  const email = createEmail();
  const code = await issueCode(dependencies, email);
  for (let index = 0; index < attemptCount; index++) {
    await consumeCode(dependencies, email, getWrongCode(code));
  }
  expect(await consumeCode(dependencies, email, code)).toBe(expected);
});

it('answers at most 5 of 8 concurrent attempts', async () => {
  const email = createEmail();
  const code = getWrongCode(await issueCode(dependencies, email));
  const attempts = Array.from({ length: 8 }, () => consumeCode(dependencies, email, code));
  const results = await Promise.allSettled(attempts);
  const answerCount = results.filter(({ value }) => value === 'wrong').length;
  expect(answerCount).toBeGreaterThan(0);
  expect(answerCount).toBeLessThanOrEqual(5);
}, 180_000);

describe('an account whose address was never verified', () => {
  async function registerAddress() {
    const registrant = createClient();
    const { email } = await registrant.auth.createAccount(createEmail(), PASSWORD);
    return { registrant, email };
  }

  it("loses its password when the address's owner signs in by code", async () => {
    const { email } = await registerAddress();
    const { wasPasswordRemoved } = await signInWithNewCode(createClient(), email);
    expect(wasPasswordRemoved).toBe(true);
    await expect(createClient().auth.signInWithPassword(email, PASSWORD)).rejects.toThrow(
      "don't match",
    );
  });

  it("loses its sessions when the address's owner signs in by code", async () => {
    const { registrant, email } = await registerAddress();
    // Firebase compares the times of sign-in and revocation in whole seconds.
    await sleep(1100);
    await signInWithNewCode(createClient(), email);
    await expect(registrant.functions.callFunction('billingStatus', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('keeps its password when its own session enters the code', async () => {
    const { registrant, email } = await registerAddress();
    await signInWithNewCode(registrant, email);
    const actual = await createClient().auth.signInWithPassword(email, PASSWORD);
    expect(actual.isEmailVerified).toBe(true);
  });
});

it('keeps the password of a verified account', async () => {
  const actual = await signInWithNewCode(createClient(), await createLogin());
  expect(actual.wasPasswordRemoved).toBe(false);
});
