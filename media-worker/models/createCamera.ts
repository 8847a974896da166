import { MathUtils, OrthographicCamera, PerspectiveCamera, Vector3, type Camera } from 'three';

import {
  DISTANCE_IN_SPANS,
  getOrbitAxes,
  getPerspectiveLens,
  getPixelLength,
} from '@/core/models/orbitPose';
import type { Size } from '@/types/geometry';
import type { OrbitPose } from '@/types/models';

/** The near plane, as a fraction of the distance to the target. */
const NEAR_FRACTION = 0.02;

export function createCamera(pose: OrbitPose, size: Size): Camera {
  const { down, forward } = getOrbitAxes(pose);
  const target = new Vector3(...pose.target);
  // No point of the model is this far from the target.
  const radius = target.length() + 1;
  const isPerspective = pose.projection === 'perspective';
  const distance = isPerspective ? pose.span * DISTANCE_IN_SPANS : radius;
  const [near, far] = [distance * NEAR_FRACTION, distance + radius];

  const halfHeight = (getPixelLength(pose, size) * size.height) / 2;
  const aspect = size.width / size.height;
  const halfWidth = halfHeight * aspect;
  const halfAngle = Math.atan(size.height / 2 / getPerspectiveLens(size).focalLengthPx);
  const camera = isPerspective
    ? new PerspectiveCamera(MathUtils.radToDeg(2 * halfAngle), aspect, near, far)
    : new OrthographicCamera(-halfWidth, halfWidth, halfHeight, -halfHeight, near, far);
  camera.position.copy(target).addScaledVector(new Vector3(...forward), -distance);
  camera.up.set(...down).negate();
  camera.lookAt(target);
  return camera;
}
