import { PX_PER_MM } from '@/constants/sheet';
import { getPaperBounds } from '@/core/document/sheetBounds';
import { expandBounds } from '@/core/geometry/bounds';
import type { Paper } from '@/types/document';
import type { Bounds, Placement, Size } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import {
  createFrame,
  getDrawingArea,
  getEnclosingPaper,
  type Frame,
  type FrameKind,
} from './frameGeometry';
import type { PageOptions, PageSource } from './PageLayout';

export interface PlacedDrawing {
  readonly paper: Paper;
  readonly frame: Frame;
  readonly placement: Placement;
}

/** Added to each side of an unbounded sheet's content, as a fraction of its width and height. */
const MARGIN_FRACTION = 0.05;

/** PDF readers show no page longer than 200 inches. */
const MAX_PAGE_SIDE_MM = 5080;

/** Most printers cannot print this close to the edge. */
const PRINTER_MARGIN_PX = 5 * PX_PER_MM;

/** The ISO sizes are rounded to millimeters: half of A1 is 420.5 mm, and must fit A3. */
const FIT_TOLERANCE_PX = 0.6 * PX_PER_MM;

function getSize({ minX, minY, maxX, maxY }: Bounds, scale = 1): Size {
  return { width: (maxX - minX) * scale, height: (maxY - minY) * scale };
}

function getPaddedSize(content: Bounds, scale: number): Size {
  return getSize(content, scale * (1 + 2 * MARGIN_FRACTION));
}

/** In order of preference. */
function getFrameKinds(options: PageOptions, { width, height }: Size): FrameKind[] {
  if (options.hasTitleBlock) return width >= height ? ['column', 'strip'] : ['strip', 'column'];
  return [options.hasScaleBar ? 'scaleBar' : 'none'];
}

function centerContent(content: Bounds, area: Bounds, scale: number): Placement {
  return {
    x: (area.minX + area.maxX - (content.minX + content.maxX) * scale) / 2,
    y: (area.minY + area.maxY - (content.minY + content.maxY) * scale) / 2,
    scale,
    angleRadians: 0,
  };
}

function isFitting(content: Bounds, area: Bounds, scale: number): boolean {
  const [needed, available] = [getSize(content, scale), getSize(area)];
  const excessPx = Math.max(needed.width - available.width, needed.height - available.height);
  return excessPx <= FIT_TOLERANCE_PX;
}

function getFrameChoices(paper: Paper, options: PageOptions): { frame: Frame; area: Bounds }[] {
  const size = getSize(getPaperBounds(paper));
  return getFrameKinds(options, size).flatMap((kind) => {
    const frame = createFrame(kind, size);
    const area = getDrawingArea(frame, paper);
    return area ? [{ frame, area }] : [];
  });
}

/** The drawing keeps its size, and moves only as far as it must to clear the frame. */
function placeOnOwnPaper(
  paper: Paper,
  content: Bounds | null,
  options: PageOptions,
): PlacedDrawing {
  const identity = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  const candidates = getFrameChoices(paper, options).flatMap(({ frame, area }) => {
    if (!content) return [{ paper, frame, placement: identity }];
    if (!isFitting(content, area, 1)) return [];
    const x = clamp(0, area.minX - content.minX, area.maxX - content.maxX);
    const y = clamp(0, area.minY - content.minY, area.maxY - content.maxY);
    return [{ paper, frame, placement: { ...identity, x, y } }];
  });
  const unmoved = candidates.find(({ placement }) => placement.x === 0 && placement.y === 0);
  const noFrame = createFrame('none', getSize(getPaperBounds(paper)));
  return unmoved ?? candidates.at(0) ?? { paper, frame: noFrame, placement: identity };
}

/** The page is the content plus its margin, and grows by the frame. */
function placeOnCroppedPaper(
  content: Bounds,
  scale: number | null,
  options: PageOptions,
): PlacedDrawing | null {
  const fullSize = getPaddedSize(content, 1);
  const maxUnscaledSidePx = (MAX_PAGE_SIDE_MM * PX_PER_MM) / 2;
  const usedScale =
    scale ?? Math.min(1, maxUnscaledSidePx / Math.max(fullSize.width, fullSize.height));
  const size = getPaddedSize(content, usedScale);
  const frame = createFrame(getFrameKinds(options, size)[0], size);
  const paper = getEnclosingPaper(frame, size);
  const area = getDrawingArea(frame, paper);
  if (!area || Math.max(paper.widthMm, paper.heightMm) > MAX_PAGE_SIDE_MM) return null;
  return { paper, frame, placement: centerContent(content, area, usedScale) };
}

function placeOnOtherPaper(
  paper: Paper,
  content: Bounds,
  scale: number | null,
  options: PageOptions,
  marginPx: number,
): PlacedDrawing | null {
  for (const { frame, area } of getFrameChoices(paper, options)) {
    const [padded, available] = [getPaddedSize(content, 1), getSize(area)];
    const usedScale =
      scale ?? Math.min(available.width / padded.width, available.height / padded.height);
    if (scale === null || isFitting(content, expandBounds(area, -marginPx), scale)) {
      return { paper, frame, placement: centerContent(content, area, usedScale) };
    }
  }
  return null;
}

/**
 * `scale` is page pixels per sheet pixel, or null for a sheet that is not to scale, which is
 * fitted. Returns null when the drawing does not fit.
 */
export function placeDrawing(
  { paper: ownPaper, contentBounds }: PageSource,
  scale: number | null,
  options: PageOptions,
): PlacedDrawing | null {
  const paper = options.paper ?? ownPaper;
  if (!paper) return contentBounds && placeOnCroppedPaper(contentBounds, scale, options);

  const isOwnPaper = paper.widthMm === ownPaper?.widthMm && paper.heightMm === ownPaper.heightMm;
  if (!contentBounds || (isOwnPaper && (scale ?? 1) === 1)) {
    return placeOnOwnPaper(paper, contentBounds, options);
  }
  // A title block has a border, and a sheet with paper has margins of its own.
  const marginPx = options.hasTitleBlock || ownPaper ? 0 : PRINTER_MARGIN_PX;
  return placeOnOtherPaper(paper, contentBounds, scale, options, marginPx);
}
