import { formatLength } from '@/core/units/formatLength';
import { isImperial, MM_PER_UNIT } from '@/core/units/scale';
import type { Units } from '@/types/units';

/** Formats an estimate in the system of `units`: to 5 cm, or to the inch. */
export function formatEstimate(meters: number, units: Units): string {
  if (isImperial(units)) return formatLength(Math.round((meters * 1000) / MM_PER_UNIT.in), 'in');
  return formatLength(Math.round(meters * 20) / 20, 'm');
}
