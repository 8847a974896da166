import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { createLibrary } from '@/storage/projects/createLibrary';
import { createFailingKeyValueStore, WRITE_FAULTS } from '@/testing/createFailingKeyValueStore';
import {
  addStrokes,
  createDrawnSheet,
  createImageUnderlay,
  createLibraryFixture,
} from '@/testing/createLibraryFixture';
import { NODE_HASHING } from '@/testing/nodeHashing';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, syncInOrder } from '@/testing/sync/SyncDevice';

import { moveWork } from './moveWork';

jest.useFakeTimers();

const BYTES = new Uint8Array([1, 2, 3]);

/** Repeats `runScenario` with each write failing in turn, until it reports that none failed. */
async function interruptEveryWrite(runScenario: (failureIndex: number) => Promise<boolean>) {
  let failureIndex = 0;
  while (await runScenario(failureIndex)) failureIndex++;
  expect(failureIndex).toBeGreaterThan(10);
}

describe('first sign-in', () => {
  async function createSignedOutWork() {
    const { library, projectId, sheet, values, fileContents } = await createLibraryFixture();
    const assetId = await library.addAsset(BYTES);
    const sheets = [sheet, { ...createDrawnSheet(2), underlay: createImageUnderlay(assetId) }];
    await library.addSheets(projectId, [sheets[1]]);
    await library.putRecord('folder', { name: 'Clients' });
    const files = createMemoryFileStore(fileContents);
    const openLibraries = (keyValue: KeyValueStore = createMemoryKeyValueStore(values)) =>
      Promise.all(
        ['local', 'user'].map((namespace) =>
          createLibrary({
            keyValue,
            files,
            hashing: NODE_HASHING,
            namespace,
            getTier: () => 'pro',
          }),
        ),
      );
    return { projectId, sheets, assetId, values, fileContents, openLibraries };
  }

  it.each(WRITE_FAULTS)('moves all work exactly once after %s', (fault) =>
    interruptEveryWrite(async (failureIndex) => {
      const { projectId, sheets, assetId, values, fileContents, openLibraries } =
        await createSignedOutWork();
      const keyValue = createFailingKeyValueStore(values, failureIndex, fault);
      const [firstSource, firstTarget] = await openLibraries(keyValue);
      await moveWork(firstSource.context, firstTarget.context).catch(() => undefined);

      const [source, target] = await openLibraries();
      await Promise.all([source.collectGarbage(), target.collectGarbage()]);
      await moveWork(source.context, target.context);

      const [signedOut, account] = await openLibraries();
      expect(signedOut.store.getState().projects).toEqual({});
      expect(Object.keys(account.store.getState().projects)).toEqual([projectId]);
      expect(account.recordStore.getState().folder).toHaveLength(1);
      expect(await Promise.all(sheets.map(({ id }) => account.loadSheet(projectId, id)))).toEqual(
        sheets,
      );
      expect([...fileContents]).toEqual([[account.getAssetPath(assetId), BYTES]]);
      return keyValue.hasFailed();
    }),
  );

  it('loses no stroke when reading a manifest fails once', async () => {
    const { projectId, sheets, values, openLibraries } = await createSignedOutWork();
    const keyValue = createMemoryKeyValueStore(values);
    const [source, target] = await openLibraries(keyValue);
    jest.spyOn(keyValue, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
    const runMove = () => moveWork(source.context, target.context);
    await runMove().catch(runMove);
    expect(await target.loadSheet(projectId, sheets[0].id)).toEqual(sheets[0]);
  });

  it('leaves a project with the signed-out work when its asset does not fit', async () => {
    const { projectId, sheets, assetId, openLibraries } = await createSignedOutWork();
    const [source, target] = await openLibraries();
    jest.spyOn(target.context.options.files, 'write').mockRejectedValue(new Error('ENOSPC'));
    await expect(moveWork(source.context, target.context)).rejects.toThrow('storage is full');
    expect(await source.loadSheet(projectId, sheets[1].id)).toEqual(sheets[1]);
    expect(await source.context.assets.isPresent(assetId)).toBe(true);
  });

  it('keeps a stroke that is drawn during the move', async () => {
    const { projectId, sheets, openLibraries } = await createSignedOutWork();
    const [source, target] = await openLibraries();
    const expected = addStrokes(sheets[0], 1);
    target.store.subscribe(() => source.scheduleSave(projectId, expected));
    await moveWork(source.context, target.context);
    expect(await target.loadSheet(projectId, expected.id)).toEqual(expected);
  });

  it('keeps both versions of a project that was edited after an interrupted move', async () => {
    const { projectId, values, openLibraries } = await createSignedOutWork();
    const removeMany = () => Promise.reject(new Error('Interrupted'));
    const [firstSource, firstTarget] = await openLibraries({
      ...createMemoryKeyValueStore(values),
      removeMany,
    });
    await expect(moveWork(firstSource.context, firstTarget.context)).rejects.toThrow('Interrupted');

    const [source, target] = await openLibraries();
    await source.renameProject(projectId, 'Barn');
    await moveWork(source.context, target.context);
    expect(Object.values(target.store.getState().projects).map(({ name }) => name)).toEqual([
      'House',
      'Barn',
    ]);
  });
});

it.each(WRITE_FAULTS)('completes a sync with a conflict and an asset after %s', (fault) =>
  interruptEveryWrite(async (failureIndex) => {
    const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer());
    const olderStrokeId = await tablet.drawStroke(projectId);
    const assetId = await tablet.library.addAsset(BYTES);
    await tablet.library.addSheets(projectId, [
      { ...createDrawnSheet(0), underlay: createImageUnderlay(assetId) },
    ]);
    jest.setSystemTime(Date.now() + 60_000);
    const newerStrokeId = await phone.drawStroke(projectId);
    await syncInOrder(phone);

    const keyValue = createFailingKeyValueStore(tablet.values, failureIndex, fault);
    await tablet.restart(keyValue);
    await tablet.sync();
    await tablet.restart();
    await tablet.library.collectGarbage();
    await syncInOrder(tablet, phone);

    for (const device of [phone, tablet]) {
      const [copy, ...otherCopies] = device.getConflictCopies();
      expect(otherCopies).toEqual([]);
      expect(await device.getStrokeIds(projectId)).toContain(newerStrokeId);
      expect(await device.getStrokeIds(copy.id)).toContain(olderStrokeId);
      expect(device.fileContents.get(device.library.getAssetPath(assetId))).toEqual(BYTES);
    }
    return keyValue.hasFailed();
  }),
);
