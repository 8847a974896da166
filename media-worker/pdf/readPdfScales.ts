import type { PdfPageParams } from '@/core/mediaWorker/pdfRequests';
import { findPrintedScales, type PrintedScale } from '@/core/pdf/findPrintedScales';

import { openCachedDocument } from './PdfDocument';
import { readUtf16, withMemory } from './pdfium';

export default async function readPdfScales({
  url,
  pageNumber,
}: PdfPageParams): Promise<PrintedScale[]> {
  const pdf = await openCachedDocument(url);
  const { pdfium } = pdf;
  const textPage = pdfium.FPDFText_LoadPage(pdf.loadPage(pageNumber));
  const characterCount = Math.max(0, pdfium.FPDFText_CountChars(textPage));
  // The text is written with a terminator, which the returned count includes.
  const text = withMemory(pdfium, (characterCount + 1) * 2, (pointer) => {
    const unitCount = pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer);
    return readUtf16(pdfium, pointer, Math.max(0, unitCount - 1));
  });
  pdfium.FPDFText_ClosePage(textPage);
  return findPrintedScales(text);
}
