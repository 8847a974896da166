'worklet';

import type { Units } from '@/types/units';

import { formatRoundLength, getGraduation } from './graduation';

export interface RulerTick {
  readonly alongPx: number;
  /** Null between the major ticks. */
  readonly label: string | null;
}

/** The ticks from 0 to `lengthPx`, with labels at least `minStepPx` sheet pixels apart. */
export function getRulerTicks(
  lengthPx: number,
  minStepPx: number,
  scaleRatio: number,
  units: Units,
): RulerTick[] {
  const { step, stepPx, subdivisionCount } = getGraduation(minStepPx, scaleRatio, units);
  const ticks: RulerTick[] = [{ alongPx: 0, label: '0' }];
  for (let index = 1; (index * stepPx) / subdivisionCount <= lengthPx + 1e-6; index++) {
    const position = index / subdivisionCount;
    const label = Number.isInteger(position)
      ? formatRoundLength(position * step, units).replace(/ [a-z]+$/, '')
      : null;
    ticks.push({ alongPx: position * stepPx, label });
  }
  return ticks;
}
