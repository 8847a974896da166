import { createElementEdit } from '@/core/document/operations';
import { renderImage } from '@/rendering/renderImage';
import { createLayerWith } from '@/testing/createExportFixture';
import { createImageUnderlay } from '@/testing/createLibraryFixture';
import { createTestTimeline, createTimedLine } from '@/testing/createRecordingFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestInkResources, readPixels } from '@/testing/skia';

import { PlaybackRenderer } from './PlaybackRenderer';

async function hasCornerCredit(opacity) {
  const map = { attribution: '© Mappers' };
  const underlay = { ...createImageUnderlay('id'), type: 'map', opacity, map };
  const sheet = createTestSheet({ underlay, layers: [createLayerWith([])] });
  const addition = createElementEdit(sheet.layers[0].id, [], [createTimedLine(0)]);
  const loadTile = () => renderImage({ width: 4, height: 3 }, () => {});
  const renderer = new PlaybackRenderer(await createTestTimeline(sheet, [addition]), {
    resources: createTestInkResources(),
    getUnderlaySource: () => ({ minLevel: 0, maxLevel: 0, loadTile }),
  });
  await renderer.renderFrame(0);
  const { height, getPixel } = readPixels(renderer.createSnapshot());
  renderer.dispose();
  const cornerRow = Array.from({ length: 100 }, (_, x) => getPixel(x, height - 8)[0]);
  return Math.min(...cornerRow) < 128;
}

it('credits a faded map in the corner of a video frame', async () => {
  expect(await hasCornerCredit(30)).toBe(true);
});

it('adds no second credit to a map whose own label shows', async () => {
  expect(await hasCornerCredit(100)).toBe(false);
});
