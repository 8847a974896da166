import { createHandDrawnStroke } from '@/testing/createLibraryFixture';

import { batchPrimitives } from './batchPrimitives';

const SCALE = { scaleRatio: 50, units: 'm' } as const;
const HAIRLINE_SCALE = 0.1;

function getBatches(colors, pixelScale) {
  const strokes = colors.map((color, order) => ({ ...createHandDrawnStroke(order, 20), color }));
  return [...batchPrimitives(strokes, SCALE, pixelScale)].flat();
}

it('joins consecutive hairlines of one color, and keeps the paint order of the others', () => {
  const actual = getBatches(['#000000', '#000000', '#ff0000', '#000000'], HAIRLINE_SCALE);
  expect(actual.map(({ color, polylines }) => [color, polylines.length])).toEqual([
    ['#000000', 2],
    ['#ff0000', 1],
    ['#000000', 1],
  ]);
});

it('keeps strokes wider than a pixel apart', () => {
  expect(getBatches(['#000000', '#000000'], 1)).toHaveLength(2);
});

it('splits a long run of hairlines without losing one', () => {
  const actual = getBatches(Array(1000).fill('#000000'), HAIRLINE_SCALE);
  expect(actual.length).toBeGreaterThan(1);
  expect(actual.flatMap((batch) => batch.polylines)).toHaveLength(1000);
});

it('ends a batch after each wide stroke', () => {
  const strokes = [0, 1, 2].map((order) => ({ ...createHandDrawnStroke(order, 2), widthMm: 10 }));
  expect([...batchPrimitives(strokes, SCALE, 1)]).toHaveLength(3);
});
