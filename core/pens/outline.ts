'worklet';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import type { PenStyle } from '@/types/elements';
import type { FillPrimitive } from '@/types/primitives';

import { PENS } from './pens';

/**
 * A stroke is outlined in independent runs of this many segments, so that a live stroke outlines
 * only its last run again and still equals the committed stroke.
 */
export const RUN_SEGMENT_COUNT = 32;

const CAP_SEGMENT_COUNT = 8;
const CAP_COSINE = Math.cos(Math.PI / CAP_SEGMENT_COUNT);
const CAP_SINE = Math.sin(Math.PI / CAP_SEGMENT_COUNT);
/** A turn of more than about 25° is a corner. */
const CORNER_COSINE = 0.9;

/** The largest distance from the center line to the edge of the ink. */
export function getMaxRadius(style: PenStyle): number {
  return ((style.widthMm * PX_PER_MM) / 2) * (1 + PENS[style.pen].thinning);
}

/** Appends the half circle about (x, y) that starts at the offset (dx, dy), without its ends. */
function appendCap(contour: number[], x: number, y: number, dx: number, dy: number): void {
  let offsetX = dx;
  let offsetY = dy;
  for (let step = 1; step < CAP_SEGMENT_COUNT; step++) {
    const rotatedX = offsetX * CAP_COSINE - offsetY * CAP_SINE;
    offsetY = offsetX * CAP_SINE + offsetY * CAP_COSINE;
    offsetX = rotatedX;
    contour.push(x + offsetX, y + offsetY);
  }
}

/** `ribs` holds x, y, dx, dy per point, where (dx, dy) leads from the center to the left edge. */
function getStripContour(ribs: readonly number[]): number[] {
  const contour: number[] = [];
  const last = ribs.length - 4;
  for (let index = 0; index <= last; index += 4) {
    contour.push(ribs[index] + ribs[index + 2], ribs[index + 1] + ribs[index + 3]);
  }
  appendCap(contour, ribs[last], ribs[last + 1], ribs[last + 2], ribs[last + 3]);
  for (let index = last; index >= 0; index -= 4) {
    contour.push(ribs[index] - ribs[index + 2], ribs[index + 1] - ribs[index + 3]);
  }
  appendCap(contour, ribs[0], ribs[1], -ribs[2], -ribs[3]);
  return contour;
}

/**
 * Outlines the run that starts at point `firstIndex`. A new contour starts wherever the inner edge
 * would fold over, so all contours wind the same way and their nonzero fill has no holes.
 */
export function getRunContours(
  style: PenStyle,
  points: ArrayLike<number>,
  firstIndex: number,
): number[][] {
  const { thinning, nibContrast } = PENS[style.pen];
  const nominalRadius = (style.widthMm * PX_PER_MM) / 2;
  const lastIndex = Math.min(firstIndex + RUN_SEGMENT_COUNT, points.length / POINT_STRIDE - 1);
  const contours: number[][] = [];
  let ribs: number[] = [];

  const appendRib = (offset: number, directionX: number, directionY: number): void => {
    const pressureFactor = 1 + thinning * (2 * points[offset + 2] - 1);
    // The nib's edge rises to the right at 45°.
    const nibFactor = 1 - (nibContrast * (directionX - directionY) ** 2) / 2;
    const radius = nominalRadius * pressureFactor * nibFactor;
    ribs.push(points[offset], points[offset + 1], directionY * radius, -directionX * radius);
  };

  let previousX = 1;
  let previousY = 0;
  let previousLength = 0;
  for (let index = firstIndex; index < lastIndex; index++) {
    const offset = index * POINT_STRIDE;
    const dx = points[offset + POINT_STRIDE] - points[offset];
    const dy = points[offset + POINT_STRIDE + 1] - points[offset + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length === 0) continue;
    const directionX = dx / length;
    const directionY = dy / length;
    const cosine = directionX * previousX + directionY * previousY;
    const sine = Math.abs(directionX * previousY - directionY * previousX);
    const isFold = sine * nominalRadius * (1 + thinning) > Math.min(length, previousLength);

    if (ribs.length === 0) {
      appendRib(offset, directionX, directionY);
    } else if (cosine < CORNER_COSINE || isFold) {
      appendRib(offset, previousX, previousY);
      contours.push(getStripContour(ribs));
      ribs = [];
      appendRib(offset, directionX, directionY);
    } else {
      const sumLength = Math.sqrt(2 + 2 * cosine);
      appendRib(offset, (directionX + previousX) / sumLength, (directionY + previousY) / sumLength);
    }
    previousX = directionX;
    previousY = directionY;
    previousLength = length;
  }
  appendRib(lastIndex * POINT_STRIDE, previousX, previousY);
  contours.push(getStripContour(ribs));
  return contours;
}

/** Outlines every run from the one that starts at point `firstIndex`. One point gives a dot. */
export function getStrokeContours(
  style: PenStyle,
  points: ArrayLike<number>,
  firstIndex = 0,
): number[][] {
  const lastIndex = points.length / POINT_STRIDE - 1;
  const contours = getRunContours(style, points, firstIndex);
  for (let index = firstIndex + RUN_SEGMENT_COUNT; index < lastIndex; index += RUN_SEGMENT_COUNT) {
    contours.push(...getRunContours(style, points, index));
  }
  return contours;
}

export function createInkFill(style: PenStyle, contours: number[][]): FillPrimitive {
  const { color, opacity, blend } = style;
  const { grain } = PENS[style.pen];
  return { type: 'fill', contours, fillRule: 'nonzero', color, opacity, blend, grain };
}
