import { applyOperation, createElementEdit, createLayerUpdate } from '@/core/document/operations';
import { PENS } from '@/core/pens/pens';
import { createLayerWith } from '@/testing/createExportFixture';
import { createTestTimeline, createTimedLine } from '@/testing/createRecordingFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestInkResources, readPixels } from '@/testing/skia';

import { PlaybackRenderer } from './PlaybackRenderer';

const content = { resources: createTestInkResources() };
const sheet = createTestSheet({
  layers: [createLayerWith([createTimedLine(0, { color: '#ff0000' })]), createLayerWith([])],
});
const [lower, upper] = sheet.layers;
const createAddition = (style) => createElementEdit(upper.id, [], [createTimedLine(15, style)]);

/** Renders each of `timesMs` in turn, and returns the last frame. */
async function renderFrames(timeline, timesMs) {
  const renderer = new PlaybackRenderer(timeline, content);
  let region;
  for (const timeMs of timesMs) region = await renderer.renderFrame(timeMs);
  const image = renderer.createSnapshot();
  const pixels = readPixels(image);
  image.dispose();
  renderer.dispose();
  return { ...pixels, region };
}

function countDifferences(first, second) {
  const [firstBytes, secondBytes, { abs }] = [first.bytes, second.bytes, Math];
  return firstBytes.filter((value, index) => abs(value - secondBytes[index]) > 48).length;
}

it.each(Object.keys(PENS))('patches a growing %s stroke to the full frame', async (pen) => {
  const timeline = await createTestTimeline(sheet, [createAddition({ pen, opacity: 0.6 })]);
  const actual = await renderFrames(timeline, [0, 600, 833, 866, 1100, 1203]);
  expect(countDifferences(actual, await renderFrames(timeline, [1203]))).toBe(0);
});

it('restores the first frame after a seek back', async () => {
  const timeline = await createTestTimeline(sheet, [createAddition({})]);
  const actual = await renderFrames(timeline, [0, 2000, 900, 0]);
  expect(countDifferences(actual, await renderFrames(timeline, [0]))).toBe(0);
});

it('redraws only the end of a growing stroke', async () => {
  const timeline = await createTestTimeline(sheet, [createAddition({})]);
  const { region, width, height } = await renderFrames(timeline, [1400, 1433]);
  const pixelCount = (region.maxX - region.minX) * (region.maxY - region.minY);
  expect(pixelCount / (width * height)).toBeLessThan(0.02);
});

it('redraws nothing during a pause', async () => {
  const timeline = await createTestTimeline(sheet, [createAddition({})]);
  expect((await renderFrames(timeline, [100, 200])).region).toBeNull();
});

it('never shows a layer that was hidden after the recording', async () => {
  const currentSheet = applyOperation(sheet, createLayerUpdate(lower, { visible: false }));
  const timeline = await createTestTimeline(sheet, [createAddition({})], currentSheet);
  const { bytes } = await renderFrames(timeline, [0]);
  expect(bytes.every((value) => value === 255)).toBe(true);
});
