import { getElementBounds, getElementDefinition, transformElement } from '@/core/elements/elements';
import { getShapePaths } from '@/core/elements/shapePaths';
import { formatShapeSizes, setShapeSize } from '@/core/shapes/shapeSizes';
import { createRectangle, createTestFill } from '@/testing/createTestFill';
import { createTestSheet, createToolDriver } from '@/testing/createToolDriver';
import { createSheetWith, METRIC_SCALE, toPoints } from '@/testing/draftingFixtures';

import { createEraserTool } from './eraserTool';
import { createShapeTool } from './shapeTool';

function drawShape(form, start = [0, 0], end = [400, 300], sheet = createTestSheet()) {
  const driver = createToolDriver(createShapeTool({ form, onSelect() {} }), sheet);
  driver.drag(start, end);
  return { ...driver, shape: driver.getElements()[0] };
}

it('draws a line at full precision, in the color and width of the pen', () => {
  expect(drawShape('line', [0.123, 0], [400.456, 300]).shape).toMatchObject({
    points: toPoints([
      [0.123, 0],
      [expect.closeTo(400.456, 9), 300],
    ]),
    color: '#000000',
    widthMm: 0.35,
  });
});

it('draws a rectangle between opposite corners', () => {
  const expected = toPoints([
    [0, 0],
    [400, 0],
    [400, 300],
    [0, 300],
  ]);
  expect(drawShape('rectangle').shape.points).toEqual(expected);
});

it('draws a circle from its center', () => {
  const radii = getShapePaths(drawShape('circle').shape)[0].map(({ x, y }) => Math.hypot(x, y));
  expect(radii).toEqual(radii.map(() => expect.closeTo(500, 9)));
});

it('puts the head of an arrow where the drag ends', () => {
  const [, head] = getShapePaths(drawShape('arrow').shape);
  expect(head[1]).toEqual({ x: 400, y: 300 });
});

it.each([
  [
    [0, 0],
    [400, 300],
  ],
  [
    [400, 0],
    [0, 300],
  ],
])('keeps the arcs of a cloud outside the area from %j to %j', (start, end) => {
  const [path] = getShapePaths(drawShape('cloud', start, end).shape);
  expect(path.filter(({ x, y }) => x > 1 && x < 399 && y > 1 && y < 299)).toEqual([]);
});

it.each([
  ['line', '5.00 m'],
  ['rectangle', '4.00 m × 3.00 m'],
  ['circle', 'Ø 10.00 m'],
])('shows the real size of a %s while it is dragged', (form, expected) => {
  const { pointerDown, pointerMove, getPreview } = createToolDriver(createShapeTool({ form }));
  pointerDown(0, 0);
  pointerMove(400, 300);
  expect(getPreview().readout.text).toBe(expected);
});

it('shows no number on a sheet that is not to scale', () => {
  const { getPreview } = drawShape(
    'line',
    [0, 0],
    [400, 300],
    createTestSheet({ scaleRatio: null }),
  );
  expect(getPreview().readout).toBeUndefined();
});

it('starts the next line exactly at the end of the last', () => {
  const { drag, getElements } = drawShape('line');
  drag([404, 297], [700, 303]);
  expect(getElements()[1].points).toEqual(
    toPoints([
      [400, 300],
      [700, 300],
    ]),
  );
});

it('drags the corner of a rectangle that was tapped', () => {
  const { drag, getElements } = drawShape('rectangle');
  drag([200, 0]);
  drag([400, 300], [500, 350]);
  const expected = toPoints([
    [0, 0],
    [500, 0],
    [500, 350],
    [0, 350],
  ]);
  expect(getElements().map(({ points }) => points)).toEqual([expected]);
});

it('adds no rectangle without height', () => {
  expect(drawShape('rectangle', [0, 0], [400, 0]).getElements()).toEqual([]);
});

it.each([
  ['line', 'Length', '2.50 m'],
  ['rectangle', 'Width', '2.50 m × 3.00 m'],
  ['rectangle', 'Height', '4.00 m × 2.50 m'],
  ['circle', 'Diameter', 'Ø 2.50 m'],
])('sets the typed size of a rotated %s: %s', (form, name, expected) => {
  const rotated = transformElement(drawShape(form).shape, [0.6, 0.8, -0.8, 0.6, 0, 0]);
  expect(formatShapeSizes(setShapeSize(rotated, name, 250), METRIC_SCALE)).toBe(expected);
});

it('erases part of a line', () => {
  const { editor } = drawShape('line', [0, 0], [400, 0]);
  const eraser = createToolDriver(
    createEraserTool({ mode: 'partial', diameter: 20 }),
    editor.sheet,
  );
  eraser.drag([200, -50], [200, 50]);
  const spans = eraser.getElements().map((piece) => getElementBounds(piece, METRIC_SCALE));
  const actual = spans.flatMap(({ minX, maxX }) => [minX, maxX]).sort((a, b) => a - b);
  expect(actual).toEqual([-1.75, 190, 210, 401.75].map((x) => expect.closeTo(x)));
});

it.each(['line', 'arrow', 'rectangle', 'cloud', 'circle'])('can store a %s', (form) => {
  const { shape } = drawShape(form);
  expect(getElementDefinition(shape).schema.validate(shape).error).toBeUndefined();
});

it('stores only x and y of a point that snapped to the corner of a fill', () => {
  const sheet = createSheetWith([createTestFill([createRectangle(0, 0, 200, 200)])], []);
  const { shape } = drawShape('line', [2, 1], [400, 300], sheet);
  expect(shape.points[0]).toEqual({ x: 0, y: 0 });
});
