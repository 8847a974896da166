import type { Units } from '@/types/units';

import { countSteps } from './formatLength';
import { getPxPerUnit, isImperial } from './scale';

/** Formats the real area that `areaPx` square sheet pixels stand for, in m² or ft². */
export function formatArea(areaPx: number, scaleRatio: number, units: Units): string {
  const areaUnits = isImperial(units) ? 'ft' : 'm';
  const area = areaPx / getPxPerUnit(scaleRatio, areaUnits) ** 2;
  return `${(countSteps(area, 100) / 100).toFixed(2)} ${areaUnits}²`;
}
