import { getDimensionLabel } from '@/core/elements/scaleLine';
import { createLineStroke } from '@/testing/createSelectionDriver';
import { createSheetWith } from '@/testing/draftingFixtures';

import { createLayer, createSheet } from './createSheet';
import { applyOperation, invertOperations } from './operations';
import {
  getCalibratedRatio,
  getRatioEffect,
  hasMeasurements,
  reinterpretScale,
  resizeToRatio,
} from './scaleChanges';

const WALL = {
  kind: 'scaleLine',
  id: 'wall',
  order: 0,
  color: '#000000',
  opacity: 1,
  blend: 'normal',
  start: { x: 100, y: 50 },
  end: { x: 500, y: 50 },
  textSizeMm: 3,
};
const IMAGE = { type: 'image', placement: { x: 100, y: 50, scale: 1, angleRadians: 0 } };

function createPlan(properties) {
  const layers = [{ ...createLayer('Walls'), locked: true, elements: [[WALL]] }];
  return createSheet({ name: 'Plan', scaleRatio: 100, units: 'm', layers, ...properties });
}

const applyAll = (sheet, operations) => operations.reduce(applyOperation, sheet);
const getWall = (sheet) => sheet.layers[0].elements[0][0];
const getWallLabel = (sheet) => getDimensionLabel(getWall(sheet), sheet).text;

it('calibrates 400 px as 2 m to 1:50', () => {
  expect(getCalibratedRatio(400, 2, 'm')).toBe(50);
});

it('keeps a 4 m wall at 4 m when the ratio changes', async () => {
  const sheet = createPlan();
  expect(getWallLabel(applyAll(sheet, await resizeToRatio(sheet, 20)))).toBe('4.00 m');
});

it('resizes the underlay together with the ink', async () => {
  const sheet = createPlan({ underlay: IMAGE, paper: { widthMm: 297, heightMm: 210 } });
  const actual = applyAll(sheet, await resizeToRatio(sheet, 50));
  expect(actual.underlay.placement).toEqual({
    ...getWall(actual).start,
    scale: 2,
    angleRadians: 0,
  });
});

it('undoes a ratio change', async () => {
  const sheet = createPlan({ underlay: IMAGE });
  const operations = await resizeToRatio(sheet, 48);
  expect(applyAll(sheet, [...operations, ...invertOperations(operations)])).toEqual(sheet);
});

it('relabels without moving ink when the paper is reinterpreted', () => {
  const sheet = createPlan();
  const actual = applyAll(sheet, reinterpretScale(sheet, 50));
  expect([getWall(actual), getWallLabel(actual)]).toEqual([WALL, '2.00 m']);
});

it.each([
  [null, 100, 'resize'],
  [null, null, 'reinterpret'],
  ['image', 100, 'resize'],
  ['image', null, 'calibrate'],
  ['photo', null, 'calibrate'],
  ['pdfPage', null, 'reinterpret'],
  ['pdfPage', 100, 'reinterpret'],
])('gives underlay %s at ratio %s the effect %s', (type, scaleRatio, expected) => {
  expect(getRatioEffect(createPlan({ scaleRatio, underlay: type && { type } }))).toBe(expected);
});

it('counts a scale line as a measurement', () => {
  expect(hasMeasurements(createPlan())).toBe(true);
});

it('finds no measurement on an empty sheet', () => {
  expect(hasMeasurements(createPlan({ layers: [createLayer('Empty')] }))).toBe(false);
});

it.each([
  [0.001, 'over 100 m of paper'],
  [100_000, 'under 5 mm across'],
])('refuses the ratio %d, at which strokes would lose their shape', async (ratio, expected) => {
  const sheet = createSheetWith([createLineStroke(0, 0, 2000, 1000)]);
  await expect(resizeToRatio(sheet, ratio)).rejects.toThrow(expected);
});

it.each([1, 2500])('resizes a drawing from 1:100 to the preset 1:%i', async (ratio) => {
  const sheet = createSheetWith([createLineStroke(0, 0, 2000, 1000)]);
  const { scaleRatio } = applyAll(sheet, await resizeToRatio(sheet, ratio));
  expect(scaleRatio).toBe(ratio);
});
