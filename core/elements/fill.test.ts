import { getContoursArea, isInsideContours } from '@/core/fills/contours';
import { createEraserTool } from '@/core/tools/eraserTool';
import { createElementEdit } from '@/core/document/operations';
import { uniteBounds } from '@/core/geometry/bounds';
import { createRectangle, createTestFill } from '@/testing/createTestFill';
import { createToolDriver } from '@/testing/createToolDriver';
import { getTextPrimitives, getTexts } from '@/testing/draftingFixtures';

import { getElementBounds, getElementPrimitives, transformElement } from './elements';
import { fillDefinition } from './fill';
import { getPrimitivesBounds } from './primitiveBounds';

const SCALE = { scaleRatio: 100, units: 'm' };
const ROOM = createRectangle(0, 0, 500, 400);

function eraseFill(...points) {
  const driver = createToolDriver(createEraserTool({ mode: 'partial', diameter: 20 }));
  driver.editor.apply([
    createElementEdit(driver.context.activeLayerId, [], [createTestFill([ROOM])]),
  ]);
  driver.drag(...points);
  return driver.getElements();
}

it('labels its name and its area less the holes', () => {
  const fill = createTestFill([ROOM, createRectangle(50, 50, 100, 100).reverse()], {
    name: 'Hall',
  });
  expect(getTexts(fill, SCALE)).toEqual(['Hall', '19.00 m²']);
});

it('shows no number while the sheet is not to scale', () => {
  const fill = createTestFill([ROOM], { name: 'Hall' });
  expect(getTexts(fill, { scaleRatio: null, units: 'm' })).toEqual(['Hall']);
});

it('derives the label again after a change of scale', () => {
  const fill = createTestFill([ROOM]);
  getTexts(fill, SCALE);
  expect(getTexts(fill, { scaleRatio: 50, units: 'm' })).toEqual(['5.00 m²']);
});

it('puts the label inside a fill whose center is a hole', () => {
  const fill = createTestFill([ROOM, createRectangle(100, 100, 300, 200).reverse()]);
  expect(isInsideContours(fill.contours, getTextPrimitives(fill)[0])).toBe(true);
});

it('puts the label in the largest of several pieces', () => {
  const fill = createTestFill([createRectangle(0, 0, 50, 50), createRectangle(500, 0, 400, 400)]);
  expect(getTextPrimitives(fill)[0].x).toBeGreaterThan(500);
});

it('keeps a long name within its bounds', () => {
  const fill = createTestFill([createRectangle(0, 0, 80, 300)], {
    name: 'Plant room and cycle store',
  });
  const expected = getElementBounds(fill, SCALE);
  expect(uniteBounds(expected, getPrimitivesBounds(getTextPrimitives(fill)))).toEqual(expected);
});

it('multiplies every primitive, so that it hides no line', () => {
  const primitives = getElementPrimitives(createTestFill([ROOM], { hatch: 'brick' }), SCALE);
  expect(primitives.map(({ blend }) => blend)).toEqual(['multiply', 'multiply', 'multiply']);
});

it('keeps its area when mirrored', () => {
  const mirrored = transformElement(createTestFill([ROOM]), [-1, 0, 0, 1, 0, 0]);
  expect(getTexts(mirrored, SCALE)).toEqual(['20.00 m²']);
});

it('loses exactly the strip that the eraser sweeps', () => {
  const [fill] = eraseFill([250, -50], [250, 450]);
  expect(getContoursArea(fill.contours)).toBeCloseTo(480 * 400);
});

it('is unchanged by an eraser that passes beside it', () => {
  const capsule = { start: { x: 520, y: 0 }, end: { x: 520, y: 400 }, radius: 10 };
  expect(fillDefinition.erase(createTestFill([ROOM]), capsule)).toBeNull();
});

it('fits an outline of 20,000 points in one stored chunk', () => {
  const ring = Array.from({ length: 20_000 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 20_000;
    return { x: 5000 * Math.cos(angle), y: 5000 * Math.sin(angle) };
  });
  const fill = createTestFill([ring]);
  expect(JSON.stringify(fill).length).toBeLessThan(64_000);
  expect(getContoursArea(fill.contours) / (Math.PI * 5000 ** 2)).toBeCloseTo(1, 4);
});

it('validates after a round trip through JSON', () => {
  const stored = JSON.parse(JSON.stringify(createTestFill([ROOM], { hatch: 'tile' })));
  expect(fillDefinition.schema.validate(stored).error).toBeUndefined();
});
