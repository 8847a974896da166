import { fromByteArray } from 'base64-js';

import {
  MAX_STROKE_POINT_COUNT,
  POINT_STEPS_PER_PX,
  POINT_STRIDE,
  PRESSURE_STEPS,
} from '@/constants/sheet';

import { CorruptRecordError } from './recordText';

// A point is three varints: the second differences of x and of y, and one value that holds the
// second difference of time above the pressure difference. Handwriting mostly needs one byte each.
const PRESSURE_RADIX = 8;
/** Means that the pressure difference follows as a fourth varint. */
const PRESSURE_ESCAPE = PRESSURE_RADIX - 1;
/** Keeps every intermediate value an exact integer. */
const MAX_POINT_VALUE = 2 ** 40;

// Arithmetic instead of bit operations, because values on unbounded paper exceed 32 bits.
function encodeZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function writeVarint(bytes: number[], value: number): void {
  let remainder = value;
  for (; remainder >= 128; remainder = Math.floor(remainder / 128)) {
    bytes.push((remainder % 128) + 128);
  }
  bytes.push(remainder);
}

function isValidPointCount(pointCount: number): boolean {
  return Number.isInteger(pointCount) && pointCount >= 1 && pointCount <= MAX_STROKE_POINT_COUNT;
}

/** Throws unless `points` holds a whole number of points that one stroke can store. */
export function assertPointCount(points: Float32Array): void {
  const pointCount = points.length / POINT_STRIDE;
  if (!isValidPointCount(pointCount)) {
    throw new RangeError(`pointCount must be in 1..${MAX_STROKE_POINT_COUNT}, got ${pointCount}`);
  }
}

/** Returns base64. Lossless for the output of `quantizePoints`. */
export function encodePoints(points: Float32Array): string {
  assertPointCount(points);
  if (!points.every((value) => Math.abs(value) <= MAX_POINT_VALUE)) {
    throw new RangeError(`points must be finite and within ±${MAX_POINT_VALUE}`);
  }
  const bytes: number[] = [];
  writeVarint(bytes, points.length / POINT_STRIDE);
  let [predictedX, predictedY, predictedTime] = [0, 0, 0];
  let [previousX, previousY, previousPressure, previousTime] = [0, 0, 0, 0];
  for (let index = 0; index < points.length; index += POINT_STRIDE) {
    const x = Math.round(points[index] * POINT_STEPS_PER_PX);
    const y = Math.round(points[index + 1] * POINT_STEPS_PER_PX);
    const pressure = Math.round(points[index + 2] * PRESSURE_STEPS);
    const time = Math.round(points[index + 3]);
    const pressureCode = encodeZigzag(pressure - previousPressure);
    const timeCode = encodeZigzag(time - predictedTime);
    writeVarint(bytes, encodeZigzag(x - predictedX));
    writeVarint(bytes, encodeZigzag(y - predictedY));
    writeVarint(bytes, timeCode * PRESSURE_RADIX + Math.min(pressureCode, PRESSURE_ESCAPE));
    if (pressureCode >= PRESSURE_ESCAPE) writeVarint(bytes, pressureCode);

    predictedX = index === 0 ? x : 2 * x - previousX;
    predictedY = index === 0 ? y : 2 * y - previousY;
    predictedTime = 2 * time - previousTime;
    previousX = x;
    previousY = y;
    previousPressure = pressure;
    previousTime = time;
  }
  return fromByteArray(Uint8Array.from(bytes));
}

/** `bytes` has one character for each byte. */
function readVarints(bytes: string): number[] {
  const values: number[] = [];
  let valueCount = 0;
  for (let offset = 0, { length } = bytes; offset < length; offset++) {
    let value = bytes.charCodeAt(offset);
    if (value >= 128) {
      value -= 128;
      let byte = 128;
      for (let weight = 128; byte >= 128; weight *= 128) {
        byte = bytes.charCodeAt(++offset);
        value += (byte % 128) * weight;
      }
      // A read past the end makes the value NaN.
      if (!Number.isSafeInteger(value)) throw new CorruptRecordError(`Bad varint at ${offset}`);
    }
    values[valueCount++] = value;
  }
  return values;
}

/** Runs for every point of an opened sheet, so it inlines the zigzag decoding: Hermes does not. */
export function decodePoints(text: string): Float32Array {
  const codes = readVarints(atob(text));
  if (!isValidPointCount(codes[0])) throw new CorruptRecordError(`Bad pointCount ${codes[0]}`);
  const length = codes[0] * POINT_STRIDE;
  const points = new Float32Array(length);
  let offset = 1;
  let [x, y, pressure, time, deltaX, deltaY, deltaTime] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < length; index += POINT_STRIDE) {
    const xCode = codes[offset++];
    const yCode = codes[offset++];
    const packedCode = codes[offset++];
    let pressureCode = packedCode & (PRESSURE_RADIX - 1);
    const timeCode = (packedCode - pressureCode) / PRESSURE_RADIX;
    if (pressureCode === PRESSURE_ESCAPE) pressureCode = codes[offset++];

    x += deltaX += xCode & 1 ? (xCode + 1) / -2 : xCode / 2;
    y += deltaY += yCode & 1 ? (yCode + 1) / -2 : yCode / 2;
    time += deltaTime += timeCode & 1 ? (timeCode + 1) / -2 : timeCode / 2;
    pressure += pressureCode & 1 ? (pressureCode + 1) / -2 : pressureCode / 2;
    if (index === 0) deltaX = deltaY = 0;

    points[index] = x / POINT_STEPS_PER_PX;
    points[index + 1] = y / POINT_STEPS_PER_PX;
    points[index + 2] = pressure / PRESSURE_STEPS;
    points[index + 3] = time;
  }
  if (offset !== codes.length) {
    throw new CorruptRecordError(`Expected ${offset} varints, got ${codes.length}`);
  }
  return points;
}
