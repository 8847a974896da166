'worklet';

import type { Units } from '@/types/units';

import { formatLength } from './formatLength';
import { getPxPerUnit, isImperial, MM_PER_UNIT } from './scale';

/** Pairs of a step in inches below one foot, and the number of parts that it divides into. */
const INCH_STEPS = [
  [0.25, 4],
  [0.5, 4],
  [1, 4],
  [3, 3],
  [6, 6],
  [12, 4],
];

/** A round real length, for a grid, a scale bar or a ruler. */
export interface Graduation {
  /** In the sheet's units. */
  readonly step: number;
  readonly stepPx: number;
  readonly subdivisionCount: number;
}

/** Returns the smallest 1, 2 or 5 times a power of ten from `minimum` on, and its subdivisions. */
function getDecimalStep(minimum: number): number[] {
  const power = 10 ** Math.floor(Math.log10(minimum));
  const factor = [1, 2, 5].find((candidate) => candidate * power >= minimum) ?? 10;
  return [factor * power, factor === 2 ? 4 : 5];
}

/** Returns the smallest round real length that spans at least `minStepPx` sheet pixels. */
export function getGraduation(minStepPx: number, scaleRatio: number, units: Units): Graduation {
  const pxPerUnit = getPxPerUnit(scaleRatio, units);
  const baseUnits = isImperial(units) ? 'ft' : units;
  const minimum = minStepPx / getPxPerUnit(scaleRatio, baseUnits);
  const inchStep = isImperial(units) && INCH_STEPS.find(([inches]) => inches / 12 >= minimum);
  // A label has two decimals.
  const [baseStep, subdivisionCount] = inchStep
    ? [inchStep[0] / 12, inchStep[1]]
    : getDecimalStep(Math.max(minimum, 0.01));
  const step = (baseStep * MM_PER_UNIT[baseUnits]) / MM_PER_UNIT[units];
  return { step, stepPx: step * pxPerUnit, subdivisionCount };
}

/** Like formatLength, without the zeros of a round length: `2 m` and `10'`. */
export function formatRoundLength(value: number, units: Units): string {
  return formatLength(value, units).replace('.00 m', ' m').replace(`'-0"`, "'");
}

/** The major lines of the grid, whose minor lines are at least 12 screen points apart. */
export function getGridGraduation(zoom: number, scaleRatio: number, units: Units): Graduation {
  return getGraduation(72 / zoom, scaleRatio, units);
}
