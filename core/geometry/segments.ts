import type { Point } from '@/types/geometry';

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
