import { ApiError } from '@/core/api/ApiError';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { createExportFile } from '@/formats/export/createExportFile';
import { addStrokes, createDrawnSheet } from '@/testing/createLibraryFixture';
import { NODE_HASHING } from '@/testing/nodeHashing';

import { openSession } from './Session';
import { SessionManager } from './SessionManager';

const ANA = { id: 'ana', email: 'ana@example.com', isEmailVerified: true };
const BEN = { id: 'ben', email: 'ben@example.com', isEmailVerified: true };

const getLibrary = (manager) => manager.store.getState().session.library;
const getProjectNames = (manager) =>
  Object.values(getLibrary(manager).store.getState().projects).map(({ name }) => name);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A device without a network, on which Ana is signed in and has one project. */
async function createDevice() {
  const services = {
    billing: createFakeBilling({ isReachable: false }),
    functions: { callFunction: () => Promise.reject(new ApiError('unreachable')) },
    createMediaStore: () => ({}),
    files: createMemoryFileStore(),
    hashing: NODE_HASHING,
    keyValue: createMemoryKeyValueStore(),
  };
  const manager = await SessionManager.open(services);
  await manager.switchUser(ANA);
  await getLibrary(manager).createProject('Villa');
  return { services, manager };
}

async function getKeysOfAna({ keyValue }) {
  return (await keyValue.getAllKeys()).filter((key) => key.startsWith('ana/'));
}

it("opens the last user's library at launch", async () => {
  const { services } = await createDevice();
  const manager = await SessionManager.open(services);
  expect(manager.store.getState().user).toEqual(ANA);
  expect(getProjectNames(manager)).toEqual(['Villa']);
});

it.each([null, BEN])("hides an account's projects from the user %o", async (user) => {
  const { manager } = await createDevice();
  await manager.switchUser(user);
  expect(getProjectNames(manager)).toEqual([]);
});

it('returns to the same library after overlapping switches', async () => {
  const { manager } = await createDevice();
  const expected = getLibrary(manager);
  await Promise.all([null, ANA, BEN, ANA].map((user) => manager.switchUser(user)));
  expect(getLibrary(manager)).toBe(expected);
});

it('flushes pending saves while their library is still the current one', async () => {
  const { manager } = await createDevice();
  const usersAtFlush = [];
  jest.spyOn(getLibrary(manager), 'flushPendingSaves').mockImplementation(async () => {
    usersAtFlush.push(manager.store.getState().user);
    return true;
  });
  await manager.switchUser(null);
  expect(usersAtFlush).toContainEqual(ANA);
});

it('moves leftover signed-out work into the account at the next launch', async () => {
  const { services } = await createDevice();
  await (await openSession(services, 'local')).library.createProject('Shed');
  const manager = await SessionManager.open(services);
  await manager.switchUser(ANA);
  expect(getProjectNames(manager).sort()).toEqual(['Shed', 'Villa']);
});

