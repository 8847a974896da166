'worklet';

import { snapAngle } from '@/core/geometry/angles';
import { getAngle, getDistance, interpolatePoint, offsetPoint } from '@/core/geometry/points';
import { getSheetPoint } from '@/core/viewport/viewport';
import type { Bounds, SheetPoint, Viewport } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import type { Instrument, InstrumentKind, InstrumentPose } from './Instrument';
import { RULER_OVERHANG } from './instrumentShape';

/** Lays the instrument level on the screen, in the middle of the screen's `area`. */
export function getInitialPose(
  kind: InstrumentKind,
  area: Bounds,
  viewport: Viewport,
): InstrumentPose {
  const width = area.maxX - area.minX;
  const side = Math.min(width, area.maxY - area.minY);
  const size = {
    superRuler: Math.min(width - 2 * RULER_OVERHANG, 600),
    triangle: clamp(side - 40, 280, 380),
    protractor: clamp(side / 2 - 24, 130, 190),
  }[kind];
  const origin = getSheetPoint(viewport, {
    x: (area.minX + area.maxX) / 2 - (kind === 'protractor' ? 0 : size / 2),
    y: (area.minY + area.maxY) / 2 + (kind === 'triangle' ? size / 3 : 0),
  });
  return { x: origin.x, y: origin.y, angleRadians: 0 - viewport.angleRadians, size };
}

/** Turns the instrument about `fromPivot` by about `twistRadians`, and moves that point to `toPivot`. */
function transformPose(
  instrument: Instrument,
  fromPivot: SheetPoint,
  toPivot: SheetPoint,
  twistRadians: number | null,
): InstrumentPose {
  const freeRadians = instrument.angleRadians + (twistRadians ?? 0);
  const angleRadians =
    instrument.isSnapOn && twistRadians !== null ? snapAngle(freeRadians) : freeRadians;
  const originRadians = getAngle(fromPivot, instrument) + angleRadians - instrument.angleRadians;
  const { x, y } = offsetPoint(toPivot, originRadians, getDistance(fromPivot, instrument));
  return { x, y, angleRadians, size: instrument.size };
}

/** One finger slides the instrument and two also turn it. `instrument` is as it was at `from`. */
export function dragInstrument(
  instrument: Instrument,
  from: readonly SheetPoint[],
  to: readonly SheetPoint[],
): InstrumentPose {
  if (from.length === 1) return transformPose(instrument, from[0], to[0], null);
  return transformPose(
    instrument,
    interpolatePoint(from[0], from[1], 0.5),
    interpolatePoint(to[0], to[1], 0.5),
    getAngle(to[0], to[1]) - getAngle(from[0], from[1]),
  );
}

/** The turn handle swings the instrument about its origin. */
export function turnInstrument(
  instrument: Instrument,
  from: SheetPoint,
  to: SheetPoint,
): InstrumentPose {
  const twistRadians = getAngle(instrument, to) - getAngle(instrument, from);
  return transformPose(instrument, instrument, instrument, twistRadians);
}
