import { applyOperation, createElementEdit, createLayerUpdate } from '@/core/document/operations';
import { createTestTimeline, createTimedLine } from '@/testing/createRecordingFixture';
import { createTestSheet } from '@/testing/createToolDriver';

import { TimelineCursor } from './TimelineCursor';

const sheet = createTestSheet();
const [layer] = sheet.layers;
const [first, second] = [createTimedLine(0), createTimedLine(500)];
const createEdit = (removed, added) => createElementEdit(layer.id, removed, added);

function findElementsAt(cursor, timeMs) {
  cursor.seek(timeMs);
  return cursor.findElements(layer.id, { minX: -1e4, minY: -1e4, maxX: 1e4, maxY: 1e4 });
}

it('shortens pauses and keeps the duration of each stroke', async () => {
  const operations = [createEdit([], [first]), createEdit([], [second])];
  const { steps } = await createTestTimeline(sheet, operations);
  expect(steps.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
    [500, 1500],
    [2000, 3000],
  ]);
});

it('grows a stroke in its own timing, also between two points', async () => {
  const cursor = new TimelineCursor(await createTestTimeline(sheet, [createEdit([], [first])]));
  const [{ points }] = findElementsAt(cursor, 500 + 252);
  expect(points.at(-4)).toBe(252);
});

it('replays a move and an erasure in order, forward and backward', async () => {
  const startSheet = applyOperation(sheet, createEdit([], [first]));
  const operations = [createEdit([first], [second]), createEdit([second], [])];
  const cursor = new TimelineCursor(await createTestTimeline(startSheet, operations));
  const actual = [0, 500, 1000, 500, 0].map((timeMs) => findElementsAt(cursor, timeMs));
  expect(actual).toEqual([[first], [second], [], [second], [first]]);
});

it('brings a redone stroke back at once', async () => {
  const operations = [createEdit([], [first]), createEdit([first], []), createEdit([], [first])];
  const { steps } = await createTestTimeline(sheet, operations);
  expect(steps[2].drawn).toBeNull();
});

it('is null when every edit is on a layer that is hidden now', async () => {
  const currentSheet = applyOperation(sheet, createLayerUpdate(layer, { visible: false }));
  expect(await createTestTimeline(sheet, [createEdit([], [first])], currentSheet)).toBeNull();
});

it('conceals a layer that was hidden when it was deleted', async () => {
  const operations = [createEdit([], [first]), createLayerUpdate(layer, { visible: false })];
  expect(await createTestTimeline(sheet, operations, createTestSheet())).toBeNull();
});

it('holds the finished drawing for a quarter of a short playback', async () => {
  const { steps, durationMs } = await createTestTimeline(sheet, [createEdit([], [first])]);
  expect([steps[0].endMs, durationMs]).toEqual([1500, 2000]);
});
