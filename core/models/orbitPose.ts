import type { CameraAxes, Lens } from '@/core/camera/projection';
import { getCrossProduct3D, offsetVector, type Vector3 } from '@/core/camera/vectors';
import type { Point, Size } from '@/types/geometry';
import type { OrbitPose } from '@/types/models';
import { clamp } from '@/utils/clamp';

/** The perspective camera's distance from its target, in spans: a 45° field of view. */
export const DISTANCE_IN_SPANS = 1.2;

const MIN_SPAN = 0.002;
const MAX_SPAN = 8;
const MAX_PITCH_RADIANS = 1.5;
const ORBIT_RADIANS_PER_POINT = 0.008;

export function getOrbitAxes({ azimuthRadians, pitchRadians }: OrbitPose): CameraAxes {
  const [sine, cosine] = [Math.sin(azimuthRadians), Math.cos(azimuthRadians)];
  const level = Math.cos(pitchRadians);
  const forward: Vector3 = [-sine * level, cosine * level, -Math.sin(pitchRadians)];
  const right: Vector3 = [cosine, sine, 0];
  return { right, down: getCrossProduct3D(forward, right), forward };
}

export function getPerspectiveLens({ width, height }: Size): Lens {
  return { width, height, focalLengthPx: Math.min(width, height) * DISTANCE_IN_SPANS };
}

/** The length in model space of one pixel of an image of `size`, at the target. */
export function getPixelLength({ span }: OrbitPose, { width, height }: Size): number {
  return span / Math.min(width, height);
}

/** Turns the model with a drag of `change` points. */
export function orbitPose(pose: OrbitPose, change: Point): OrbitPose {
  const pitchRadians = pose.pitchRadians + change.y * ORBIT_RADIANS_PER_POINT;
  return {
    ...pose,
    azimuthRadians: pose.azimuthRadians - change.x * ORBIT_RADIANS_PER_POINT,
    pitchRadians: clamp(pitchRadians, -MAX_PITCH_RADIANS, MAX_PITCH_RADIANS),
  };
}

/** Moves the model by `change` in an image of `size`. */
export function panPose(pose: OrbitPose, change: Point, size: Size): OrbitPose {
  const { right, down } = getOrbitAxes(pose);
  const pixelLength = getPixelLength(pose, size);
  const shifted = offsetVector(pose.target, right, -change.x * pixelLength);
  return { ...pose, target: offsetVector(shifted, down, -change.y * pixelLength) };
}

/** Magnifies by `factor` about `focus` in an image of `size`. */
export function zoomPose(pose: OrbitPose, factor: number, focus: Point, size: Size): OrbitPose {
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  const centered = panPose(pose, { x: -offset.x, y: -offset.y }, size);
  const span = clamp(pose.span / factor, MIN_SPAN, MAX_SPAN);
  return panPose({ ...centered, span }, offset, size);
}
