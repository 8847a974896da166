import { createTestSheet, createToolDriver } from '@/testing/createToolDriver';

import { createUnderlayTool } from './underlayTool';

function getPlacementAfterDrag(scaleRatio, ...points) {
  const underlay = {
    widthPx: 400,
    heightPx: 200,
    placement: { x: 0, y: 0, scale: 1, angleRadians: 0 },
  };
  const driver = createToolDriver(createUnderlayTool(), createTestSheet({ scaleRatio, underlay }));
  driver.drag(...points);
  return driver.editor.sheet.underlay.placement;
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
