import { POINT_STRIDE } from '@/constants/sheet';
import { getElementBounds } from '@/core/elements/elements';
import { RUN_SEGMENT_COUNT } from '@/core/pens/outline';
import type { Stroke } from '@/types/elements';
import type { Bounds } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

const TIME_OFFSET = 3;

export function getStrokeDurationMs({ points }: Stroke): number {
  return points[points.length - POINT_STRIDE + TIME_OFFSET] - points[TIME_OFFSET];
}

/** The stroke as it was `elapsedMs` after its first point, with an interpolated last point. */
export function getPartialStroke(stroke: Stroke, elapsedMs: number): Stroke {
  const { points } = stroke;
  const timeMs = points[TIME_OFFSET] + elapsedMs;
  let next = POINT_STRIDE;
  while (next < points.length && points[next + TIME_OFFSET] <= timeMs) next += POINT_STRIDE;
  if (next === points.length) return stroke;

  const previous = next - POINT_STRIDE;
  const previousTimeMs = points[previous + TIME_OFFSET];
  const fraction = (timeMs - previousTimeMs) / (points[next + TIME_OFFSET] - previousTimeMs);
  if (fraction === 0) return { ...stroke, points: points.slice(0, next) };
  const partial = points.slice(0, next + POINT_STRIDE);
  for (let offset = 0; offset < POINT_STRIDE; offset++) {
    const from = points[previous + offset];
    partial[next + offset] = from + (points[next + offset] - from) * fraction;
  }
  return { ...stroke, points: partial };
}

/** Where `longer` differs from `shorter`, an earlier state of it: from the last run's outline on. */
export function getGrowthBounds(shorter: Stroke, longer: Stroke, scale: SheetScale): Bounds {
  const firstIndex = Math.max(0, shorter.points.length / POINT_STRIDE - RUN_SEGMENT_COUNT - 2);
  const points = longer.points.subarray(firstIndex * POINT_STRIDE);
  return getElementBounds({ ...longer, points }, scale);
}
