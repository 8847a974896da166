import { formatArea } from '@/core/units/formatArea';
import { formatLength, formatSheetLength } from '@/core/units/formatLength';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import type { Units } from '@/types/units';

import type { RoomOutline } from './outline';

export interface RoomStatus {
  readonly text: string;
  readonly tone: 'textMuted' | 'warning' | 'measurement';
}

/** A metric error is in whole millimeters, since two decimals of a meter would hide a small one. */
export function formatGap(gapPx: number, scaleRatio: number, units: Units): string {
  if (isImperial(units)) return formatSheetLength(gapPx, scaleRatio, units);
  return formatLength(Math.round(gapPx / getPxPerUnit(scaleRatio, 'mm')), 'mm');
}

export function getRoomStatus(outline: RoomOutline, scaleRatio: number, units: Units): RoomStatus {
  const { state, corners, gapPx, areaPx } = outline;
  if (state === 'returned') {
    return { text: `Closing error ${formatGap(gapPx, scaleRatio, units)}`, tone: 'warning' };
  }
  if (state === 'open') {
    const gap = formatSheetLength(gapPx, scaleRatio, units);
    return { text: corners.length < 2 ? 'No walls yet' : `${gap} from start`, tone: 'textMuted' };
  }
  if (areaPx === null) return { text: 'Walls cross: no area', tone: 'warning' };
  return { text: `Area ${formatArea(areaPx, scaleRatio, units)}`, tone: 'measurement' };
}
