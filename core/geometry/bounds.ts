'worklet';

import type { Bounds, Matrix, Point } from '@/types/geometry';

import { transformPoint } from './matrix';
import { flattenPoints } from './points';

/** `values` holds x and y at the start of every `stride` values. */
export function getCoordinateBounds(values: ArrayLike<number>, stride = 2): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < values.length; index += stride) {
    const x = values[index];
    const y = values[index + 1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function getPointBounds(points: readonly Point[]): Bounds {
  return getCoordinateBounds(flattenPoints(points));
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function uniteBounds(first: Bounds | null, second: Bounds): Bounds {
  if (!first) return second;
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function transformBounds(bounds: Bounds, matrix: Matrix): Bounds {
  return getPointBounds(getBoundsCorners(bounds).map((corner) => transformPoint(corner, matrix)));
}

/** The result is inverted, with a minimum above its maximum, when the bounds are apart. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function getLongSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}
