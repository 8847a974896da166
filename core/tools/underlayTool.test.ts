import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { createTestSheet, createToolDriver } from '@/testing/createToolDriver';

import { createUnderlayTool } from './underlayTool';

function dragUnderlay(scaleRatio, ...points) {
  const underlay = {
    widthPx: 400,
    heightPx: 200,
    placement: { x: 0, y: 0, scale: 1, angleRadians: 0 },
  };
  const perspective = createPerspectiveGuide([{ x: 600, y: 100 }]);
  const sheet = createTestSheet({ scaleRatio, underlay, perspective });
  const driver = createToolDriver(createUnderlayTool(), sheet);
  driver.drag(...points);
  return driver.editor;
}

function getPlacementAfterDrag(scaleRatio, ...points) {
  return dragUnderlay(scaleRatio, ...points).sheet.underlay.placement;
}

it('moves the underlay with the finger', () => {
  expect(getPlacementAfterDrag(50, [200, 100], [230, 140])).toMatchObject({ x: 30, y: 40 });
});

it('rotates about the center and snaps to a right angle', () => {
  const actual = getPlacementAfterDrag(50, [200, 0], [300, 101]);
  expect(actual).toMatchObject({ angleRadians: Math.PI / 2, x: expect.closeTo(300) });
});

it('resizes from a corner while the sheet is not to scale', () => {
  expect(getPlacementAfterDrag(null, [400, 200], [600, 300]).scale).toBeCloseTo(2);
});

it('never resizes an underlay that is to scale', () => {
  expect(getPlacementAfterDrag(50, [400, 200], [600, 300]).scale).toBe(1);
});

it.each([
  ['move', [200, 100], [230, 140], [630, 140]],
  ['rotation', [200, 0], [300, 101], [200, 500]],
  ['resize', [400, 200], [600, 300], [1000, 100]],
])('applies a %s of the underlay to the vanishing points', (_, start, end, [x, y]) => {
  const actual = dragUnderlay(null, start, end).sheet.perspective.vanishingPoints;
  expect(actual).toEqual([{ x: expect.closeTo(x), y: expect.closeTo(y) }]);
});

it('restores the vanishing points with the undo of a move', () => {
  const editor = dragUnderlay(null, [200, 100], [230, 140]);
  editor.undo();
  expect(editor.sheet.perspective.vanishingPoints).toEqual([{ x: 600, y: 100 }]);
});
