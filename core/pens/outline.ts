'worklet';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import type { PenStyle } from '@/types/elements';

import { PENS } from './pens';

/**
 * A stroke is outlined in independent runs of this many segments, so that a live stroke outlines
 * only its last run again and still equals the committed stroke.
 */
export const RUN_SEGMENT_COUNT = 32;

/** A rib is x, y, dx, dy, where (dx, dy) leads from the center to the left edge. */
export const RIB_STRIDE = 4;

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

/** Outlines a strip of ribs at `factor` times its width, with round caps. */
export function getStripContour(ribs: readonly number[], factor: number): number[] {
  const contour: number[] = [];
  const last = ribs.length - RIB_STRIDE;
  for (let index = 0; index <= last; index += RIB_STRIDE) {
    contour.push(
      ribs[index] + factor * ribs[index + 2],
      ribs[index + 1] + factor * ribs[index + 3],
    );
  }
  appendCap(contour, ribs[last], ribs[last + 1], factor * ribs[last + 2], factor * ribs[last + 3]);
  for (let index = last; index >= 0; index -= RIB_STRIDE) {
    contour.push(
      ribs[index] - factor * ribs[index + 2],
      ribs[index + 1] - factor * ribs[index + 3],
    );
  }
  appendCap(contour, ribs[0], ribs[1], -factor * ribs[2], -factor * ribs[3]);
  return contour;
}

/**
 * Returns the strips of ribs of the run that starts at point `firstIndex`. A new strip starts
 * wherever the inner edge would fold over, so all contours wind the same way and their nonzero fill
 * has no holes. One point gives a dot.
 */
export function getRunStrips(
  style: PenStyle,
  points: ArrayLike<number>,
  firstIndex: number,
): number[][] {
  const { thinning, nibContrast } = PENS[style.pen];
  const nominalRadius = (style.widthMm * PX_PER_MM) / 2;
  const lastIndex = Math.min(firstIndex + RUN_SEGMENT_COUNT, points.length / POINT_STRIDE - 1);
  const strips: number[][] = [];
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
      strips.push(ribs);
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
  strips.push(ribs);
  return strips;
}
