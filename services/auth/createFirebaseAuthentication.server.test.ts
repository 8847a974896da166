import { createClient, createSignedInClient } from '@/testing/server/emulatorClients';
import { createEmail, createLogin } from '@/testing/server/logins';

it('gives one message for a wrong password and for an unknown address', async () => {
  const { auth } = createClient();
  const expected = "That e-mail address and password don't match.";
  await expect(auth.signInWithPassword(await createLogin(), 'wrong')).rejects.toThrow(expected);
  await expect(auth.signInWithPassword(createEmail(), 'wrong')).rejects.toThrow(expected);
});

it('says when an address already has an account', async () => {
  const result = createClient().auth.createAccount(await createLogin(), 'long enough');
  await expect(result).rejects.toThrow('already has an account');
});

it('signs in with a changed password', async () => {
  const { auth, user } = await createSignedInClient();
  await auth.changePassword('second password');
  expect(await createClient().auth.signInWithPassword(user.email, 'second password')).toEqual(user);
});

it('has no token after signing out', async () => {
  const { auth } = await createSignedInClient();
  await auth.signOut();
  expect(await auth.getIdToken()).toBeNull();
});
