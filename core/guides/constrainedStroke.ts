'worklet';

import { formatDegrees, formatDirection, normalizeAngle, snapAngle } from '@/core/geometry/angles';
import { getAngle, getDistance, offsetPoint } from '@/core/geometry/points';
import { formatSheetLength } from '@/core/units/formatLength';
import type { SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';
import { clamp } from '@/utils/clamp';

import type { ArcConstraint, Constraint, StrokeGuide } from './Constraint';

/** In screen points. Within this distance of its start, a stroke can still change its constraint. */
const LOCK_DISTANCE = 24;
/** The pressure at which a pen has its nominal width. */
const NOMINAL_PRESSURE = 0.5;
const ARC_TOLERANCE_PX = 0.05;
const MAX_ARC_SEGMENT_COUNT = 720;

/** An exact line or arc whose end follows the pointer. Changed in place. */
export interface ConstrainedStroke {
  readonly guide: StrokeGuide;
  readonly pointerStart: SheetPoint;
  readonly zoom: number;
  constraint: Constraint;
  isLocked: boolean;
  /** The direction of a line, or the clockwise sweep of an arc. */
  angleRadians: number;
  lengthPx: number;
  /** The pointer's own sweep about an arc's center, which can exceed a half turn. */
  pointerSweepRadians: number;
}

export function startConstrainedStroke(
  guide: StrokeGuide,
  pointerStart: SheetPoint,
  zoom: number,
): ConstrainedStroke {
  const progress = { angleRadians: 0, lengthPx: 0, pointerSweepRadians: 0 };
  return {
    guide,
    pointerStart,
    zoom,
    constraint: guide.constraints[0],
    isLocked: false,
    ...progress,
  };
}

/** 1 when `constraint` runs along `directionRadians`, and 0 when it runs across. */
function getAlignment(constraint: Constraint, directionRadians: number): number {
  if (constraint.type === 'ray') return 1;
  const tangent =
    constraint.type === 'line' ? constraint.angleRadians : constraint.startRadians + Math.PI / 2;
  return Math.abs(Math.cos(tangent - directionRadians));
}

function followArc(stroke: ConstrainedStroke, arc: ArcConstraint, point: SheetPoint): void {
  const previousRadians = arc.startRadians + stroke.pointerSweepRadians;
  stroke.pointerSweepRadians += normalizeAngle(getAngle(arc.center, point) - previousRadians);
  const sweep = clamp(stroke.pointerSweepRadians, -2 * Math.PI, 2 * Math.PI);
  stroke.angleRadians = stroke.guide.isAngleSnapOn ? snapAngle(sweep) : sweep;
  stroke.lengthPx = Math.abs(stroke.angleRadians) * arc.radiusPx;
}

export function moveConstrainedStroke(stroke: ConstrainedStroke, point: SheetPoint): void {
  const { guide, pointerStart } = stroke;
  if (!stroke.isLocked) {
    const direction = getAngle(pointerStart, point);
    stroke.constraint = guide.constraints.reduce((best, candidate) =>
      getAlignment(candidate, direction) > getAlignment(best, direction) ? candidate : best,
    );
    stroke.isLocked = getDistance(pointerStart, point) * stroke.zoom >= LOCK_DISTANCE;
  }
  const { constraint } = stroke;
  if (constraint.type === 'arc') return followArc(stroke, constraint, point);

  const pointerRadians = getAngle(constraint.origin, point);
  if (constraint.type === 'line') {
    const isForward = Math.cos(pointerRadians - constraint.angleRadians) >= 0;
    stroke.angleRadians = constraint.angleRadians + (isForward ? 0 : Math.PI);
  } else {
    const zero = constraint.zeroRadians ?? 0;
    stroke.angleRadians = guide.isAngleSnapOn
      ? zero + snapAngle(pointerRadians - zero)
      : pointerRadians;
  }
  const lengthPx =
    getDistance(constraint.origin, point) * Math.cos(pointerRadians - stroke.angleRadians);
  const { lengthStepPx } = guide;
  stroke.lengthPx = lengthStepPx ? Math.round(lengthPx / lengthStepPx) * lengthStepPx : lengthPx;
}

/** `fraction` is 0 at the start of the stroke and 1 at its end. */
export function getConstrainedPoint(stroke: ConstrainedStroke, fraction: number): SheetPoint {
  const { constraint, angleRadians, lengthPx } = stroke;
  return constraint.type === 'arc'
    ? offsetPoint(
        constraint.center,
        constraint.startRadians + angleRadians * fraction,
        constraint.radiusPx,
      )
    : offsetPoint(constraint.origin, angleRadians, lengthPx * fraction);
}

function getSegmentCount({ constraint, lengthPx }: ConstrainedStroke): number {
  if (lengthPx === 0) return 0;
  if (constraint.type !== 'arc') return 1;
  const maxChordPx = Math.sqrt(8 * ARC_TOLERANCE_PX * constraint.radiusPx);
  return Math.min(Math.ceil(lengthPx / maxChordPx), MAX_ARC_SEGMENT_COUNT);
}

/** Returns stroke points of even pressure, drawn at an even speed over `durationMs`. */
export function getConstrainedValues(stroke: ConstrainedStroke, durationMs: number): number[] {
  const segmentCount = getSegmentCount(stroke);
  const values: number[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    const fraction = index / Math.max(segmentCount, 1);
    const { x, y } = getConstrainedPoint(stroke, fraction);
    values.push(x, y, NOMINAL_PRESSURE, durationMs * fraction);
  }
  return values;
}

/** Null when there is nothing true to read out. A sheet that is not to scale has angles only. */
export function formatConstrainedStroke(
  { constraint, angleRadians, lengthPx }: ConstrainedStroke,
  { scaleRatio, units }: SheetScale,
): string | null {
  if (lengthPx === 0 || (constraint.type === 'line' && constraint.isForeshortened)) return null;
  if (constraint.type === 'arc') {
    const sweep = formatDegrees(Math.abs(angleRadians));
    if (scaleRatio === null) return sweep;
    const radius = formatSheetLength(constraint.radiusPx, scaleRatio, units);
    return `${formatSheetLength(lengthPx, scaleRatio, units)} · ${sweep} · R ${radius}`;
  }
  const { zeroRadians } = constraint;
  // A line along a radius reads the same whether it is drawn inwards or outwards.
  const radialRadians = constraint.type === 'line' ? constraint.angleRadians : angleRadians;
  const direction =
    zeroRadians === undefined
      ? formatDirection(angleRadians, 180)
      : formatDirection(radialRadians - zeroRadians, 360);
  return scaleRatio === null
    ? direction
    : `${formatSheetLength(lengthPx, scaleRatio, units)} · ${direction}`;
}
