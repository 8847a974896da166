import { createStroke } from '@/core/elements/stroke';
import { createScalePenTool } from '@/core/tools/scalePenTool';
import { createScaleRulerTool } from '@/core/tools/scaleRulerTool';
import { createToolDriver, TEST_PEN_STYLE } from '@/testing/createToolDriver';
import { createSheetWith, createTestShape } from '@/testing/draftingFixtures';

import { findSnap } from './findSnap';

const INK = [
  createStroke(TEST_PEN_STYLE, [0, 100, 0.5, 0, 500, 100, 0.5, 9], 0),
  createTestShape('rectangle', [
    [200, 0],
    [300, 0],
    [300, 300],
    [200, 300],
  ]),
];
const UNDERLAY = { type: 'image', visible: true };
const ANCHOR = { x: 1000, y: 1000 };

function createDriver({ tool = createScaleRulerTool(), underlay = null, visible = true } = {}) {
  const sheet = createSheetWith(INK, []);
  const layers = [{ ...sheet.layers[0], visible }, sheet.layers[1]];
  return createToolDriver(tool, { ...sheet, layers, underlay });
}

function createGridContext(options) {
  return { ...createDriver(options).context, snapping: { isGridVisible: true, onSnap() {} } };
}

it.each([
  ['the end of a stroke', { x: 495, y: 104 }, { kind: 'point', point: { x: 500, y: 100 } }],
  ['a corner', { x: 304, y: 295 }, { kind: 'point', point: { x: 300, y: 300 } }],
  ['an intersection', { x: 204, y: 95 }, { kind: 'intersection', point: { x: 200, y: 100 } }],
])('snaps to %s on another layer', (_, point, expected) => {
  expect(findSnap(point, createDriver().context)).toEqual(expected);
});

it('ignores a hidden layer', () => {
  expect(findSnap({ x: 495, y: 104 }, createDriver({ visible: false }).context)).toBeNull();
});

it('does nothing while snapping is off', () => {
  expect(
    findSnap({ x: 495, y: 104 }, { ...createDriver().context, snapping: undefined }),
  ).toBeNull();
});

it('does not collapse a short line onto its own start', () => {
  const actual = findSnap({ x: 508, y: 100 }, createDriver().context, { x: 500, y: 100 });
  expect(actual.point).toEqual({ x: 508, y: 100 });
});

it('snaps to a multiple of 15°', () => {
  const actual = findSnap({ x: 1200, y: 1118 }, createDriver().context, ANCHOR);
  expect(actual).toMatchObject({ kind: 'angle', angleDegrees: 30 });
});

it('snaps to the minor lines of a visible grid', () => {
  const actual = findSnap({ x: 1027, y: 1033 }, createGridContext());
  expect(actual).toEqual({ kind: 'grid', point: { x: 1020, y: 1040 } });
});

it('keeps a line level from a point between grid lines', () => {
  const actual = findSnap({ x: 1203, y: 1011 }, createGridContext(), { x: 1000, y: 1009 });
  expect(actual.point).toEqual({ x: 1203, y: 1009 });
});

it('pulls a measurement over an underlay to neither the grid nor an angle', () => {
  const context = createGridContext({ underlay: UNDERLAY });
  expect(findSnap({ x: 1203, y: 1118 }, context, ANCHOR, { isMeasuring: true })).toBeNull();
});

it('measures exactly between two corners with the scale ruler', () => {
  const { drag, getPreview } = createDriver();
  drag([204, 4], [295, 3]);
  expect(getPreview().readout.text).toBe('1.00 m');
});

it('dimensions exactly between two corners with the scale pen', () => {
  const { drag, getElements } = createDriver({ tool: createScalePenTool({}) });
  drag([296, 4], [305, 296]);
  expect(getElements()).toMatchObject([{ start: { x: 300, y: 0 }, end: { x: 300, y: 300 } }]);
});

it('gives haptic feedback once for each target', () => {
  const { drag, context } = createDriver();
  drag([296, 4], [305, 296], [304, 297], [303, 298]);
  expect(context.snapping.onSnap).toHaveBeenCalledTimes(2);
});

it('marks the target while the finger is down', () => {
  const { pointerDown, getPreview } = createDriver();
  pointerDown(296, 4);
  const square = [293, -7, 307, -7, 307, 7, 293, 7, 293, -7];
  expect(getPreview().marker.at(-1).polylines).toEqual([square]);
});
