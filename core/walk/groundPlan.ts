import { getContentBounds } from '@/core/document/sheetBounds';
import { expandBounds } from '@/core/geometry/bounds';
import { getPxPerUnit } from '@/core/units/scale';
import type { Sheet } from '@/types/document';
import type { Bounds, Matrix } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

const MARGIN_METERS = 0.5;
/** The user starts as far from the plan as it is wide, within these limits, to see most of it. */
const MIN_START_METERS = 2;
const MAX_START_METERS = 8;

/** The sheet laid on the ground at real size, with its top edge away from the user. */
export interface GroundPlan {
  /** In sheet pixels. */
  readonly bounds: Bounds;
  /** Maps sheet pixels to meters on the ground. */
  readonly sheetToGround: Matrix;
}

/** Returns null for a sheet without a scale or without visible content. */
export function getGroundPlan(sheet: Sheet): GroundPlan | null {
  const contentBounds = getContentBounds(sheet);
  if (sheet.scaleRatio === null || !contentBounds) return null;
  const metersPerPx = 1 / getPxPerUnit(sheet.scaleRatio, 'm');
  const bounds = expandBounds(contentBounds, MARGIN_METERS / metersPerPx);
  const x = (-metersPerPx * (bounds.minX + bounds.maxX)) / 2;
  const widthMeters = metersPerPx * (bounds.maxX - bounds.minX);
  const y = metersPerPx * bounds.maxY + clamp(widthMeters, MIN_START_METERS, MAX_START_METERS);
  return { bounds, sheetToGround: [metersPerPx, 0, 0, -metersPerPx, x, y] };
}
