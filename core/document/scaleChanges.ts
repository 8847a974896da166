import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { getElementPrimitives, rescaleElement } from '@/core/elements/elements';
import { getCoordinateBounds, getLongSide, uniteBounds } from '@/core/geometry/bounds';
import { transformPoint } from '@/core/geometry/matrix';
import { transformPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { getPxPerUnit } from '@/core/units/scale';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Bounds, Matrix } from '@/types/geometry';
import type { Units } from '@/types/units';
import { runInSlices } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import { createElementEdit, createSheetUpdate, type Operation } from './operations';
import { getPaperBounds } from './sheetBounds';

const MAX_INK_REACH_PX = 100_000 * PX_PER_MM;
const MIN_INK_SIDE_PX = 5 * PX_PER_MM;
/** Shrinking by this factor and enlarging again moves a stroke point by under 0.1 mm. */
const MIN_SAFE_FACTOR = 1 / 25;

/**
 * What choosing a ratio does. "resize" keeps real lengths, "reinterpret" keeps the ink where it is,
 * and "calibrate" means that the underlay's physical size is unknown, so a ratio says nothing.
 */
export function getRatioEffect(sheet: Sheet): 'resize' | 'reinterpret' | 'calibrate' {
  if (sheet.underlay?.type === 'pdfPage') return 'reinterpret';
  if (sheet.scaleRatio !== null) return 'resize';
  return sheet.underlay ? 'calibrate' : 'reinterpret';
}

/** The ratio at which `lengthPx` sheet pixels are `realLength` in `units`. */
export function getCalibratedRatio(lengthPx: number, realLength: number, units: Units): number {
  return (getPxPerUnit(1, units) * realLength) / lengthPx;
}

/** Whether the sheet holds a label or a real size that another ratio would change. */
export function hasMeasurements(sheet: Sheet): boolean {
  const { scaleRatio, units } = sheet;
  if (scaleRatio === null) return false;
  const otherScale = { scaleRatio: scaleRatio * 2, units };
  return sheet.layers
    .flatMap((layer) => layer.elements.flat())
    .filter((element) => element.kind !== 'stroke')
    .some(
      (element) =>
        JSON.stringify(getElementPrimitives(element, sheet)) !==
        JSON.stringify(getElementPrimitives(element, otherScale)),
    );
}

/** Changes what the paper means. Nothing moves, and every label is derived again. */
export function reinterpretScale(
  sheet: Sheet,
  scaleRatio: number,
  units = sheet.units,
): Operation[] {
  const isUnchanged = scaleRatio === sheet.scaleRatio && units === sheet.units;
  return isUnchanged ? [] : [createSheetUpdate(sheet, { scaleRatio, units })];
}

/** Scales about the center of the paper, so that a drawing stays on it. */
function getPaperScalingMatrix({ paper }: Sheet, factor: number): Matrix {
  const { maxX, maxY } = paper ? getPaperBounds(paper) : { maxX: 0, maxY: 0 };
  return [factor, 0, 0, factor, (maxX / 2) * (1 - factor), (maxY / 2) * (1 - factor)];
}

function* getStrokeBounds(sheet: Sheet): Generator<void, Bounds | null> {
  let bounds: Bounds | null = null;
  for (const element of sheet.layers.flatMap((layer) => layer.elements.flat())) {
    if (element.kind !== 'stroke') continue;
    bounds = uniteBounds(bounds, getCoordinateBounds(element.points, POINT_STRIDE));
    yield;
  }
  return bounds;
}

/** Stroke points are 32-bit floats on a fixed grid, so an extreme resize would destroy them. */
function assertStrokesSurvive(bounds: Bounds | null, factor: number): void {
  if (!bounds) return;
  const reachPx = Math.max(...Object.values(bounds).map(Math.abs));
  if (factor > 1 && reachPx * factor > MAX_INK_REACH_PX) {
    throw new UserFacingError('At that scale your drawing would need over 100 m of paper.');
  }
  const sidePx = getLongSide(bounds);
  if (factor < MIN_SAFE_FACTOR && sidePx * factor < MIN_INK_SIDE_PX) {
    throw new UserFacingError('At that scale your drawing would be under 5 mm across.');
  }
}

function* createResizeEdits(sheet: Sheet, matrix: Matrix): Generator<void, Operation[]> {
  const edits: Operation[] = [];
  for (const layer of sheet.layers) {
    const elements = layer.elements.flat();
    const resized: SheetElement[] = [];
    for (const element of elements) {
      resized.push(rescaleElement(element, matrix));
      yield;
    }
    edits.push(createElementEdit(layer.id, elements, resized));
  }
  return edits;
}

/**
 * Resizes the underlay, the guide and all ink, hidden and locked layers included, to keep real
 * lengths. Rejects with a UserFacingError for a ratio at which freehand ink would lose its shape.
 */
export async function resizeToRatio(
  sheet: Sheet,
  scaleRatio: number,
  signal?: AbortSignal,
): Promise<Operation[]> {
  if (sheet.scaleRatio === null) throw new RangeError(`Sheet ${sheet.id} has a null scaleRatio`);
  if (scaleRatio === sheet.scaleRatio) return [];
  const factor = sheet.scaleRatio / scaleRatio;
  assertStrokesSurvive(await runInSlices(getStrokeBounds(sheet), signal), factor);
  const matrix = getPaperScalingMatrix(sheet, factor);
  const underlay = sheet.underlay && {
    ...sheet.underlay,
    placement: {
      ...sheet.underlay.placement,
      ...transformPoint(sheet.underlay.placement, matrix),
      scale: sheet.underlay.placement.scale * factor,
    },
  };
  const perspective = sheet.perspective && transformPerspectiveGuide(sheet.perspective, matrix);
  const edits = await runInSlices(createResizeEdits(sheet, matrix), signal);
  return [createSheetUpdate(sheet, { scaleRatio, underlay, perspective }), ...edits];
}
