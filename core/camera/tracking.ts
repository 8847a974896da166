import { getCameraAxes, getHeading, turnAxes, type MotionSample } from './motionSample';
import type { CameraAxes, CameraPose } from './projection';
import { detectStep, INITIAL_STEP_STATE, type StepState } from './stepDetector';
import { offsetVector, rotateVector, type Vector3 } from './vectors';

const STEP_LENGTH_METERS = 0.7;
const DEFAULT_EYE_HEIGHT_METERS = 1.6;

/** Where the user stands in a scene whose y axis is the direction that they faced at the start. */
export interface Tracking {
  /** In the sensors' frame. Null until the first sample. */
  readonly sensorAxes: CameraAxes | null;
  /** The heading of the scene's y axis in the sensors' frame. */
  readonly sceneHeadingRadians: number;
  /** Of the eye, in meters from the ground at the start. */
  readonly position: Vector3;
  readonly steps: StepState;
  readonly isFollowingSteps: boolean;
}

export function createTracking(isFollowingSteps: boolean): Tracking {
  return {
    sensorAxes: null,
    sceneHeadingRadians: 0,
    position: [0, 0, DEFAULT_EYE_HEIGHT_METERS],
    steps: INITIAL_STEP_STATE,
    isFollowingSteps,
  };
}

export function getPose({
  sensorAxes,
  sceneHeadingRadians,
  position,
}: Tracking): CameraPose | null {
  return sensorAxes && { ...turnAxes(sensorAxes, -sceneHeadingRadians), position };
}

/** Moves along the ground, relative to the direction that the user faces. */
export function moveUser(tracking: Tracking, rightMeters: number, forwardMeters: number): Tracking {
  const pose = getPose(tracking);
  if (!pose) return tracking;
  const offset = rotateVector([rightMeters, forwardMeters, 0], 2, getHeading(pose));
  return { ...tracking, position: offsetVector(tracking.position, offset, 1) };
}

/** Returns to the start, and turns the scene so that it lies ahead. */
export function recenterScene(tracking: Tracking): Tracking {
  const { sensorAxes, position } = tracking;
  if (!sensorAxes) return tracking;
  return {
    ...tracking,
    sceneHeadingRadians: getHeading(sensorAxes),
    position: [0, 0, position[2]],
  };
}

export function applyMotionSample(tracking: Tracking, sample: MotionSample): Tracking {
  const steps = detectStep(tracking.steps, sample);
  const next = { ...tracking, sensorAxes: getCameraAxes(sample), steps };
  if (!tracking.sensorAxes) return recenterScene(next);
  const hasStepped = tracking.isFollowingSteps && steps.stepCount > tracking.steps.stepCount;
  return hasStepped ? moveUser(next, 0, STEP_LENGTH_METERS) : next;
}
