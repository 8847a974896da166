import { addLayer, duplicateLayer, mergeLayerDown, moveLayer } from '@/core/document/layerCommands';
import {
  applyOperation,
  createElementEdit,
  createLayerUpdate,
  createSheetUpdate,
} from '@/core/document/operations';
import { MAX_CHUNK_BYTE_COUNT } from '@/core/records/chunkCodec';
import {
  createDrawnSheet,
  createHandDrawnStroke,
  createImageUnderlay,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';
import { startRecording } from '@/testing/createRecordingFixture';
import { createMemoryServer } from '@/testing/sync/createMemoryServer';
import { createSyncedDevices, syncInOrder } from '@/testing/sync/SyncDevice';

jest.useFakeTimers({ advanceTimers: true });

async function createFixture(sheet = createDrawnSheet(3)) {
  const fixture = await createLibraryFixture(sheet);
  const { library, projectId, openLibrary } = fixture;
  const session = startRecording(library, projectId, sheet);
  const listRecordings = () => library.store.getState().sheets[projectId][0].recordings ?? [];
  const reloadRecording = async (sheetId = sheet.id) =>
    (await openLibrary()).loadRecording(projectId, sheetId, session.recordingId);
  return { ...fixture, ...session, listRecordings, reloadRecording };
}

async function createStoppedRecording() {
  const fixture = await createFixture();
  fixture.drawStroke();
  fixture.recorder.stop();
  await fixture.library.flushPendingSaves();
  return fixture;
}

const replay = ({ startSheet, steps }) =>
  steps.flatMap((step) => step.operations).reduce(applyOperation, startSheet);

it('replays every kind of operation, undo and redo to the edited sheet', async () => {
  const { library, editor, drawStroke, reloadRecording } = await createFixture();
  const layerId = editor.sheet.layers[0].id;
  editor.apply([createElementEdit(layerId, [drawStroke()], [])]);
  editor.undo();
  const copy = duplicateLayer(editor.sheet, layerId, 'Copy');
  editor.apply(copy.operations);
  editor.apply(mergeLayerDown(editor.sheet, copy.layerId));
  editor.undo();
  editor.redo();
  editor.apply(addLayer(editor.sheet, layerId).operations);
  editor.apply(moveLayer(editor.sheet, layerId, 1));
  editor.apply([createLayerUpdate(editor.sheet.layers[0], { opacity: 40 })]);
  editor.apply([createSheetUpdate(editor.sheet, { scaleRatio: 20 })]);
  await library.flushPendingSaves();
  expect(replay(await reloadRecording())).toEqual(editor.sheet);
});

it('holds the saved steps after a crash while recording', async () => {
  const { library, sheet, steps, drawStroke, reloadRecording } = await createFixture();
  drawStroke();
  await library.flushPendingSaves();
  drawStroke();
  expect(await reloadRecording()).toEqual({ startSheet: sheet, steps: steps.slice(0, 1) });
});

it('stores each step once when a failed save is retried', async () => {
  const { library, keyValue, steps, drawStroke, reloadRecording } = await createFixture();
  drawStroke();
  await library.flushPendingSaves();
  drawStroke();
  const { setMany } = keyValue;
  keyValue.setMany = (entries) =>
    entries[0][0].includes('/records/') ? Promise.reject(new Error('ENOSPC')) : setMany(entries);
  expect(await library.flushPendingSaves()).toBe(false);
  await library.collectGarbage();
  keyValue.setMany = setMany;
  await library.flushPendingSaves();
  expect((await reloadRecording()).steps).toEqual(steps);
});

it('stores nothing for a recording without edits', async () => {
  const { library, recorder, drawStroke, listRecordings } = await createFixture();
  recorder.stop();
  drawStroke();
  await library.flushPendingSaves();
  expect(listRecordings()).toEqual([]);
});

it('stores only the net effect of a gesture', async () => {
  const { editor, steps } = await createFixture();
  const layerId = editor.sheet.layers[0].id;
  const [original] = getElements(editor.sheet);
  const [first, second] = [7, 8].map((order) => createHandDrawnStroke(order, 5));
  editor.applyDraft([createElementEdit(layerId, [original], [first])]);
  editor.apply([createElementEdit(layerId, [first], [second])]);
  expect(steps[0].operations).toEqual([createElementEdit(layerId, [original], [second])]);
});

it('splits a large edit into blobs within the chunk limit', async () => {
  const fixture = await createFixture(createDrawnSheet(300, 100));
  const { library, editor, values } = fixture;
  editor.apply(duplicateLayer(editor.sheet, editor.sheet.layers[0].id, 'Copy').operations);
  await library.flushPendingSaves();
  const byteCounts = [...values.values()].map((value) => value.length);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_CHUNK_BYTE_COUNT);
});

