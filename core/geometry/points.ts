'worklet';

import type { Point } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Clockwise from the positive x axis, since y points down. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function offsetPoint(point: Point, angleRadians: number, distance: number): Point {
  return {
    x: point.x + Math.cos(angleRadians) * distance,
    y: point.y + Math.sin(angleRadians) * distance,
  };
}

/** The position of `point` projected on the line through `start` (0) and `end` (1). */
export function getProjectionFraction(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return 0;
  return ((point.x - start.x) * dx + (point.y - start.y) * dy) / squaredLength;
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const fraction = clamp(getProjectionFraction(point, start, end), 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

export function flattenPoints(points: readonly Point[]): number[] {
  return points.flatMap((point) => [point.x, point.y]);
}
