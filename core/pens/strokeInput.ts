'worklet';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { getDistance } from '@/core/geometry/points';
import type { PenStyle } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

/** In screen points. */
const MIN_SAMPLE_SPACING = 1.5;
const CURVE_TOLERANCE = 0.08;
const MAX_CURVE_SEGMENT_COUNT = 12;
/** A turn of more than about 75° between samples is a corner that the user meant. */
const CORNER_COSINE = 0.25;
/** Below the nominal 0.5, so that a stroke tapers in. */
const INITIAL_PRESSURE = 0.3;
const PRESSURE_SMOOTHING = 0.35;

export interface PointerSample extends SheetPoint {
  readonly timeMs: number;
  /** The stylus's force in 0..1, or null when speed stands in for it. */
  readonly force: number | null;
}

interface StrokePoint extends SheetPoint {
  readonly pressure: number;
  readonly timeMs: number;
}

/**
 * Turns sparse pointer samples into a smooth polyline: quadratic curves join the midpoints between
 * samples. `values` only ever grows, and a straight segment leads from its end to `tip`.
 */
export interface StrokeInput {
  readonly style: PenStyle;
  readonly zoom: number;
  readonly startTimeMs: number;
  readonly values: number[];
  /** The end of `values`. */
  joint: StrokePoint;
  /** The last sample that shapes the curve. */
  control: StrokePoint;
  /** The last sample. */
  tip: StrokePoint;
}

/** Handwriting uses about a quarter of a stylus's range, which this maps to the nominal 0.5. */
function getForcePressure(force: number): number {
  return Math.sqrt(clamp(force, 0, 1));
}

function appendPoint(input: StrokeInput, point: StrokePoint): void {
  input.values.push(point.x, point.y, point.pressure, point.timeMs - input.startTimeMs);
  input.joint = point;
}

function mixPoints(from: StrokePoint, to: StrokePoint, fraction: number): StrokePoint {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    pressure: from.pressure + (to.pressure - from.pressure) * fraction,
    timeMs: from.timeMs + (to.timeMs - from.timeMs) * fraction,
  };
}

function appendCurve(input: StrokeInput, end: StrokePoint): void {
  const { joint, control } = input;
  const dotProduct =
    (control.x - joint.x) * (end.x - control.x) + (control.y - joint.y) * (end.y - control.y);
  if (dotProduct < CORNER_COSINE * getDistance(joint, control) * getDistance(control, end)) {
    appendPoint(input, control);
  } else if (dotProduct > 0) {
    const bulge = (getDistance(control, mixPoints(joint, end, 0.5)) / 2) * input.zoom;
    const count = Math.min(Math.ceil(Math.sqrt(bulge / CURVE_TOLERANCE)), MAX_CURVE_SEGMENT_COUNT);
    for (let index = 1; index < count; index++) {
      const fraction = index / count;
      const first = mixPoints(joint, control, fraction);
      appendPoint(input, mixPoints(first, mixPoints(control, end, fraction), fraction));
    }
  }
  appendPoint(input, end);
}

export function startStrokeInput(
  style: PenStyle,
  zoom: number,
  sample: PointerSample,
): StrokeInput {
  const { x, y, timeMs, force } = sample;
  const pressure = force === null ? INITIAL_PRESSURE : getForcePressure(force);
  const point = { x, y, pressure, timeMs };
  const values = [x, y, pressure, 0];
  return { style, zoom, startTimeMs: timeMs, values, joint: point, control: point, tip: point };
}

export function appendSample(input: StrokeInput, sample: PointerSample): void {
  const { control, zoom } = input;
  const distance = getDistance(control, sample);
  // The clock can be set back during a stroke.
  const timeMs = Math.max(sample.timeMs, input.tip.timeMs);
  const speed = (distance * zoom) / Math.max(4, timeMs - control.timeMs);
  const target =
    sample.force === null ? clamp(0.75 - speed * 0.4, 0.1, 1) : getForcePressure(sample.force);
  const pressure = control.pressure + (target - control.pressure) * PRESSURE_SMOOTHING;
  input.tip = { x: sample.x, y: sample.y, pressure, timeMs };

  // Jitter much smaller than a wide pen would only roughen its edge.
  const minSpacingPx = Math.max(MIN_SAMPLE_SPACING / zoom, (input.style.widthMm * PX_PER_MM) / 8);
  if (distance < minSpacingPx) return;
  appendCurve(input, mixPoints(control, input.tip, 0.5));
  input.control = input.tip;
}

/** Returns the stroke's values from point `firstIndex` to its tip. */
export function getStrokeValues(input: StrokeInput, firstIndex = 0): number[] {
  const { tip } = input;
  const values = input.values.slice(firstIndex * POINT_STRIDE);
  if (getDistance(input.joint, tip) > 0) {
    values.push(tip.x, tip.y, tip.pressure, tip.timeMs - input.startTimeMs);
  }
  return values;
}
