import { millisecondsInHour } from 'date-fns/constants';
import { randomBytes } from 'node:crypto';

import { hashText } from '@/core/records/hashes';
import { MAX_REQUEST_BYTE_COUNT } from '@/core/sync/limits';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { getUserDocument } from '@/functions/account/getUserDocument';
import { createBlobMediaStore } from '@/services/media/createBlobMediaStore';
import { createSyncClient } from '@/services/sync/createSyncClient';
import { createDrawnSheet, createImageUnderlay, getElements } from '@/testing/createLibraryFixture';
import { NODE_HASHING } from '@/testing/nodeHashing';
import { admin, createClient } from '@/testing/server/emulatorClients';
import { createEmulatorServer } from '@/testing/sync/createEmulatorServer';
import { expectConvergence, simulateDevices } from '@/testing/sync/simulateDevices';
import {
  createSyncedDevices,
  SyncDevice,
  syncInOrder,
  type SyncServer,
} from '@/testing/sync/SyncDevice';

import { collectDueAccounts } from './createSyncFunctions';
import { GRACE_PERIOD_MS } from './SyncAccount';
import { SYNC_HANDLERS } from './syncHandlers';

jest.setTimeout(600_000);

const BYTES = new Uint8Array([1, 2, 3]);
const BLOB = { hash: hashText('text'), encoding: 'utf8', data: 'text' };
const PUSH = {
  kind: 'project',
  id: 'a',
  value: null,
  pushId: 'push',
  base: null,
  updatedAt: 0,
  sentAt: 0,
};

const createMediaStore = (server: SyncServer) =>
  createBlobMediaStore(createSyncClient(server, server.userId), 'cache/user', {
    files: createMemoryFileStore(),
    hashing: NODE_HASHING,
  });

const getCollection = ({ userId }: SyncServer, name: string) =>
  getUserDocument(admin.firestore, userId).collection(name);

