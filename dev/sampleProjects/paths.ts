import { getContourPoints } from '@/core/fills/contours';
import { flattenPoints, interpolatePoint } from '@/core/geometry/points';
import type { Coordinates } from '@/types/primitives';

const SMOOTHING_PASS_COUNT = 3;

export function getBox(left: number, top: number, right: number, bottom: number): Coordinates {
  return [left, top, right, top, right, bottom, left, bottom, left, top];
}

/** Rounds the corners of a polyline by Chaikin's algorithm. Its two ends stay in position. */
export function smoothPath(path: Coordinates): Coordinates {
  let points = getContourPoints(path);
  for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex++) {
    const cuts = points
      .slice(1)
      .flatMap((end, index) => [0.25, 0.75].map((t) => interpolatePoint(points[index], end, t)));
    points = [points[0], ...cuts, points[points.length - 1]];
  }
  return flattenPoints(points);
}
