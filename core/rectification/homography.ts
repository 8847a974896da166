import {
  getCrossProduct3D,
  getDotProduct3D,
  scaleVector,
  type Vector3,
} from '@/core/camera/vectors';
import type { Point } from '@/types/geometry';

import type { Quadrilateral } from './quadrilateral';

/** The rows of a projective map of the plane. */
export type Homography = readonly [Vector3, Vector3, Vector3];

/** Maps (0, 0), (1, 0), (1, 1) and (0, 1) to `corners`. */
export function createSquareHomography([first, second, third, fourth]: Quadrilateral): Homography {
  const sumX = first.x - second.x + third.x - fourth.x;
  const sumY = first.y - second.y + third.y - fourth.y;
  const [rightX, rightY] = [second.x - third.x, second.y - third.y];
  const [bottomX, bottomY] = [fourth.x - third.x, fourth.y - third.y];
  const determinant = rightX * bottomY - bottomX * rightY;
  const depthX = (sumX * bottomY - bottomX * sumY) / determinant;
  const depthY = (rightX * sumY - sumX * rightY) / determinant;
  return [
    [second.x * (1 + depthX) - first.x, fourth.x * (1 + depthY) - first.x, first.x],
    [second.y * (1 + depthX) - first.y, fourth.y * (1 + depthY) - first.y, first.y],
    [depthX, depthY, 1],
  ];
}

/** Proportional to the distance from the camera to the plane's `point`, and negative behind it. */
export function getDepth(homography: Homography, { x, y }: Point): number {
  return getDotProduct3D(homography[2], [x, y, 1]);
}

export function applyHomography(homography: Homography, point: Point): Point {
  const vector: Vector3 = [point.x, point.y, 1];
  const depth = getDepth(homography, point);
  return {
    x: getDotProduct3D(homography[0], vector) / depth,
    y: getDotProduct3D(homography[1], vector) / depth,
  };
}

export function invertHomography([first, second, third]: Homography): Homography {
  const columns = [
    getCrossProduct3D(second, third),
    getCrossProduct3D(third, first),
    getCrossProduct3D(first, second),
  ];
  const factor = 1 / getDotProduct3D(first, columns[0]);
  const getRow = (index: number): Vector3 =>
    scaleVector([columns[0][index], columns[1][index], columns[2][index]], factor);
  return [getRow(0), getRow(1), getRow(2)];
}
