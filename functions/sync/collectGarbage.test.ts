import { millisecondsInDay } from 'date-fns/constants';

import { createDrawnSheet, createImageUnderlay } from '@/testing/createLibraryFixture';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, SyncDevice, syncInOrder } from '@/testing/sync/SyncDevice';

import { GRACE_PERIOD_MS, readAccountDocument } from './SyncAccount';

jest.useFakeTimers();

const BYTES = new Uint8Array([1, 2, 3]);

const advanceClock = (durationMs: number) => jest.setSystemTime(Date.now() + durationMs);

/** The account has an empty project. Its deleted sheet left a manifest, a chunk and an asset's part. */
async function createGarbage() {
  const server = createMemoryServer();
  const phone = await SyncDevice.create(server);
  const assetId = await phone.library.addAsset(BYTES);
  const sheet = { ...createDrawnSheet(3), underlay: createImageUnderlay(assetId) };
  const projectId = await phone.createProject('House', sheet);
  await syncInOrder(phone);
  const undoDeletion = await phone.library.deleteSheet(projectId, sheet.id);
  await syncInOrder(phone);

  async function expectRestoredSheet() {
    const tablet = await SyncDevice.create(server);
    await syncInOrder(tablet);
    expect(await tablet.loadSheet(projectId)).toEqual(sheet);
    expect(tablet.fileContents.get(tablet.library.getAssetPath(assetId))).toEqual(BYTES);
  }
  const countBlobs = async () => (await server.database.listDocuments('blobs')).size;
  return { server, phone, undoDeletion, expectRestoredSheet, countBlobs };
}

it('keeps unreferenced blobs during the grace period', async () => {
  const { server, countBlobs } = await createGarbage();
  advanceClock(GRACE_PERIOD_MS - 1);
  await server.collectGarbage();
  expect(await countBlobs()).toBe(3);
});

it('removes them afterwards, and frees their bytes', async () => {
  const { server, countBlobs } = await createGarbage();
  advanceClock(GRACE_PERIOD_MS);
  await server.collectGarbage();
  expect(await countBlobs()).toBe(0);
  const { byteCount, collectAt } = await readAccountDocument(server.database);
  expect(byteCount).toBeLessThan(500);
  expect(collectAt).toBeNull();
});

it('keeps what a record references', async () => {
  const { server, phone, undoDeletion, expectRestoredSheet } = await createGarbage();
  await undoDeletion();
  await syncInOrder(phone);
  advanceClock(GRACE_PERIOD_MS);
  await server.collectGarbage();
  await expectRestoredSheet();
});

it('receives collected content again when an undo brings it back', async () => {
  const { server, phone, undoDeletion, expectRestoredSheet } = await createGarbage();
  advanceClock(GRACE_PERIOD_MS);
  await server.collectGarbage();
  await undoDeletion();
  await syncInOrder(phone);
  await expectRestoredSheet();
});

it.each(['push', 'sweep'])('loses nothing when a race lets the %s commit first', async (winner) => {
  const { server, phone, undoDeletion, expectRestoredSheet } = await createGarbage();
  advanceClock(GRACE_PERIOD_MS);
  await undoDeletion();
  const [runFirst, runSecond] =
    winner === 'push'
      ? [() => phone.sync(), server.collectGarbage]
      : [server.collectGarbage, () => phone.sync()];
  const { runTransaction } = server.database;
  // The loser has read what it needs when the winner runs.
  jest.spyOn(server.database, 'runTransaction').mockImplementationOnce(async (task) => {
    await runFirst();
    return runTransaction(task);
  });
  await runSecond();
  await syncInOrder(phone);
  await expectRestoredSheet();
});

it.each([
  { dayCount: 29, expected: 1 },
  { dayCount: 30, expected: 0 },
])('keeps $expected deleted projects after $dayCount days', async ({ dayCount, expected }) => {
  const server = createMemoryServer();
  const { phone, tablet, projectId } = await createSyncedDevices(server);
  await phone.library.deleteProject(projectId);
  await syncInOrder(phone);
  advanceClock(dayCount * millisecondsInDay);
  await server.collectGarbage();
  await syncInOrder(tablet);
  expect(tablet.getProjects()).toHaveLength(expected);
});
