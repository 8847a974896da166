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
