import { getPlacementMatrix } from '@/core/geometry/matrix';
import type { Matrix, Placement, Point } from '@/types/geometry';

function fixPoint([a, b, c, d]: Matrix, { x, y }: Point): Matrix {
  return [a, b, c, d, x - a * x - c * y, y - b * x - d * y];
}

/** Scales `from` about itself by `factor`, and moves it to `to`. */
export function getMoveMatrix(from: Point, to: Point, factor = 1): Matrix {
  return [factor, 0, 0, factor, to.x - from.x * factor, to.y - from.y * factor];
}

export function getRotationMatrix(center: Point, angleRadians: number): Matrix {
  return fixPoint(getPlacementMatrix({ x: 0, y: 0, scale: 1, angleRadians }), center);
}

export function getFlipMatrix(center: Point, direction: 'horizontal' | 'vertical'): Matrix {
  const sign = direction === 'horizontal' ? -1 : 1;
  return fixPoint([sign, 0, 0, -sign, 0, 0], center);
}

/** Turns and moves what is at `from` onto `to`. Both must have the same scale. */
export function getPoseMatrix(from: Placement, to: Placement): Matrix {
  const [a, b, c, d, e, f] = getRotationMatrix(from, to.angleRadians - from.angleRadians);
  return [a, b, c, d, e + to.x - from.x, f + to.y - from.y];
}
