'worklet';

import { PX_PER_MM } from '@/constants/sheet';
import type { Units } from '@/types/units';

export const MM_PER_UNIT: Readonly<Record<Units, number>> = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
};

export function isImperial(units: Units): boolean {
  return units === 'in' || units === 'ft';
}

export function getPxPerUnit(scaleRatio: number, units: Units): number {
  return (PX_PER_MM * MM_PER_UNIT[units]) / scaleRatio;
}
