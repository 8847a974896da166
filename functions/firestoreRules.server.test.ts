import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/app';

import { PROJECT_ID } from '@/dev/emulators/emulatorAddresses';

const DENIED = { code: 'permission-denied' };
const OWNED_PATHS = ['users/owner', 'users/owner/projects/a', 'users/owner/blobs/a/parts/0'];

let environment;

// The emulator has loaded firestore.rules for this project.
beforeAll(async () => {
  setLogLevel('error');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of OWNED_PATHS) await firestore.doc(path).set({ name: 'stored' });
  });
});
afterAll(() => environment.cleanup());

function getFirestore(userId) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

describe.each(OWNED_PATHS)('%s', (path) => {
  it('is readable by its owner', async () => {
    expect((await getFirestore('owner').doc(path).get()).get('name')).toBe('stored');
  });

  it.each(['other', null])('is not readable by the user %s', async (userId) => {
    await expect(getFirestore(userId).doc(path).get()).rejects.toMatchObject(DENIED);
  });

  it.each(['owner', 'other', null])('is not directly writable by the user %s', async (userId) => {
    const document = getFirestore(userId).doc(path);
    await expect(document.set({ name: 'changed' })).rejects.toMatchObject(DENIED);
    await expect(document.delete()).rejects.toMatchObject(DENIED);
  });
});

it.each([{ tier: 'pro' }, { trialEndsAt: 4e12 }, { role: 'admin' }])(
  "refuses an owner's update of %o",
  async (fields) => {
    const update = getFirestore('owner').doc('users/owner').update(fields);
    await expect(update).rejects.toMatchObject(DENIED);
  },
);

it('refuses a new user who creates their own document with a tier', async () => {
  const write = getFirestore('new').doc('users/new').set({ tier: 'pro' });
  await expect(write).rejects.toMatchObject(DENIED);
});

it.each(['users', 'signInCodes', 'sendLimits', 'deletedAccounts'])(
  'lets no user list %s',
  async (name) => {
    await expect(getFirestore('owner').collection(name).get()).rejects.toMatchObject(DENIED);
  },
);

it("lets no user query across all users' projects", async () => {
  const query = getFirestore('owner').collectionGroup('projects').get();
  await expect(query).rejects.toMatchObject(DENIED);
});
