import { getPaperName } from '@/core/document/papers';
import { getContentBounds, getPaperBounds } from '@/core/document/sheetBounds';
import { getElementBounds } from '@/core/elements/elements';
import {
  doBoundsIntersect,
  expandBounds,
  intersectBounds,
  transformBounds,
} from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import { getMapCredit } from '@/core/maps/getMapCredit';
import { getAttributionPrimitives } from '@/core/maps/mapMarkings';
import { isPdfSheet } from '@/core/pdf/pdfSheets';
import { hasTemplateTitleBlock } from '@/core/templates/applyTemplate';
import { formatRatio } from '@/core/units/formatScale';
import { getScalePresets } from '@/core/units/scalePresets';
import type { Paper, Sheet } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { Units } from '@/types/units';

import { getBorderBounds, getDrawingArea } from './frameGeometry';
import type { LayoutResult, PageOptions, PageSource, SetContext } from './PageLayout';
import { placeDrawing, type PlacedDrawing } from './placeDrawing';
import { getScaleBarPrimitives } from './scaleBarPrimitives';
import { getTitleBlockCells, getTitleBlockPrimitives } from './titleBlock';

/** The attribution's distance from the drawing area's edge, as a fraction of its shorter side. */
const ATTRIBUTION_INSET_FRACTION = 0.02;

interface ScaledDrawing extends PlacedDrawing {
  readonly printedRatio: number | null;
}

/** Ink beside a sheet's paper is not printed. */
function getPrintableBounds(sheet: Sheet): Bounds | null {
  const content = getContentBounds(sheet);
  if (!content || !sheet.paper) return content;
  const paper = getPaperBounds(sheet.paper);
  return doBoundsIntersect(content, paper) ? intersectBounds(content, paper) : null;
}

function hasPrintableInk(sheet: Sheet): boolean {
  const paper = sheet.paper && getPaperBounds(sheet.paper);
  return sheet.layers
    .filter((layer) => layer.visible)
    .flatMap((layer) => layer.elements.flat())
    .some((element) => !paper || doBoundsIntersect(getElementBounds(element, sheet), paper));
}

export function createPageSource(sheet: Sheet, sheetNumber: number): PageSource {
  const { id: sheetId, name, paper, scaleRatio, units } = sheet;
  const pdfUnderlay = isPdfSheet(sheet) ? sheet.underlay : null;
  // A PDF page fills its paper even while hidden, so that the markup never moves against it.
  const contentBounds = pdfUnderlay && paper ? getPaperBounds(paper) : getPrintableBounds(sheet);
  const isMarked = hasPrintableInk(sheet);
  return {
    sheetId,
    name,
    paper,
    scaleRatio,
    units,
    contentBounds,
    pdfUnderlay,
    mapAttribution: getMapCredit(sheet),
    hasOwnTitleBlock: hasTemplateTitleBlock(sheet),
    isMarked,
    sheetNumber,
  };
}

/** The standard ratios that print smaller than `ratio` does, nearest first. */
function getReducedRatios(ratio: number, units: Units): number[] {
  return getScalePresets(units)
    .map((preset) => preset.ratio)
    .filter((candidate) => candidate > ratio);
}

/** Null when the drawing does not fit the paper at any ratio that `options` allows. */
export function fitDrawing(source: PageSource, options: PageOptions): ScaledDrawing | null {
  if (source.scaleRatio === null) {
    const placed = placeDrawing(source, null, { ...options, hasScaleBar: false });
    return placed && { ...placed, printedRatio: null };
  }
  const requestedRatio = options.scaleRatio ?? source.scaleRatio;
  const reducedRatios = options.isReducedToFit
    ? getReducedRatios(requestedRatio, source.units)
    : [];
  for (const printedRatio of [requestedRatio, ...reducedRatios]) {
    const placed = placeDrawing(source, source.scaleRatio / printedRatio, options);
    if (placed) return { ...placed, printedRatio };
  }
  return null;
}

function formatPrintedScale(printedRatio: number | null, units: Units, paper: Paper): string {
  if (printedRatio === null) return 'Not to scale';
  return `${formatRatio(printedRatio, units)} at ${getPaperName(paper)}`;
}

function getFramePrimitives(
  { paper, frame, printedRatio }: ScaledDrawing,
  source: PageSource,
  options: PageOptions,
  context: SetContext,
): Primitive[] {
  if (frame.kind === 'none') return [];
  const border = getBorderBounds(frame, paper);
  // Without a title block, the bar takes the place of the column's lowest cell.
  const scaleBarCell =
    frame.kind === 'scaleBar'
      ? getTitleBlockCells({ ...frame, kind: 'column' }, border).sheetNumber
      : getTitleBlockCells(frame, border).scaleBar;
  const scaleBar =
    options.hasScaleBar && printedRatio !== null
      ? getScaleBarPrimitives(scaleBarCell, frame.unitPx, printedRatio, source.units)
      : [];
  if (frame.kind === 'scaleBar') return scaleBar;

  const text = {
    projectName: context.projectName,
    sheetName: source.name,
    scale: formatPrintedScale(printedRatio, source.units, paper),
    date: context.dateText,
    sheetNumber: `${source.sheetNumber} / ${context.sheetCount}`,
  };
  return [...getTitleBlockPrimitives(frame, border, text, context.measureText), ...scaleBar];
}

/** Replaces a map's own label that cannot be read, above the ink. */
function getMapCreditPrimitives(
  { paper, frame }: ScaledDrawing,
  { mapAttribution }: PageSource,
  { measureText }: SetContext,
): Primitive[] {
  if (mapAttribution === undefined) return [];
  const area = getDrawingArea(frame, paper) ?? getPaperBounds(paper);
  const insetPx =
    Math.min(area.maxX - area.minX, area.maxY - area.minY) * ATTRIBUTION_INSET_FRACTION;
  return getAttributionPrimitives(
    mapAttribution,
    expandBounds(area, -insetPx),
    'left',
    measureText,
  );
}

/** Whether `options` asks for a title block or a scale bar that the page has no room for. */
export function isFrameOmitted(
  { frame, printedRatio }: ScaledDrawing,
  options: PageOptions,
): boolean {
  const isRequested = options.hasTitleBlock || (options.hasScaleBar && printedRatio !== null);
  return isRequested && frame.kind === 'none';
}

export function isEmptyPage(source: PageSource): boolean {
  return !source.paper && !source.contentBounds;
}

export function layOutPage(
  source: PageSource,
  options: PageOptions,
  context: SetContext,
): LayoutResult {
  if (isEmptyPage(source)) return { status: 'empty', source };
  const drawing = fitDrawing(source, options);
  if (!drawing) return { status: 'overflow', source };

  const { paper, placement, printedRatio } = drawing;
  return {
    status: 'ready',
    source,
    paper,
    placement,
    printedRatio,
    sheetBounds: source.paper
      ? getPaperBounds(source.paper)
      : transformBounds(getPaperBounds(paper), invertMatrix(getPlacementMatrix(placement))),
    framePrimitives: [
      ...getFramePrimitives(drawing, source, options, context),
      ...getMapCreditPrimitives(drawing, source, context),
    ],
    isFrameOmitted: isFrameOmitted(drawing, options),
  };
}
