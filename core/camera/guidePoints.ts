import type { Point } from '@/types/geometry';

import { getCameraDirection, projectCameraPoint, type CameraAxes, type Lens } from './projection';
import { scaleVector, type Vector3 } from './vectors';

/** The sine of the angle within which an axis counts as parallel to the image. */
const PARALLEL_SINE = Math.sin((0.75 * Math.PI) / 180);
/** Keeps the vanishing point of an axis that is parallel to the image finite. */
const MIN_DEPTH = 0.001;

/** Three perpendicular unit directions in camera space. */
export interface PerspectiveAxes {
  readonly horizontal: readonly [Vector3, Vector3];
  readonly vertical: Vector3;
}

export function getWorldAxes(axes: CameraAxes): PerspectiveAxes {
  return {
    horizontal: [getCameraDirection(axes, [1, 0, 0]), getCameraDirection(axes, [0, 1, 0])],
    vertical: getCameraDirection(axes, [0, 0, 1]),
  };
}

function getVanishingPoint(lens: Lens, direction: Vector3): Point {
  const [x, y, z] = direction[2] < 0 ? scaleVector(direction, -1) : direction;
  return projectCameraPoint(lens, [x, y, Math.max(z, MIN_DEPTH)]);
}

/** Returns the fewest points that describe `axes`, in the order that `PerspectiveGuide` defines. */
export function getGuidePoints(lens: Lens, { horizontal, vertical }: PerspectiveAxes): Point[] {
  const isConverging = (direction: Vector3): boolean => Math.abs(direction[2]) > PARALLEL_SINE;
  const isLevel = !isConverging(vertical) && Math.abs(vertical[0]) <= PARALLEL_SINE;
  const horizonPoints = horizontal
    .filter((direction) => !isLevel || isConverging(direction))
    .map((direction) => getVanishingPoint(lens, direction))
    .sort((first, second) => first.x - second.x);
  return isLevel ? horizonPoints : [...horizonPoints, getVanishingPoint(lens, vertical)];
}
