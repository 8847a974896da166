import { createStroke, strokeDefinition } from '@/core/elements/stroke';
import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';

import { getUsablePen } from './getUsablePen';
import { getStrokePrimitives } from './passes';
import { createPenStyle, PENS } from './pens';

const LINE = [0, 0, 0.1, 0, 1000, 0, 0.9, 100];
const createStyle = (pen, widthMm) => createPenStyle(pen, { widthMm, opacity: 1 }, '#000000');

it.each(['highlighter', 'dashed', 'centerLine'])('keeps the %s pen at a constant width', (pen) => {
  const actual = getStrokePrimitives(createStyle(pen, 1), LINE);
  expect(actual).toMatchObject([{ type: 'line', widthPx: 10, polylines: [[0, 0, 1000, 0]] }]);
});

it('draws a tap of the dashed pen as a dot', () => {
  const [actual] = getStrokePrimitives(createStyle('dashed', 1), [5, 5, 0.5, 0]);
  expect(actual).toEqual(expect.objectContaining({ polylines: [[5, 5, 5, 5]] }));
  expect(actual.dashPx).toBeUndefined();
});

it('leaves the remaining dashes where they were after erasing twice', () => {
  const erase = (stroke, x) =>
    strokeDefinition.erase(stroke, { start: { x, y: 0 }, end: { x, y: 0 }, radius: 15 });
  const [, rest] = erase(createStroke(createStyle('dashed', 1), LINE, 0), 200);
  const actual = erase(rest, 500).flatMap((piece) => strokeDefinition.getPrimitives(piece));
  // The period of the pattern is 150 px.
  expect(actual.map(({ polylines, dashOffsetPx }) => [polylines[0][0], dashOffsetPx])).toEqual([
    [220, 220 % 150],
    [520, 520 % 150],
  ]);
});

it('keeps gaps of two image pixels in a dashed line when zoomed out', () => {
  const [actual] = getVisiblePrimitives(
    createStroke(createStyle('dashed', 0.35), LINE, 0),
    {},
    0.02,
  );
  expect(actual.dashPx[1] * 0.02).toBeCloseTo(2);
});

it('leaves Free with the four basic pens', () => {
  const actual = new Set(Object.keys(PENS).map((pen) => getUsablePen(pen, 'free')));
  expect([...actual]).toEqual(['technical', 'pencil', 'marker', 'brush']);
});

it('gives Plus every pen', () => {
  expect(Object.keys(PENS).map((pen) => getUsablePen(pen, 'plus'))).toEqual(Object.keys(PENS));
});