describe('access', () => {
  it.each(Object.keys(SYNC_HANDLERS))('refuses %s without a user', async (name) => {
    await expect(createClient().functions.callFunction(name, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  async function createTwoAccounts() {
    const [owner, other] = [await createEmulatorServer(), await createEmulatorServer()];
    const devices = await createSyncedDevices(owner);
    const assetId = await NODE_HASHING.computeSha256(BYTES);
    await createMediaStore(owner).put(assetId, BYTES, 'image/png');
    return { ...devices, owner, other, assetId };
  }

  it("gives another user none of an account's records, blobs or assets", async () => {
    const { owner, other, assetId } = await createTwoAccounts();
    const hashes = (await getCollection(owner, 'blobs').listDocuments()).map(({ id }) => id);
    expect(await other.callFunction('syncPull', { lastSyncAt: 0 })).toEqual({
      records: [],
      hasMore: false,
    });
    expect(await other.callFunction('blobDownload', { hashes, encoding: 'utf8' })).toEqual({
      blobs: [],
    });
    expect(await other.callFunction('assetGet', { assetId })).toEqual({ index: null });
  });

  it("lets another user delete neither an account's project nor its asset", async () => {
    const { owner, other, assetId, tablet, projectId } = await createTwoAccounts();
    await other.callFunction('syncPush', { ...PUSH, id: projectId });
    await createMediaStore(other).remove(assetId);
    await syncInOrder(tablet);
    expect(tablet.getProjects()).toHaveLength(1);
    expect(await createMediaStore(owner).get(assetId)).toEqual(BYTES);
  });
});

it.each([
  ['a user id in the body', 'syncPull', { lastSyncAt: 0, userId: 'pro-user' }, 'invalidRequest'],
  ['a record id with a slash', 'syncPush', { ...PUSH, id: 'a/b' }, 'invalidRequest'],
  ['an unknown kind', 'syncPush', { ...PUSH, kind: 'tier' }, 'invalidRequest'],
  ['an invalid project', 'syncPush', { ...PUSH, value: { id: 'a' } }, 'invalidRequest'],
  [
    'a blob with the wrong hash',
    'blobUpload',
    { blobs: [{ ...BLOB, data: 'other' }] },
    'invalidRequest',
  ],
  [
    'an oversized request',
    'blobUpload',
    { blobs: [{ ...BLOB, data: 'x'.repeat(MAX_REQUEST_BYTE_COUNT) }] },
    'tooLarge',
  ],
])('refuses %s', async (_description, name, body, code) => {
  const server = await createEmulatorServer();
  await expect(server.callFunction(name, body)).rejects.toMatchObject({ code });
});

it("refuses a folder by the account's tier on the server", async () => {
  const value = { id: 'a', name: 'Clients', createdAt: 0, updatedAt: 0, sheets: [] };
  const server = await createEmulatorServer('plus');
  const actual = await server.callFunction('syncPush', { ...PUSH, kind: 'folder', value });
  expect(actual).toEqual({ status: 'refused', refusal: 'folderTier' });
});

it('no longer returns an asset that its owner removed', async () => {
  const mediaStore = createMediaStore(await createEmulatorServer());
  const remoteKey = await mediaStore.put(
    await NODE_HASHING.computeSha256(BYTES),
    BYTES,
    'image/png',
  );
  await mediaStore.remove(remoteKey);
  await expect(mediaStore.get(remoteKey)).rejects.toMatchObject({ code: 'notFound' });
});

it('keeps both edits when two devices push at the same moment', async () => {
  const { phone, tablet, projectId } = await createSyncedDevices(await createEmulatorServer());
  const expected = [await phone.drawStroke(projectId), await tablet.drawStroke(projectId)];
  await Promise.all([phone.sync(), tablet.sync()]);
  await syncInOrder(tablet, phone);
  const actual = await Promise.all(phone.getProjects().map(({ id }) => phone.getStrokeIds(id)));
  expect(actual.map((strokeIds) => strokeIds.at(-1)).sort()).toEqual(expected.sort());
});

it('converges with three devices', async () => {
  const result = await simulateDevices(await createEmulatorServer(), {
    seed: 1,
    stepCount: 60,
    // Hours between edits keep the emulator's latency from deciding a conflict.
    async afterStep(random, devices) {
      const durationMs = Math.ceil(random() * 4 * millisecondsInHour);
      devices.forEach((device) => (device.clockOffsetMs += durationMs));
    },
  });
  expectConvergence(result);
});

it('collects the unreferenced blobs of an account that is due', async () => {
  const server = await createEmulatorServer();
  await server.callFunction('blobUpload', { blobs: [BLOB] });
  const pastTime = Date.now() - GRACE_PERIOD_MS;
  await getCollection(server, 'blobs').doc(BLOB.hash).update({ createdAt: pastTime });
  await getCollection(server, 'sync').doc('account').update({ collectAt: pastTime });
  await collectDueAccounts(admin);
  expect(await getCollection(server, 'blobContents').listDocuments()).toEqual([]);
});

it('syncs a sheet of 50,000 strokes', async () => {
  const sheet = createDrawnSheet(50_000);
  const { tablet, projectId } = await createSyncedDevices(await createEmulatorServer(), sheet);
  const actual = getElements(await tablet.loadSheet(projectId));
  expect(actual).toHaveLength(50_000);
  expect(actual.at(-1)).toEqual(getElements(sheet).at(-1));
});

it('syncs an asset of 100 MB', async () => {
  const server = await createEmulatorServer();
  const [phone, tablet] = [await SyncDevice.create(server), await SyncDevice.create(server)];
  const bytes = randomBytes(100 * 1024 ** 2);
  const assetId = await phone.library.addAsset(bytes);
  await phone.createProject('Survey', {
    ...createDrawnSheet(1),
    underlay: createImageUnderlay(assetId),
  });
  await syncInOrder(phone, tablet);
  expect(bytes.equals(tablet.fileContents.get(tablet.library.getAssetPath(assetId))!)).toBe(true);
});