it('signs out when storage is full', async () => {
  const { services, manager } = await createDevice();
  jest.spyOn(services.keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  await manager.switchUser(null);
  expect(manager.store.getState().user).toBeNull();
});

it("erases a deleted account's records and files", async () => {
  const { services, manager } = await createDevice();
  const library = getLibrary(manager);
  const assetPath = library.getAssetPath(await library.addAsset(new Uint8Array([1])));
  await manager.removeAccount(ANA.id);
  expect(await getKeysOfAna(services)).toEqual([]);
  expect(await services.files.exists(assetPath)).toBe(false);
});

it("keeps another account's projects when one is deleted", async () => {
  const { services, manager } = await createDevice();
  await manager.switchUser(BEN);
  await manager.removeAccount(BEN.id);
  const relaunchedManager = await SessionManager.open(services);
  await relaunchedManager.switchUser(ANA);
  expect(getProjectNames(relaunchedManager)).toEqual(['Villa']);
});

it('finishes an interrupted erasure at the next launch', async () => {
  const { services, manager } = await createDevice();
  jest.spyOn(services.keyValue, 'removeMany').mockRejectedValueOnce(new Error('interrupted'));
  await expect(manager.removeAccount(ANA.id)).rejects.toThrow();
  await (await SessionManager.open(services)).switchUser(null);
  expect(await getKeysOfAna(services)).toEqual([]);
});

it('moves signed-out work into the first account that signs in, and into no other', async () => {
  const { manager } = await createDevice();
  await manager.switchUser(null);
  await getLibrary(manager).createProject('Barn');
  const actual = [];
  for (const user of [BEN, null, ANA]) {
    await manager.switchUser(user);
    actual.push(getProjectNames(manager));
  }
  expect(actual).toEqual([['Barn'], [], ['Villa']]);
});

it('signs in and reports the work that full storage keeps from moving', async () => {
  const { services, manager } = await createDevice();
  await manager.switchUser(null);
  await getLibrary(manager).createProject('Barn');
  jest.spyOn(services.keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  await manager.switchUser(BEN);
  expect(manager.store.getState()).toMatchObject({ user: BEN, hasUnmovedWork: true });
});

it("does not open the previous user's library after a sign-out on full storage", async () => {
  const { services, manager } = await createDevice();
  jest.spyOn(services.keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  await manager.switchUser(null);
  expect(getProjectNames(await SessionManager.open(services))).toEqual([]);
});

it("erases a deleted account's last export", async () => {
  const { services, manager } = await createDevice();
  const path = await createExportFile(services.files, 'Villa.pdf', async () => {});
  await manager.removeAccount(ANA.id);
  expect(await services.files.exists(path)).toBe(false);
});

it('does not retry a failed save into a deleted account', async () => {
  const { services, manager } = await createDevice();
  const sheet = createDrawnSheet(1);
  const { id } = await getLibrary(manager).importProject('Barn', [sheet]);
  const setMany = jest.spyOn(services.keyValue, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  getLibrary(manager).scheduleSave(id, addStrokes(sheet, 1));
  await manager.removeAccount(ANA.id);
  setMany.mockRestore();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await getKeysOfAna(services)).toEqual([]);
});

describe('an account that another device deleted', () => {
  function connectServer({ functions }, deletedUser) {
    functions.callFunction = async (name, { userId }) => {
      if (name !== 'accountStatus') throw new ApiError('unreachable');
      return { isDeleted: userId === deletedUser?.id };
    };
  }

  it('is erased when Firebase signs this device out', async () => {
    const { services, manager } = await createDevice();
    connectServer(services, ANA);
    await manager.switchUser(null);
    await jest.advanceTimersByTimeAsync(0);
    expect(await getKeysOfAna(services)).toEqual([]);
  });

  it('is erased at a later launch when the server was unreachable', async () => {
    const { services, manager } = await createDevice();
    await manager.switchUser(BEN);
    await jest.advanceTimersByTimeAsync(0);
    connectServer(services, ANA);
    await SessionManager.open(services);
    await jest.advanceTimersByTimeAsync(0);
    expect(await getKeysOfAna(services)).toEqual([]);
  });

  it('leaves the next user signed in, with their projects', async () => {
    const { services, manager } = await createDevice();
    connectServer(services, ANA);
    await manager.switchUser(BEN);
    await getLibrary(manager).createProject('Barn');
    await jest.advanceTimersByTimeAsync(0);
    expect(getProjectNames(await SessionManager.open(services))).toEqual(['Barn']);
  });

  it('shows nothing to a new account with the same address', async () => {
    const { manager } = await createDevice();
    await manager.switchUser(null);
    await manager.switchUser({ ...ANA, id: 'new' });
    expect(getProjectNames(manager)).toEqual([]);
  });

  it('is not assumed from a sign-out alone', async () => {
    const { services, manager } = await createDevice();
    connectServer(services, null);
    await manager.switchUser(null);
    await jest.advanceTimersByTimeAsync(0);
    expect(await getKeysOfAna(services)).not.toEqual([]);
  });
});
