import fc from 'fast-check';

import { thinPolyline } from './thinPolyline';

function getDistanceToPolyline(x, y, values) {
  let distance = Infinity;
  for (let index = 2; index < values.length; index += 2) {
    const [startX, startY, endX, endY] = values.slice(index - 2, index + 2);
    const [dx, dy] = [endX - startX, endY - startY];
    const projection = ((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy) || 0;
    const fraction = Math.min(1, Math.max(0, projection));
    distance = Math.min(
      distance,
      Math.hypot(startX + fraction * dx - x, startY + fraction * dy - y),
    );
  }
  return distance;
}

it('reduces a straight line to its ends', () => {
  expect(thinPolyline([0, 0, 1, 1, 2, 2, 3, 3], 2, 0.1)).toEqual([0, 0, 3, 3]);
});

it('keeps the point at which a line turns back on itself', () => {
  expect(thinPolyline([0, 0, 5, 0, 9, 0, 4, 0], 2, 0.1)).toEqual([0, 0, 9, 0, 4, 0]);
});

it('gives a single point a segment of zero length', () => {
  expect(thinPolyline([3, 4, 0.5, 0], 4, 0.1)).toEqual([3, 4, 3, 4]);
});

it('stays within the tolerance of every point', () => {
  const coordinate = fc.integer({ min: -20, max: 20 });
  const tolerance = 3;
  fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }), (points) => {
      const actual = thinPolyline(points.flat(), 2, tolerance);
      return points.every(([x, y]) => getDistanceToPolyline(x, y, actual) <= tolerance + 1e-9);
    }),
    { numRuns: 2000 },
  );
});
