import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { getPxPerUnit } from '@/core/units/scale';

import { applyHomography } from './homography';
import { planElevation } from './planElevation';

const PHOTO = {
  widthPx: 8192,
  heightPx: 8192,
  placement: { x: 0, y: 0, scale: 1, angleRadians: 0 },
};
const createCorners = (...values) => [0, 2, 4, 6].map((i) => ({ x: values[i], y: values[i + 1] }));
const CORNERS = createCorners(100, 100, 900, 300, 880, 600, 120, 800);
const createPlan = (wall) =>
  planElevation({ corners: CORNERS, width: 6, height: 3, units: 'm', ...wall }, PHOTO);

function getWallPosition(plan, photoPoint) {
  const pixel = applyHomography(plan.homography, photoPoint);
  const { x, y } = transformPoint(pixel, getPlacementMatrix(plan.placement));
  return [x, y].map((value) => value / getPxPerUnit(plan.scaleRatio, 'm'));
}

it.each([
  ['clockwise', [0, 1, 2, 3]],
  ['counterclockwise', [0, 3, 2, 1]],
  ['from the bottom right', [2, 3, 0, 1]],
])('maps corners given %s to the upright wall at its real size', (_, indexes) => {
  const plan = createPlan({ corners: indexes.map((index) => CORNERS[index]) });
  const expected = [0, 0, 6, 0, 6, 3, 0, 3].map((value) => expect.closeTo(value, 6));
  expect(CORNERS.flatMap((corner) => getWallPosition(plan, corner))).toEqual(expected);
});

it.each([
  [6, 'm', 25],
  [20, 'ft', 24],
])('draws a wall of %i %s at the standard ratio 1:%i', (width, units, expected) => {
  expect(createPlan({ width, units }).scaleRatio).toBe(expected);
});

it('limits the elevation of a large photo to 9 megapixels', () => {
  const { size } = createPlan({
    corners: createCorners(0, 0, 8000, 0, 8000, 8000, 0, 8000),
    width: 3,
  });
  expect(size).toEqual({ width: 3000, height: 3000 });
});

it('leaves out a margin that would reach behind the camera', () => {
  const corners = createCorners(0, 0, 4000, 1950, 4000, 2050, 0, 4000);
  expect(createPlan({ corners }).placement.x).toBeCloseTo(0);
});

it.each([
  [/sides cross/, { corners: createCorners(0, 0, 500, 500, 500, 0, 0, 500) }],
  [/points inward/, { corners: createCorners(0, 0, 500, 0, 100, 100, 0, 500) }],
  [/in line/, { corners: createCorners(0, 0, 500, 0, 250, 255, 0, 500) }],
  [/too close/, { corners: createCorners(0, 0, 0, 0, 500, 500, 0, 500) }],
  [/outside the photo/, { corners: createCorners(-900, 0, -500, 0, -500, 500, -900, 500) }],
  [/Check the units/, { height: 2400 }],
])('refuses a wall with the cause %s', (expected, wall) => {
  expect(() => createPlan(wall)).toThrow(expected);
});