it('rewrites only the last segment of a long recording', async () => {
  const { library, drawStroke, listRecordings } = await createFixture();
  for (let index = 0; index < 100; index++) drawStroke(200);
  await library.flushPendingSaves();
  const expected = listRecordings()[0].logBlobHashes.slice(0, -1);
  drawStroke();
  await library.flushPendingSaves();
  expect(expected.length).toBeGreaterThan(3);
  expect(listRecordings()[0].logBlobHashes.slice(0, expected.length)).toEqual(expected);
});

it('keeps the erased start of the sheet through garbage collection', async () => {
  const { library, editor, sheet, drawStroke, openLibrary, reloadRecording } =
    await createFixture();
  editor.apply([createElementEdit(sheet.layers[0].id, getElements(sheet), [])]);
  await library.flushPendingSaves();
  drawStroke();
  await library.flushPendingSaves();
  await (await openLibrary()).collectGarbage();
  expect((await reloadRecording()).startSheet).toEqual(sheet);
});

it('keeps an underlay that only a step names through garbage collection', async () => {
  const { library, editor, files, openLibrary } = await createFixture();
  const assetId = await library.addAsset(new Uint8Array([1, 2, 3]));
  editor.apply([createSheetUpdate(editor.sheet, { underlay: createImageUnderlay(assetId) })]);
  editor.undo();
  await library.flushPendingSaves();
  await (await openLibrary()).collectGarbage();
  expect(await files.exists(library.getAssetPath(assetId))).toBe(true);
});

it('follows a duplicated sheet, unsaved steps included', async () => {
  const { library, projectId, sheet, steps, drawStroke, reloadRecording } = await createFixture();
  drawStroke();
  await library.duplicateSheet(projectId, sheet.id);
  const copyId = library.store.getState().projects[projectId].sheetIds[1];
  expect((await reloadRecording(copyId)).steps).toEqual(steps);
});

it('stays when the scale of a set changes', async () => {
  const { library, projectId, sheet, listRecordings } = await createStoppedRecording();
  await library.rescaleSheets(projectId, [{ id: sheet.id, scaleRatio: 20, units: 'm' }]);
  expect(listRecordings()).toHaveLength(1);
});

it('stays deleted after a later edit', async () => {
  const fixture = await createStoppedRecording();
  const { library, projectId, sheet, recordingId } = fixture;
  await library.deleteRecording(projectId, sheet.id, recordingId);
  fixture.drawStroke();
  await library.flushPendingSaves();
  expect(fixture.listRecordings()).toEqual([]);
});

it('undoes a deletion after garbage collection', async () => {
  const fixture = await createStoppedRecording();
  const { library, projectId, sheet, recordingId } = fixture;
  const restore = await library.deleteRecording(projectId, sheet.id, recordingId);
  await library.renameProject(projectId, 'Villa');
  await library.collectGarbage();
  await restore();
  expect((await fixture.reloadRecording()).steps).toEqual(fixture.steps);
});

it('reports a damaged log', async () => {
  const { values, listRecordings, reloadRecording } = await createStoppedRecording();
  const key = `local/blobs/${listRecordings()[0].logBlobHashes[0]}`;
  values.set(key, values.get(key).replace('timeMs', 'timeXx'));
  await expect(reloadRecording()).rejects.toThrow('is damaged');
});

it('syncs to another device', async () => {
  const sheet = createDrawnSheet(3);
  const { phone, tablet, projectId } = await createSyncedDevices(createMemoryServer(), sheet);
  const { recordingId, steps, drawStroke } = startRecording(phone.library, projectId, sheet);
  drawStroke();
  await phone.library.flushPendingSaves();
  await syncInOrder(phone, tablet);
  const actual = await tablet.library.loadRecording(projectId, sheet.id, recordingId);
  expect(actual).toEqual({ startSheet: sheet, steps });
});
