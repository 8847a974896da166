import type { Units } from '@/types/units';

import { formatLength } from './formatLength';
import { MM_PER_UNIT } from './scale';

export function formatMeterLength(lengthMeters: number, units: Units): string {
  return formatLength((lengthMeters * MM_PER_UNIT.m) / MM_PER_UNIT[units], units);
}
