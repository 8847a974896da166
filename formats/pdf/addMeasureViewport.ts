import { PDFHexString, PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { getPaperBounds } from '@/core/document/sheetBounds';
import type { PageLayout } from '@/core/export/PageLayout';
import { transformBounds } from '@/core/geometry/bounds';
import { formatRatio } from '@/core/units/formatScale';
import { MM_PER_UNIT } from '@/core/units/scale';

import { POINTS_PER_MM, type SheetPage } from './createPage';

/** Lets other PDF tools measure in the sheet's units. A page that is not to scale gets none. */
export function addMeasureViewport({ page, matrix }: SheetPage, layout: PageLayout): void {
  const { printedRatio, paper, source } = layout;
  if (printedRatio === null) return;
  const { context } = page.doc;
  const createNumberFormat = (label: string, factor: number): PDFDict =>
    context.obj({ Type: 'NumberFormat', U: PDFHexString.fromText(label), C: factor, D: 100 });

  const unitsPerPoint = printedRatio / POINTS_PER_MM / MM_PER_UNIT[source.units];
  const { minX, minY, maxX, maxY } = transformBounds(getPaperBounds(paper), matrix);
  const viewport = {
    Type: 'Viewport',
    BBox: [minX, minY, maxX, maxY],
    Measure: {
      Type: 'Measure',
      Subtype: 'RL',
      R: PDFHexString.fromText(formatRatio(printedRatio, source.units)),
      X: [createNumberFormat(source.units, unitsPerPoint)],
      D: [createNumberFormat(source.units, 1)],
      A: [createNumberFormat(`sq ${source.units}`, 1)],
    },
  };
  page.node.set(PDFName.of('VP'), context.obj([viewport]));
}
