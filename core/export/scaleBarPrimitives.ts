import { formatLength } from '@/core/units/formatLength';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import type { Bounds } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { Units } from '@/types/units';

import { createFills, createLabel, createOutlines } from './framePrimitives';

const SEGMENT_COUNT = 4;

/** The largest of 1, 2 and 5 times a power of ten that is at most `limit`. */
function getRoundLength(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((factor) => factor * power <= limit) ?? 1);
}

/** Meters or feet, unless a segment would be too short to read well in them. */
function getBarUnits(units: Units, ratio: number, maxSegmentPx: number): Units {
  if (isImperial(units)) return maxSegmentPx >= getPxPerUnit(ratio, 'ft') ? 'ft' : 'in';
  return maxSegmentPx >= getPxPerUnit(ratio, 'm') / 2 ? 'm' : 'mm';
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
  const barUnits = getBarUnits(units, ratio, maxSegmentPx);
  const pxPerUnit = getPxPerUnit(ratio, barUnits);
  const segmentLength = getRoundLength(maxSegmentPx / pxPerUnit);
  const getX = (index: number): number => minX + index * segmentLength * pxPerUnit;

  const minY = cell.minY + 8.5 * unitPx;
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    minX: getX(index),
    maxX: getX(index + 1),
    minY,
    maxY: minY + 1.8 * unitPx,
  }));
  const labels = [0, SEGMENT_COUNT / 2, SEGMENT_COUNT].map((index) =>
    createLabel({
      text: index === 0 ? '0' : formatLength(index * segmentLength, barUnits).replace('.00 ', ' '),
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
