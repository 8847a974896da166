import type { Vector3 } from '@/core/camera/vectors';
import type { Size } from '@/types/geometry';
import type { OrbitPose, Projection } from '@/types/models';

import { getExtent } from './modelSpace';
import { getOrbitAxes } from './orbitPose';

/** How much of an orthographic image's width or height the model takes. */
const FILL_FRACTION = 0.8;

/** Shows the whole model from any direction. */
export const INITIAL_POSE: OrbitPose = {
  projection: 'perspective',
  target: [0, 0, 0],
  azimuthRadians: Math.PI / 5,
  pitchRadians: Math.PI / 7,
  span: 1.15,
};

/** Centers a model of `modelSize` in an image of `size`. `azimuthRadians` applies to an elevation. */
export function fitPose(
  { projection, azimuthRadians }: { projection: Projection; azimuthRadians: number },
  modelSize: Vector3,
  { width, height }: Size,
): OrbitPose {
  if (projection === 'perspective') return INITIAL_POSE;
  const direction =
    projection === 'plan'
      ? { azimuthRadians: 0, pitchRadians: Math.PI / 2 }
      : { azimuthRadians, pitchRadians: 0 };
  const pose = { ...INITIAL_POSE, projection, ...direction };
  const { right, down } = getOrbitAxes(pose);
  const pixelLength = Math.max(
    getExtent(modelSize, right) / width,
    getExtent(modelSize, down) / height,
  );
  return { ...pose, span: (pixelLength * Math.min(width, height)) / FILL_FRACTION };
}
