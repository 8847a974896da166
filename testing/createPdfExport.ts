import { PX_PER_MM } from '@/constants/sheet';
import { createPdfSheets } from '@/core/pdf/pdfSheets';

import { createExportJob, createLayerWith, createLine, runExporter } from './createExportFixture';

const MM_PER_POINT = 25.4 / 72;
export const PX_PER_POINT = MM_PER_POINT * PX_PER_MM;

/** A sheet over a page whose displayed size is `sizePt`. */
export function createPdfSheet({
  pageNumber = 1,
  sizePt = [600, 400],
  elements = [],
  underlay = {},
  ...properties
} = {}) {
  const paper = { widthMm: sizePt[0] * MM_PER_POINT, heightMm: sizePt[1] * MM_PER_POINT };
  const pages = Array(pageNumber).fill({ paper, label: '' });
  const [sheet] = createPdfSheets({ assetId: 'set', name: 'Set', pages }, [pageNumber], 'm');
  const layers = [createLayerWith(elements)];
  return { ...sheet, underlay: { ...sheet.underlay, ...underlay }, layers, ...properties };
}

/** A red dot at a displayed position in points. */
export function createMark(xPt, yPt) {
  const [x, y] = [xPt * PX_PER_POINT, yPt * PX_PER_POINT];
  return createLine({ color: '#ff0000', widthMm: 2 }, [x - 1, y, x + 1, y]);
}

export async function exportMarkup(asset, sheets, pageOptions = {}) {
  const { exportPdf } = await import('@/formats/pdf/exportPdf');
  return runExporter(exportPdf, createExportJob(sheets, { asset, pageOptions }));
}
