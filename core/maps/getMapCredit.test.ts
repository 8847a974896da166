import { createLayer, createSheet } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { createImageUnderlay } from '@/testing/createLibraryFixture';
import { TEST_PEN_STYLE } from '@/testing/createToolDriver';

import { getMapCredit } from './getMapCredit';

function createMapSheet({ opacity = 100, paper = null, dots = [] }) {
  const underlay = {
    ...createImageUnderlay('id'),
    ...{ type: 'map', widthPx: 2000, heightPx: 1000, opacity, map: { attribution: '© Mappers' } },
    placement: { x: 0, y: 0, scale: 1, angleRadians: 0 },
  };
  const strokes = dots.map(([x, y], order) => createStroke(TEST_PEN_STYLE, [x, y, 0.5, 0], order));
  const layers = [{ ...createLayer('Ink'), elements: createElementList(strokes) }];
  return createSheet({ name: 'Site', scaleRatio: 500, units: 'm', paper, underlay, layers });
}

it.each([
  ['on an unbounded sheet', {}],
  ['within the paper', { paper: { widthMm: 297, heightMm: 210 } }],
  ['with ink beside its label', { dots: [[1000, 990]] }],
])('adds no second credit to a map %s', (_, options) => {
  expect(getMapCredit(createMapSheet(options))).toBeUndefined();
});

it.each([
  ['faded', { opacity: 30 }],
  ['cropped', { paper: { widthMm: 195, heightMm: 210 } }],
  ['covered', { dots: [[1950, 990]] }],
])('credits a map whose label is %s', (_, options) => {
  expect(getMapCredit(createMapSheet(options))).toBe('Map: © Mappers');
});
