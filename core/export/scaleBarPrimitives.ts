import { formatRoundLength, getGraduation, type Graduation } from '@/core/units/graduation';
import { isImperial } from '@/core/units/scale';
import type { Bounds } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { Units } from '@/types/units';

import { createFills, createLabel, createOutlines } from './framePrimitives';

const SEGMENT_COUNT = 4;

/** One round length is at most this many times the one before it. */
const MAX_STEP_GROWTH = 3;

function getLargestGraduation(maxStepPx: number, ratio: number, units: Units): Graduation {
  const shorter = getGraduation(maxStepPx / MAX_STEP_GROWTH, ratio, units);
  const longer = getGraduation(shorter.stepPx + 1, ratio, units);
  return longer.stepPx <= maxStepPx ? longer : shorter;
}

/** Labels stay short: meters, or millimeters for a detail. */
function getBarUnits(units: Units, ratio: number): Units {
  if (isImperial(units)) return units;
  return ratio < 10 ? 'mm' : 'm';
}

/** A chequered bar of round length within `cell`, true to `ratio`. */
export function getScaleBarPrimitives(
  cell: Bounds,
  unitPx: number,
  ratio: number,
  units: Units,
): Primitive[] {
  const minX = cell.minX + 3 * unitPx;
  const maxSegmentPx = (cell.maxX - 8 * unitPx - minX) / SEGMENT_COUNT;
  const barUnits = getBarUnits(units, ratio);
  const { step, stepPx } = getLargestGraduation(maxSegmentPx, ratio, barUnits);
  // On a strong enlargement, even the shortest round length exceeds the cell.
  if (stepPx > maxSegmentPx) return [];
  const getX = (index: number): number => minX + index * stepPx;

  const minY = cell.minY + 8.5 * unitPx;
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    minX: getX(index),
    maxX: getX(index + 1),
    minY,
    maxY: minY + 1.8 * unitPx,
  }));
  const labels = [0, SEGMENT_COUNT / 2, SEGMENT_COUNT].map((index) =>
    createLabel({
      text: index === 0 ? '0' : formatRoundLength(index * step, barUnits),
      x: getX(index),
      y: minY - 1.3 * unitPx,
      sizePx: 2.4 * unitPx,
      align: 'center',
    }),
  );
  return [
    createFills(segments.filter((_, index) => index % 2 === 0)),
    createOutlines(segments, 0.18 * unitPx),
    ...labels,
  ];
}
