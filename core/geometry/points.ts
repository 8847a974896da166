'worklet';

import type { Point } from '@/types/geometry';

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

export function flattenPoints(points: readonly Point[]): number[] {
  return points.flatMap((point) => [point.x, point.y]);
}

/** `values` holds x and y at the start of every `stride` values. */
export function readPoints(values: ArrayLike<number>, stride: number): Point[] {
  return Array.from({ length: values.length / stride }, (_, index) => ({
    x: values[index * stride],
    y: values[index * stride + 1],
  }));
}
