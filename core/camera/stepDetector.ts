import { getWorldVector, type MotionSample } from './motionSample';

const SMOOTHING_SECONDS = 0.05;
/** In m/s². A step lifts the body above the first and then drops it below the second. */
const RISE_THRESHOLD = 0.7;
const FALL_THRESHOLD = -0.5;
/** Raising the phone by hand is slower than this, and a tremor is quicker than the interval. */
const MAX_RISE_TO_FALL_SECONDS = 0.7;
const MIN_STEP_INTERVAL_SECONDS = 0.3;

export interface StepState {
  readonly timeSeconds: number;
  /** Low-pass filtered, in m/s². */
  readonly verticalAcceleration: number;
  /** When the acceleration was last above the rise threshold, or -Infinity once that was used. */
  readonly riseTimeSeconds: number;
  readonly stepTimeSeconds: number;
  readonly stepCount: number;
}

export const INITIAL_STEP_STATE: StepState = {
  timeSeconds: -Infinity,
  verticalAcceleration: 0,
  riseTimeSeconds: -Infinity,
  stepTimeSeconds: -Infinity,
  stepCount: 0,
};

/** Counts the oscillations of the vertical acceleration, however the device is held. */
export function detectStep(state: StepState, sample: MotionSample): StepState {
  const { timeSeconds } = sample;
  const [, , measured] = getWorldVector(sample.attitude, sample.acceleration);
  const retained = Math.exp(-Math.abs(timeSeconds - state.timeSeconds) / SMOOTHING_SECONDS);
  const verticalAcceleration = measured + (state.verticalAcceleration - measured) * retained;
  const next = { ...state, timeSeconds, verticalAcceleration };
  if (verticalAcceleration > RISE_THRESHOLD) return { ...next, riseTimeSeconds: timeSeconds };
  if (verticalAcceleration > FALL_THRESHOLD) return next;

  const isStep =
    timeSeconds - state.riseTimeSeconds <= MAX_RISE_TO_FALL_SECONDS &&
    timeSeconds - state.stepTimeSeconds >= MIN_STEP_INTERVAL_SECONDS;
  const fallen = { ...next, riseTimeSeconds: -Infinity };
  return isStep
    ? { ...fallen, stepTimeSeconds: timeSeconds, stepCount: state.stepCount + 1 }
    : fallen;
}
