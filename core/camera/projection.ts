'worklet';

import type { Point, Size } from '@/types/geometry';

import { getDotProduct3D, offsetVector, type Vector3 } from './vectors';

/** The main camera of most phones, as a 35 mm equivalent. No API reports the preview's own. */
export const TYPICAL_FOCAL_LENGTH_MM = 26;
/** The long side of a 4:3 image with the diagonal of 35 mm film. */
const SENSOR_LONG_SIDE_MM = 34.62;
const NEAR_PLANE_METERS = 0.1;

/** The image's axes as unit vectors in the world, whose z axis points up. */
export interface CameraAxes {
  readonly right: Vector3;
  readonly down: Vector3;
  readonly forward: Vector3;
}

export interface CameraPose extends CameraAxes {
  /** In meters. */
  readonly position: Vector3;
}

/** A pinhole lens whose axis passes through the center of the image. */
export interface Lens extends Size {
  readonly focalLengthPx: number;
}

/** For an image of `size` that is filled by a 4:3 sensor, with the excess cropped. */
export function createLens({ width, height }: Size, focalLengthMm: number): Lens {
  const sensorLongSidePx = Math.max(width, height, (Math.min(width, height) * 4) / 3);
  return { width, height, focalLengthPx: (sensorLongSidePx * focalLengthMm) / SENSOR_LONG_SIDE_MM };
}

/** Camera space has x to the right, y down and z forward. */
export function getCameraDirection(axes: CameraAxes, worldDirection: Vector3): Vector3 {
  return [
    getDotProduct3D(axes.right, worldDirection),
    getDotProduct3D(axes.down, worldDirection),
    getDotProduct3D(axes.forward, worldDirection),
  ];
}

export function getCameraPoint(pose: CameraPose, worldPoint: Vector3): Vector3 {
  return getCameraDirection(pose, offsetVector(worldPoint, pose.position, -1));
}

export function projectCameraPoint(lens: Lens, point: Vector3): Point {
  return {
    x: lens.width / 2 + (lens.focalLengthPx * point[0]) / point[2],
    y: lens.height / 2 + (lens.focalLengthPx * point[1]) / point[2],
  };
}

/**
 * Returns the image coordinates x0, y0, x1, y1, ... of the part of a convex polygon, or of a
 * segment, that lies beyond the near plane. Empty when no part does.
 */
export function projectPolygon(
  pose: CameraPose,
  lens: Lens,
  corners: readonly Vector3[],
): number[] {
  const points = corners.map((corner) => getCameraPoint(pose, corner));
  const visiblePoints: Vector3[] = [];
  for (let index = 0; index < points.length; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const isStartVisible = start[2] >= NEAR_PLANE_METERS;
    if (isStartVisible) visiblePoints.push(start);
    const isClosingSegment = points.length === 2 && index === 1;
    if (isStartVisible !== end[2] >= NEAR_PLANE_METERS && !isClosingSegment) {
      const fraction = (NEAR_PLANE_METERS - start[2]) / (end[2] - start[2]);
      visiblePoints.push(offsetVector(start, offsetVector(end, start, -1), fraction));
    }
  }
  const coordinates: number[] = [];
  for (const point of visiblePoints) {
    const { x, y } = projectCameraPoint(lens, point);
    coordinates.push(x, y);
  }
  return coordinates;
}
