import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { createTestSheet, TEST_PEN_STYLE } from '@/testing/createToolDriver';
import { createTestInkResources, renderPixels } from '@/testing/skia';

import { drawSheet } from './drawSheet';

const resources = createTestInkResources();
const bounds = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

function createBar(style, order = 0) {
  const values = [10, 50, 0.5, 0, 90, 50, 0.5, 10];
  return createStroke({ ...TEST_PEN_STYLE, widthMm: 2, ...style }, values, order);
}

function renderLayers(...layers) {
  const sheet = createTestSheet({
    layers: layers.map(({ strokes, ...properties }) => ({
      ...createLayer('Layer'),
      ...properties,
      elements: createElementList(strokes),
    })),
  });
  return renderPixels(100, 100, (canvas) =>
    drawSheet(canvas, sheet, { resources, underlaySource: null, bounds, pixelScale: 1 }),
  );
}

it('draws a stroke at its nominal width', async () => {
  const { getPixel } = await renderLayers({ strokes: [createBar({})] });
  expect([39, 40, 59, 60].map((y) => getPixel(50, y)[0])).toEqual([255, 0, 0, 255]);
});

it('leaves out a hidden layer', async () => {
  const { getPixel } = await renderLayers({ strokes: [createBar({})], visible: false });
  expect(getPixel(50, 50)).toEqual([255, 255, 255, 255]);
});

it('applies layer opacity to overlapping strokes as a group', async () => {
  const { getPixel } = await renderLayers({ strokes: [createBar({}), createBar({})], opacity: 40 });
  expect(getPixel(50, 50)[0]).toBeCloseTo(153, -0.5);
});

it('multiplies marker ink in a translucent layer with the layers below', async () => {
  const { getPixel } = await renderLayers(
    { strokes: [createBar({ color: '#000000' })] },
    { strokes: [createBar({ color: '#ffff00', blend: 'multiply' })], opacity: 50 },
  );
  expect(getPixel(50, 50)).toEqual([0, 0, 0, 255]);
});

it('draws pencil ink with grain in the stroke color', async () => {
  const { getPixel } = await renderLayers({
    strokes: [createBar({ pen: 'pencil', color: '#ff0000' })],
  });
  const row = Array.from({ length: 60 }, (_, index) => getPixel(20 + index, 50));
  expect(new Set(row.map(([red]) => red))).toEqual(new Set([255]));
  expect(new Set(row.map(([, green]) => green)).size).toBeGreaterThan(20);
});
