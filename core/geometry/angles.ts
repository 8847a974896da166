'worklet';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const SNAP_STEP_DEGREES = 15;
const SNAP_TOLERANCE_DEGREES = 3;

/** Returns the equivalent angle in -π..π. */
export function normalizeAngle(angleRadians: number): number {
  return Math.atan2(Math.sin(angleRadians), Math.cos(angleRadians));
}

/** In degrees: the nearest multiple of 15° within `toleranceDegrees`, or else the nearest degree. */
export function getSnappedDegrees(angleRadians: number, toleranceDegrees: number): number {
  const degrees = angleRadians / RADIANS_PER_DEGREE;
  const stepDegrees = Math.round(degrees / SNAP_STEP_DEGREES) * SNAP_STEP_DEGREES;
  return Math.abs(degrees - stepDegrees) <= toleranceDegrees ? stepDegrees : Math.round(degrees);
}

/** Returns the nearest multiple of 15° when it is within 3°, and otherwise the nearest degree. */
export function snapAngle(angleRadians: number): number {
  return getSnappedDegrees(angleRadians, SNAP_TOLERANCE_DEGREES) * RADIANS_PER_DEGREE;
}

/** Whether a turn from `fromRadians` has just arrived at a multiple of 15°. */
export function isSnapEntered(fromRadians: number, toRadians: number): boolean {
  const stepCount = toRadians / RADIANS_PER_DEGREE / SNAP_STEP_DEGREES;
  const hasTurned = Math.abs(normalizeAngle(toRadians - fromRadians)) > 1e-9;
  return hasTurned && Math.abs(stepCount - Math.round(stepCount)) < 1e-9;
}

export function formatDegrees(angleRadians: number): string {
  return `${Math.round((angleRadians / RADIANS_PER_DEGREE) * 10) / 10}°`;
}

/** Formats a clockwise sheet angle as drafters read it: counterclockwise, in 0..`periodDegrees`. */
export function formatDirection(angleRadians: number, periodDegrees: 180 | 360): string {
  const tenths = Math.round((-angleRadians / RADIANS_PER_DEGREE) * 10);
  const periodTenths = periodDegrees * 10;
  return `${(((tenths % periodTenths) + periodTenths) % periodTenths) / 10}°`;
}
