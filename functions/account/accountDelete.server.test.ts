import { fetchIsDeleted } from '@/storage/account/storedAccounts';
import {
  admin,
  createClient,
  createSignedInClient,
  signInClient,
} from '@/testing/server/emulatorClients';

import { getUserDocument } from './getUserDocument';

async function createAccountWithData() {
  const client = await createSignedInClient('pro');
  const document = getUserDocument(admin.firestore, client.user.id);
  await document.collection('anyCollection').doc('a').collection('nested').doc('b').set({ x: 1 });
  return { ...client, document };
}

it('removes the user document and every collection below it', async () => {
  const { functions, document } = await createAccountWithData();
  await functions.callFunction('accountDelete', {});
  expect((await document.get()).exists).toBe(false);
  expect(await document.listCollections()).toEqual([]);
});

it('removes the login', async () => {
  const { functions, user } = await createSignedInClient();
  await functions.callFunction('accountDelete', {});
  await expect(signInClient(user.email)).rejects.toThrow("don't match");
});

it("keeps another account's data", async () => {
  const { document } = await createAccountWithData();
  await (await createSignedInClient()).functions.callFunction('accountDelete', {});
  expect(await document.listCollections()).toHaveLength(1);
});

it('tells a signed-out device of the deletion', async () => {
  const { functions, user } = await createSignedInClient();
  await functions.callFunction('accountDelete', {});
  expect(await fetchIsDeleted(createClient(), user.id)).toBe(true);
});

it('does not report an existing account as deleted', async () => {
  const { user } = await createSignedInClient();
  expect(await fetchIsDeleted(createClient(), user.id)).toBe(false);
});

it('does not report an account of another Firebase project as deleted', async () => {
  expect(await fetchIsDeleted(createClient(), 'unknown')).toBe(false);
});
