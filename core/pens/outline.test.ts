import { getWindingNumber } from '@/core/geometry/polygon';
import { TEST_PEN_STYLE } from '@/testing/createToolDriver';
import { createRandom } from '@/utils/createRandom';

import { getStrokePrimitives } from './passes';

const getStrokeContours = (style, points) => getStrokePrimitives(style, points)[0].contours;

const brush = { ...TEST_PEN_STYLE, pen: 'brush', widthMm: 4 };

function isInked(contours, point) {
  return contours.reduce((sum, contour) => sum + getWindingNumber(contour, point), 0) !== 0;
}

it('outlines one point as a dot', () => {
  const contours = getStrokeContours(brush, [0, 0, 0.5, 0]);
  expect([19, 21].map((x) => isInked(contours, { x, y: 0.5 }))).toEqual([true, false]);
});

it('widens a brush with pressure', () => {
  const contours = getStrokeContours(brush, [0, 0, 0.1, 0, 500, 0, 1, 10]);
  expect([10, 490].map((x) => isInked(contours, { x, y: 25 }))).toEqual([false, true]);
});

it('leaves no hole in a tight scribble', () => {
  const getRandom = createRandom(7);
  const points = [{ x: 0, y: 0 }];
  for (let angle = 0; points.length < 300; angle += getRandom() * 1.2 - 0.4) {
    const { x, y } = points.at(-1);
    points.push({ x: x + 3 * Math.cos(angle), y: y + 3 * Math.sin(angle) });
  }
  const contours = getStrokeContours(
    brush,
    points.flatMap(({ x, y }) => [x, y, 0.5, 0]),
  );
  const probes = points.map(({ x, y }) => ({
    x: x + getRandom() * 24 - 12,
    y: y + getRandom() * 24 - 12,
  }));
  expect(probes.filter((probe) => !isInked(contours, probe))).toEqual([]);
});
