import { getAngle, getDistance } from '@/core/geometry/points';
import { addVector, getDirection, getDotProduct, getVector } from '@/core/geometry/vectors';
import type { ToolContext } from '@/core/tools/Tool';
import { getGridGraduation } from '@/core/units/graduation';
import type { SheetPoint } from '@/types/geometry';

import { findInkSnap } from './findInkSnap';
import type { Snap } from './Snap';

export interface SnapOptions {
  /** A measurement reads the underlay, which the grid knows nothing about. */
  readonly isMeasuring?: boolean;
  /** False for a diagonal or a radius, whose angle means nothing. */
  readonly hasAngleSnap?: boolean;
}

/** Distances are in screen points. `maxSlope` limits `angleDistance` on a short line. */
const FREE_TOLERANCES = { radius: 12, stepDegrees: 15, angleDistance: 7, maxSlope: 0.06 };

/** Over an underlay the finger aims at the plan. Aligning by 1° changes a length by 0.02%. */
const TRACING_TOLERANCES = { radius: 6, stepDegrees: 90, angleDistance: 2, maxSlope: 0.02 };

function findAngleSnap(
  point: SheetPoint,
  anchor: SheetPoint,
  zoom: number,
  { stepDegrees, angleDistance, maxSlope }: typeof FREE_TOLERANCES,
): Snap | null {
  const stepCount = Math.round((getAngle(anchor, point) * 180) / Math.PI / stepDegrees);
  const angleDegrees = stepCount * stepDegrees;
  const direction = getDirection((angleDegrees * Math.PI) / 180);
  const lengthPx = getDotProduct(getVector(anchor, point), direction);
  const snapped = addVector(anchor, direction, lengthPx);
  const isNear = getDistance(point, snapped) < Math.min(angleDistance / zoom, lengthPx * maxSlope);
  return isNear ? { kind: 'angle', point: snapped, anchor, angleDegrees } : null;
}

/** The nearest crossing of the grid's minor lines. */
function findGridSnap(point: SheetPoint, { editor, zoom }: ToolContext): Snap | null {
  const { scaleRatio, units } = editor.sheet;
  if (scaleRatio === null) return null;
  const { stepPx, subdivisionCount } = getGridGraduation(zoom, scaleRatio, units);
  const roundToGrid = (value: number): number =>
    (Math.round((value * subdivisionCount) / stepPx) * stepPx) / subdivisionCount;
  return { kind: 'grid', point: { x: roundToGrid(point.x), y: roundToGrid(point.y) } };
}

/**
 * Returns what `point` snaps to, or null. Ink comes first, then the visible grid, then a round
 * angle from `anchor`, which is the fixed end of the line being drawn.
 */
export function findSnap(
  point: SheetPoint,
  context: ToolContext,
  anchor?: SheetPoint,
  { isMeasuring = false, hasAngleSnap = true }: SnapOptions = {},
): Snap | null {
  const { editor, zoom, snapping } = context;
  if (!snapping) return null;
  const isTracing = editor.sheet.underlay?.visible ?? false;
  const tolerances = isTracing ? TRACING_TOLERANCES : FREE_TOLERANCES;
  const inkSnap = findInkSnap(editor, point, tolerances.radius / zoom, anchor);
  if (inkSnap) return inkSnap;

  const hasGrid = snapping.isGridVisible && !(isTracing && isMeasuring);
  const gridSnap = hasGrid ? findGridSnap(point, context) : null;
  if (!anchor || !hasAngleSnap) return gridSnap;
  const angleSnap = findAngleSnap(point, anchor, zoom, tolerances);
  // From a point between grid lines, no grid point is level or plumb.
  const anchorSnap = hasGrid ? findGridSnap(anchor, context) : null;
  const isAnchorOnGrid = anchorSnap !== null && getDistance(anchorSnap.point, anchor) < 1e-6;
  return isAnchorOnGrid ? gridSnap : (angleSnap ?? gridSnap);
}
