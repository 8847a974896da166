import { PX_PER_MM } from '@/constants/sheet';
import { getPaperBounds } from '@/core/document/sheetBounds';
import { expandBounds } from '@/core/geometry/bounds';
import type { Paper } from '@/types/document';
import type { Bounds, Size } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

/** A title block at the right, a title block at the bottom, a scale bar alone, or nothing. */
export type FrameKind = 'column' | 'strip' | 'scaleBar' | 'none';

export interface Frame {
  readonly kind: FrameKind;
  /** Page pixels per frame unit. The unit is 1 mm on A3, and grows with the paper. */
  readonly unitPx: number;
}

// Lengths in frame units.
const BORDER_MARGIN = 8;
export const CELL_HEIGHT = 15;
export const COLUMN_WIDTH = 72;
const DRAWING_GAP = 2;
const INSET = BORDER_MARGIN + DRAWING_GAP;

const INSETS: Readonly<Record<FrameKind, { edge: number; right: number; bottom: number }>> = {
  column: { edge: INSET, right: INSET + COLUMN_WIDTH, bottom: INSET },
  strip: { edge: INSET, right: INSET, bottom: INSET + 2 * CELL_HEIGHT },
  scaleBar: { edge: 0, right: 0, bottom: BORDER_MARGIN + CELL_HEIGHT },
  none: { edge: 0, right: 0, bottom: 0 },
};

const MIN_PAGE_SIZES: Readonly<Record<FrameKind, Size>> = {
  column: { width: 180, height: 2 * BORDER_MARGIN + 7 * CELL_HEIGHT },
  strip: { width: 200, height: 100 },
  scaleBar: { width: 2 * BORDER_MARGIN + COLUMN_WIDTH, height: 0 },
  none: { width: 0, height: 0 },
};

const A3_AREA_PX = 420 * 297 * PX_PER_MM ** 2;

export function createFrame(kind: FrameKind, { width, height }: Size): Frame {
  return { kind, unitPx: PX_PER_MM * clamp(Math.sqrt((width * height) / A3_AREA_PX), 0.85, 2) };
}

export function getBorderBounds({ unitPx }: Frame, paper: Paper): Bounds {
  return expandBounds(getPaperBounds(paper), -BORDER_MARGIN * unitPx);
}

/** The part of the page that the frame leaves free. Null when the paper is too small for it. */
export function getDrawingArea({ kind, unitPx }: Frame, paper: Paper): Bounds | null {
  const { edge, right, bottom } = INSETS[kind];
  const { maxX, maxY } = getPaperBounds(paper);
  const { width, height } = MIN_PAGE_SIZES[kind];
  if (Math.ceil(maxX) < width * unitPx || Math.ceil(maxY) < height * unitPx) return null;
  return {
    minX: edge * unitPx,
    minY: edge * unitPx,
    maxX: maxX - right * unitPx,
    maxY: maxY - bottom * unitPx,
  };
}

/** The smallest paper whose drawing area holds `size` page pixels. */
export function getEnclosingPaper({ kind, unitPx }: Frame, size: Size): Paper {
  const { edge, right, bottom } = INSETS[kind];
  const { width, height } = MIN_PAGE_SIZES[kind];
  return {
    widthMm: Math.max(size.width + (edge + right) * unitPx, width * unitPx) / PX_PER_MM,
    heightMm: Math.max(size.height + (edge + bottom) * unitPx, height * unitPx) / PX_PER_MM,
  };
}
