'worklet';

import type { Matrix, Placement, Point } from '@/types/geometry';

export function getPlacementMatrix({ x, y, scale, angleRadians }: Placement): Matrix {
  const cosine = Math.cos(angleRadians) * scale;
  const sine = Math.sin(angleRadians) * scale;
  return [cosine, sine, -sine, cosine, x, y];
}

export function transformPoint(point: Point, [a, b, c, d, e, f]: Matrix): Point {
  return { x: a * point.x + c * point.y + e, y: b * point.x + d * point.y + f };
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/** Returns the matrix that applies `inner`, then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d] = outer;
  const { x, y } = transformPoint({ x: inner[4], y: inner[5] }, outer);
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    x,
    y,
  ];
}
