import type { Bounds, Point } from '@/types/geometry';

import { interpolatePoint } from './points';

export type LineSegment = readonly [from: Point, to: Point];

/** Returns the point that both segments share, or null when they are apart or parallel. */
export function getSegmentIntersection([a, b]: LineSegment, [c, d]: LineSegment): Point | null {
  const determinant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  if (determinant === 0) return null;
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / determinant;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / determinant;
  const isOnBoth = first >= 0 && first <= 1 && second >= 0 && second <= 1;
  return isOnBoth ? interpolatePoint(a, b, first) : null;
}

/** The segments between consecutive `points`. */
export function getSegments(points: readonly Point[]): LineSegment[] {
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** The segments whose boxes meet the bounds. `values` holds x and y at the start of every `stride` values. */
export function getSegmentsWithin(
  values: ArrayLike<number>,
  stride: number,
  { minX, minY, maxX, maxY }: Bounds,
): LineSegment[] {
  const segments: LineSegment[] = [];
  for (let offset = stride; offset < values.length; offset += stride) {
    const fromX = values[offset - stride];
    const fromY = values[offset - stride + 1];
    const x = values[offset];
    const y = values[offset + 1];
    if ((fromX < minX && x < minX) || (fromX > maxX && x > maxX)) continue;
    if ((fromY < minY && y < minY) || (fromY > maxY && y > maxY)) continue;
    segments.push([
      { x: fromX, y: fromY },
      { x, y },
    ]);
  }
  return segments;
}
