import type { Point } from '@/types/geometry';

import { expandBounds, getPointBounds } from './bounds';
import { getCapsuleInterval } from './capsule';
import { getSegmentsWithin } from './segments';

/**
 * Returns the pieces of a polyline farther than `radius` from the segment `start`–`end`, or null
 * when nothing is cut. `values` holds `stride` values per point, x and y first; all of them are
 * interpolated at a cut.
 */
export function cutPolyline(
  values: ArrayLike<number>,
  stride: number,
  start: Point,
  end: Point,
  radius: number,
): number[][] | null {
  const lastOffset = values.length - stride;
  const reach = expandBounds(getPointBounds([start, end]), radius);
  if (lastOffset > 0 && getSegmentsWithin(values, stride, reach).length === 0) return null;

  const pieces: number[][] = [];
  let piece: number[] = [];
  let isCut = false;

  const appendPoint = (offset: number, fraction: number): void => {
    for (let index = offset; index < offset + stride; index++) {
      const value = values[index];
      piece.push(fraction === 0 ? value : value + (values[index + stride] - value) * fraction);
    }
  };

  for (let offset = 0; offset < Math.max(lastOffset, 1); offset += stride) {
    const nextOffset = Math.min(offset + stride, lastOffset);
    const from = { x: values[offset], y: values[offset + 1] };
    const to = { x: values[nextOffset], y: values[nextOffset + 1] };
    const interval = getCapsuleInterval(from, to, start, end, radius);
    if (!interval || interval[0] > 0) appendPoint(offset, 0);
    if (!interval) continue;
    isCut = true;
    if (interval[0] > 0) appendPoint(offset, interval[0]);
    pieces.push(piece);
    piece = [];
    if (interval[1] < 1) appendPoint(offset, interval[1]);
  }
  if (!isCut) return null;
  appendPoint(lastOffset, 0);
  return [...pieces, piece].filter((candidate) => candidate.length > stride);
}
