import { PX_PER_MM } from '@/constants/sheet';
import { createSheet } from '@/core/document/createSheet';
import { truncateName } from '@/core/document/names';
import type { Paper, Sheet, SheetProperties } from '@/types/document';
import type { Units } from '@/types/units';

export interface PdfPageInfo {
  /** The physical size as displayed: cropped, rotated and in its user unit. */
  readonly paper: Paper;
  /** The name that the file gives the page, such as "A-101", or "". */
  readonly label: string;
}

interface PdfSet {
  readonly assetId: string;
  readonly name: string;
  readonly pages: readonly PdfPageInfo[];
}

/** A label that is only a number is page numbering, and names nothing. */
export function getPageTitle({ label }: PdfPageInfo, pageNumber: number): string {
  return /^[\d\s]*$/.test(label) ? `Page ${pageNumber}` : label;
}

/** Returns one sheet for each of `pageNumbers`, in page order. None is to scale. */
export function createPdfSheets(
  { assetId, name, pages }: PdfSet,
  pageNumbers: readonly number[],
  units: Units,
): Sheet[] {
  return [...pageNumbers]
    .sort((first, second) => first - second)
    .map((pdfPage) => {
      const page = pages[pdfPage - 1];
      // The page comes first, because a list cuts off the end of a long name.
      const sheetName = pages.length === 1 ? name : `${getPageTitle(page, pdfPage)} · ${name}`;
      return createSheet({
        name: truncateName('sheet', sheetName),
        paper: page.paper,
        scaleRatio: null,
        units,
        underlay: {
          type: 'pdfPage',
          name,
          assetId,
          pdfPage,
          widthPx: page.paper.widthMm * PX_PER_MM,
          heightPx: page.paper.heightMm * PX_PER_MM,
          placement: { x: 0, y: 0, scale: 1, angleRadians: 0 },
          visible: true,
          locked: true,
          opacity: 100,
        },
      });
    });
}

export function isPdfSheet({ underlay }: Pick<SheetProperties, 'underlay'>): boolean {
  return underlay?.type === 'pdfPage';
}
