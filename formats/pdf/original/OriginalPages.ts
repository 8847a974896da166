import type { PDFDocument } from '@cantoo/pdf-lib';

import type { PageLayout } from '@/core/export/PageLayout';
import type { ExportJob } from '@/formats/export/Exporter';
import type { SheetPage } from '@/formats/pdf/createPage';
import type { OptionalContent } from '@/formats/pdf/OptionalContent';
import type { PdfResources } from '@/formats/pdf/PdfResources';
import type { Underlay } from '@/types/document';

import { OriginalPdf } from './OriginalPdf';

/** A page that is hidden or fully transparent is absent from the export, with its annotations. */
function getShownPdfPage({ source: { pdfUnderlay } }: PageLayout): Underlay | null {
  return pdfUnderlay?.visible && pdfUnderlay.opacity > 0 ? pdfUnderlay : null;
}

/** The imported PDF pages of one export. Each file is parsed once, and released after its last use. */
export class OriginalPages {
  private readonly pdfsByAssetId = new Map<string, OriginalPdf>();

  constructor(
    private readonly document: PDFDocument,
    private readonly resources: PdfResources,
    private readonly optionalContent: OptionalContent,
    private readonly job: ExportJob,
  ) {}

  /** Appends the original page under the sheet of `layout`, or returns null when it shows none. */
  async addPage(layout: PageLayout): Promise<SheetPage | null> {
    const underlay = getShownPdfPage(layout);
    if (!underlay) return null;
    const { assetId, pdfPage = 1, opacity } = underlay;
    const { pages, content, signal } = this.job;
    const layouts = pages.filter((other) => getShownPdfPage(other)?.assetId === assetId);
    const pageNumbers = new Set(layouts.map((other) => getShownPdfPage(other)?.pdfPage ?? 1));

    const pdf =
      this.pdfsByAssetId.get(assetId) ??
      (await OriginalPdf.load(await content.readAsset(assetId), pageNumbers, this.document));
    this.pdfsByAssetId.set(assetId, pdf);
    const page = await pdf.addPage({ pageNumber: pdfPage, opacity: opacity / 100 }, layout, {
      resources: this.resources,
      signal,
    });
    if (layout === layouts.at(-1)) {
      pdf.finish(this.optionalContent);
      this.pdfsByAssetId.delete(assetId);
    }
    return page;
  }
}
