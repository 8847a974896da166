import type { Matrix, Point } from '@/types/geometry';

export function addVector(point: Point, vector: Point, factor = 1): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function getVector(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function getVectorLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** A zero vector stays zero. */
export function resizeVector(vector: Point, length: number): Point {
  const divisor = getVectorLength(vector) || 1;
  return { x: (vector.x / divisor) * length, y: (vector.y / divisor) * length };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Positive when `second` points clockwise of `first`, since y points down. */
export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** `vector` turned 90° clockwise. */
export function getNormal({ x, y }: Point): Point {
  return { x: -y, y: x };
}

/** The unit vector at `angleRadians`, exactly level or plumb at multiples of 90°. */
export function getDirection(angleRadians: number): Point {
  const [x, y] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  return { x: Math.abs(x) < 1e-12 ? 0 : x, y: Math.abs(y) < 1e-12 ? 0 : y };
}

/** Applies `matrix` without its translation. */
export function transformVector({ x, y }: Point, [a, b, c, d]: Matrix): Point {
  return { x: a * x + c * y, y: b * x + d * y };
}
