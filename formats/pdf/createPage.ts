import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { PX_PER_MM } from '@/constants/sheet';
import type { PageLayout } from '@/core/export/PageLayout';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { Matrix } from '@/types/geometry';

export const POINTS_PER_MM = 72 / MM_PER_UNIT.in;

export interface SheetPage {
  readonly page: PDFPage;
  /** Maps page pixels to the page's user space. */
  readonly matrix: Matrix;
}

/** Appends the page that a sheet is drawn on. No other code assumes the page's geometry. */
export function createPage(document: PDFDocument, { paper }: PageLayout): SheetPage {
  const heightPt = paper.heightMm * POINTS_PER_MM;
  const scale = POINTS_PER_MM / PX_PER_MM;
  return {
    page: document.addPage([paper.widthMm * POINTS_PER_MM, heightPt]),
    matrix: [scale, 0, 0, -scale, 0, heightPt],
  };
}
