import type { CameraAxes } from './projection';
import { rotateVector, scaleVector, type Vector3 } from './vectors';

/** The device's attitude in radians: rotations about its z, then x, then y axis. */
interface Attitude {
  readonly alpha: number;
  readonly beta: number;
  readonly gamma: number;
}

/** One reading, with the same meaning on every platform. */
export interface MotionSample {
  readonly timeSeconds: number;
  readonly attitude: Attitude;
  /** Without gravity, in m/s², along the device's x (right), y (top) and z (screen) axes. */
  readonly acceleration: Vector3;
  /** How far counterclockwise the device is turned from its natural position for the interface. */
  readonly screenAngleDegrees: number;
}

/** The fields in use of a DeviceMotion event. Android omits a sensor until its first reading. */
interface SensorEvent {
  readonly rotation?: Attitude & { readonly timestamp: number };
  readonly acceleration?: { readonly x: number; readonly y: number; readonly z: number } | null;
  readonly orientation: number;
}

interface SensorContext {
  readonly platform: 'ios' | 'android';
  readonly isScreenLandscape: boolean;
  readonly previousAngleDegrees: number;
}

function getScreenAngle(orientation: number, context: SensorContext): number {
  if (context.platform === 'android') return orientation;
  // iOS reports the device's orientation, with the opposite sign, and not the interface's. They
  // differ while rotation is locked, and it reports 0 whenever the device is held flat.
  const { isScreenLandscape, previousAngleDegrees } = context;
  const fitsScreen = (angle: number): boolean => (Math.abs(angle) === 90) === isScreenLandscape;
  return [-orientation, previousAngleDegrees].find(fitsScreen) ?? (isScreenLandscape ? 90 : 0);
}

/** Returns null for an event without a usable attitude. */
export function readSensorEvent(event: SensorEvent, context: SensorContext): MotionSample | null {
  if (!event.rotation) return null;
  const { alpha, beta, gamma, timestamp } = event.rotation;
  // Android's arcsine gives NaN when rounding takes an exactly upright device past 90°.
  if (!Number.isFinite(alpha + beta + gamma)) return null;
  const { x, y, z } = event.acceleration ?? { x: 0, y: 0, z: 0 };
  return {
    timeSeconds: timestamp,
    attitude: { alpha, beta, gamma },
    // Core Motion reports the inertial force, which opposes the acceleration.
    acceleration: scaleVector([x, y, z], context.platform === 'ios' ? -1 : 1),
    screenAngleDegrees: getScreenAngle(event.orientation, context),
  };
}

export function getWorldVector({ alpha, beta, gamma }: Attitude, deviceVector: Vector3): Vector3 {
  return rotateVector(rotateVector(rotateVector(deviceVector, 1, gamma), 0, beta), 2, alpha);
}

/** The axes of the back camera's image as the interface shows it. */
export function getCameraAxes({ attitude, screenAngleDegrees }: MotionSample): CameraAxes {
  const getAxis = (screenVector: Vector3): Vector3 =>
    getWorldVector(attitude, rotateVector(screenVector, 2, (-screenAngleDegrees * Math.PI) / 180));
  return { right: getAxis([1, 0, 0]), down: getAxis([0, -1, 0]), forward: getAxis([0, 0, -1]) };
}

/** The direction in which the user faces, counterclockwise from the world's y axis. */
export function getHeading({ forward, down }: CameraAxes): number {
  'worklet';
  // As the camera tips towards the ground, the top of the screen takes over from the lens.
  const x = forward[0] + forward[2] * down[0];
  const y = forward[1] + forward[2] * down[1];
  return Math.atan2(-x, y);
}

/** Turns the camera counterclockwise about the vertical. */
export function turnAxes({ right, down, forward }: CameraAxes, angleRadians: number): CameraAxes {
  return {
    right: rotateVector(right, 2, angleRadians),
    down: rotateVector(down, 2, angleRadians),
    forward: rotateVector(forward, 2, angleRadians),
  };
}
