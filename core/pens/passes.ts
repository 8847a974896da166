'worklet';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import type { PenStyle } from '@/types/elements';
import type { FillPrimitive, LinePrimitive } from '@/types/primitives';

import { getEdgePolylines, type RunEnds } from './edges';
import { getRunStrips, getStripContour, RUN_SEGMENT_COUNT } from './outline';
import { PENS, type PenPass } from './pens';

/** The dashes of a finer line keep the lengths of this width, so that they stay legible. */
const MIN_DASH_UNIT_MM = 0.25;

/** Alternating dash and gap lengths, or undefined for a continuous pen. */
export function getDashPx({ pen, widthMm }: PenStyle): number[] | undefined {
  const unitPx = Math.max(widthMm, MIN_DASH_UNIT_MM) * PX_PER_MM;
  return PENS[pen].dashPattern?.map((length) => length * unitPx);
}

function getCoordinates(
  points: ArrayLike<number>,
  firstIndex: number,
  lastIndex: number,
): number[] {
  const coordinates: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    coordinates.push(points[index * POINT_STRIDE], points[index * POINT_STRIDE + 1]);
  }
  return coordinates;
}

/** Returns the polylines of each pass, for the run that starts at point `firstIndex`. */
export function getRunPolylines(
  style: PenStyle,
  points: ArrayLike<number>,
  firstIndex: number,
  ends: RunEnds,
): number[][][] {
  const { passes } = PENS[style.pen];
  const strips = getRunStrips(style, points, firstIndex);
  const lastIndex = Math.min(firstIndex + RUN_SEGMENT_COUNT, points.length / POINT_STRIDE - 1);
  return passes.map(({ shape, widthFactor }) => {
    if (shape === 'body') return strips.map((ribs) => getStripContour(ribs, widthFactor));
    if (shape === 'center') return [getCoordinates(points, firstIndex, lastIndex)];
    return getEdgePolylines(strips, (style.widthMm * PX_PER_MM * widthFactor) / 2, ends);
  });
}

/** Like `getRunPolylines`, for all of `points`. `hasStart` is false for the tail of a stroke. */
export function getPassPolylines(
  style: PenStyle,
  points: ArrayLike<number>,
  hasStart: boolean,
): number[][][] {
  const { passes } = PENS[style.pen];
  const lastIndex = points.length / POINT_STRIDE - 1;
  // A dash pattern starts again with each polyline, so a center line is never split into runs.
  if (passes[0].shape === 'center') return [[getCoordinates(points, 0, lastIndex)]];
  const polylinesByPass = passes.map((): number[][] => []);
  for (let index = 0; index < Math.max(lastIndex, 1); index += RUN_SEGMENT_COUNT) {
    const ends = {
      hasStart: hasStart && index === 0,
      hasEnd: index + RUN_SEGMENT_COUNT >= lastIndex,
    };
    getRunPolylines(style, points, index, ends).forEach((polylines, passIndex) =>
      polylinesByPass[passIndex].push(...polylines),
    );
  }
  return polylinesByPass;
}

export function createPassPrimitive(
  style: PenStyle,
  { shape, widthFactor, opacity, grain }: PenPass,
  polylines: number[][],
): FillPrimitive | LinePrimitive {
  const ink = { color: style.color, opacity: style.opacity * opacity, blend: style.blend };
  if (shape === 'body') {
    return { type: 'fill', contours: polylines, fillRule: 'nonzero', grain, ...ink };
  }
  const widthPx = style.widthMm * PX_PER_MM * widthFactor;
  if (shape === 'edge') return { type: 'line', polylines, widthPx, ...ink };
  // A single point has no length to dash or to cap flat, and is drawn as a round dot.
  if (polylines[0]?.length === 2) {
    return { type: 'line', polylines: [[...polylines[0], ...polylines[0]]], widthPx, ...ink };
  }
  const pattern = {
    cap: PENS[style.pen].cap,
    dashPx: getDashPx(style),
    dashOffsetPx: style.dashOffsetPx,
  };
  return { type: 'line', polylines, widthPx, ...pattern, ...ink };
}

/** `points` holds POINT_STRIDE values per point. */
export function getStrokePrimitives(
  style: PenStyle,
  points: ArrayLike<number>,
): (FillPrimitive | LinePrimitive)[] {
  const { passes } = PENS[style.pen];
  return getPassPolylines(style, points, true).map((polylines, index) =>
    createPassPrimitive(style, passes[index], polylines),
  );
}
