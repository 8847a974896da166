import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';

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

/** Appends an empty page of the layout's paper. */
export function createPage(document: PDFDocument, { paper }: PageLayout): SheetPage {
  const heightPt = paper.heightMm * POINTS_PER_MM;
  const scale = POINTS_PER_MM / PX_PER_MM;
  return {
    page: document.addPage([paper.widthMm * POINTS_PER_MM, heightPt]),
    matrix: [scale, 0, 0, -scale, 0, heightPt],
  };
}

/** `matrix` maps the form's space to the page's user space. */
export function paintForm(page: PDFPage, formRef: PDFRef, matrix: Matrix): void {
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...matrix),
    drawObject(page.node.newXObject('Form', formRef)),
    popGraphicsState(),
  );
}
