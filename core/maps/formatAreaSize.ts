import { isImperial, MM_PER_UNIT } from '@/core/units/scale';
import type { Size } from '@/types/geometry';
import type { Units } from '@/types/units';

const METERS_PER_FOOT = MM_PER_UNIT.ft / MM_PER_UNIT.m;

const METRIC_UNITS = [
  { label: 'm', meters: 1, decimalCount: 0 },
  { label: 'km', meters: 1000, decimalCount: 1 },
];
const IMPERIAL_UNITS = [
  { label: 'ft', meters: METERS_PER_FOOT, decimalCount: 0 },
  { label: 'mi', meters: 5280 * METERS_PER_FOOT, decimalCount: 1 },
];

/** Returns "240 × 170 m" or "2.4 × 1.7 km". */
export function formatAreaSize({ width, height }: Size, units: Units): string {
  const [smallUnit, largeUnit] = isImperial(units) ? IMPERIAL_UNITS : METRIC_UNITS;
  const unit = Math.min(width, height) < largeUnit.meters ? smallUnit : largeUnit;
  const sides = [width, height].map((side) => (side / unit.meters).toFixed(unit.decimalCount));
  return `${sides.join(' × ')} ${unit.label}`;
}
