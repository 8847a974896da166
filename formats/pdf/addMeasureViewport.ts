import { PDFHexString, PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { PX_PER_MM } from '@/constants/sheet';
import { getPaperBounds } from '@/core/document/sheetBounds';
import type { PageLayout } from '@/core/export/PageLayout';
import { transformBounds } from '@/core/geometry/bounds';
import { formatRatio } from '@/core/units/formatScale';
import { MM_PER_UNIT } from '@/core/units/scale';

import type { SheetPage } from './createPage';

/** Lets other PDF tools measure in the sheet's units. A page that is not to scale gets none. */
export function addMeasureViewport({ page, matrix }: SheetPage, layout: PageLayout): void {
  const { printedRatio, paper, source } = layout;
  if (printedRatio === null) return;
  const { context } = page.doc;
  const createNumberFormat = (label: string, factor: number): PDFDict =>
    context.obj({ Type: 'NumberFormat', U: PDFHexString.fromText(label), C: factor, D: 100 });

  // A unit of user space is a point, unless an imported page has a /UserUnit.
  const userUnitsPerMm = Math.hypot(matrix[0], matrix[1]) * PX_PER_MM;
  const unitsPerUserUnit = printedRatio / userUnitsPerMm / MM_PER_UNIT[source.units];
  const { minX, minY, maxX, maxY } = transformBounds(getPaperBounds(paper), matrix);
  const viewport = {
    Type: 'Viewport',
    BBox: [minX, minY, maxX, maxY],
    Measure: {
      Type: 'Measure',
      Subtype: 'RL',
      R: PDFHexString.fromText(formatRatio(printedRatio, source.units)),
      X: [createNumberFormat(source.units, unitsPerUserUnit)],
      D: [createNumberFormat(source.units, 1)],
      A: [createNumberFormat(`sq ${source.units}`, 1)],
    },
  };
  page.node.set(PDFName.of('VP'), context.obj([viewport]));
}
