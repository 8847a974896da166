import { ParseSpeeds, PDFDocument, PDFName, PDFNumber } from '@cantoo/pdf-lib';

import type { OpenPdfParams, OpenPdfResult } from '@/core/mediaWorker/pdfRequests';
import { assertFileByteCount } from '@/core/files/assertFileByteCount';
import { assertPdfPageCount } from '@/core/pdf/limits';
import type { PdfPageInfo } from '@/core/pdf/pdfSheets';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { HandlerContext } from '@/media-worker/Handler';
import { readInput } from '@/media-worker/readInput';
import { UserFacingError } from '@/utils/UserFacingError';

import { closeCachedDocument, PdfDocument, PdfLoadError } from './PdfDocument';
import { loadPdfium, readUtf16, withMemory } from './pdfium';
import { rewriteDocument } from './rewriteDocument';

const MM_PER_POINT = MM_PER_UNIT.in / 72;
const DAMAGED_MESSAGE = "This file is damaged, or isn't a PDF.";

/**
 * Reads each page's /UserUnit, which PDFium ignores, with the parser that the export uses. Returns
 * null when that parser does not find `pageCount` pages, so the file could not be exported as it is.
 */
async function readUserUnits(bytes: Uint8Array, pageCount: number): Promise<number[] | null> {
  try {
    const options = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };
    const pages = (await PDFDocument.load(bytes, options)).getPages();
    if (pages.length !== pageCount) return null;
    return pages.map(({ node }) => {
      const userUnit = node.lookup(PDFName.of('UserUnit'));
      return userUnit instanceof PDFNumber && userUnit.asNumber() > 0 ? userUnit.asNumber() : 1;
    });
  } catch {
    return null;
  }
}

function readPageLabel({ pdfium, handle }: PdfDocument, pageIndex: number): string {
  const byteCount = pdfium.FPDF_GetPageLabel(handle, pageIndex, 0, 0);
  if (byteCount === 0) return '';
  return withMemory(pdfium, byteCount, (pointer) => {
    pdfium.FPDF_GetPageLabel(handle, pageIndex, pointer, byteCount);
    return readUtf16(pdfium, pointer, byteCount / 2 - 1);
  });
}

/** Decodes no page content. */
function readPageInfo(pdf: PdfDocument, pageIndex: number, userUnit: number): PdfPageInfo {
  const { pdfium, handle } = pdf;
  const paper = withMemory(pdfium, 8, (pointer) => {
    if (!pdfium.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer)) {
      throw new UserFacingError(`Page ${pageIndex + 1} of this PDF is damaged.`);
    }
    const [width, height] = new Float32Array(pdfium.pdfium.HEAPU8.buffer, pointer, 2);
    return { widthMm: width * userUnit * MM_PER_POINT, heightMm: height * userUnit * MM_PER_POINT };
  });
  return { paper, label: readPageLabel(pdf, pageIndex) };
}

async function inspectDocument(
  pdf: PdfDocument,
  bytes: Uint8Array,
  context: HandlerContext,
): Promise<OpenPdfResult> {
  const { pdfium, handle } = pdf;
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  assertPdfPageCount(pageCount);

  const isEncrypted = pdfium.FPDF_GetSecurityHandlerRevision(handle) !== -1;
  const originalUnits = isEncrypted ? null : await readUserUnits(bytes, pageCount);
  const rewrittenBytes = originalUnits ? null : await rewriteDocument(pdf).catch(() => null);
  const userUnits = rewrittenBytes ? await readUserUnits(rewrittenBytes, pageCount) : originalUnits;
  if (!userUnits) throw new UserFacingError(DAMAGED_MESSAGE);

  const pages = userUnits.map((userUnit, pageIndex) => readPageInfo(pdf, pageIndex, userUnit));
  if (rewrittenBytes) await context.writeOutput(rewrittenBytes);
  return { status: 'ready', pages, isRewritten: rewrittenBytes !== null };
}

export default async function openPdf(
  { url, password }: OpenPdfParams,
  context: HandlerContext,
): Promise<OpenPdfResult> {
  closeCachedDocument();
  const [pdfium, bytes] = await Promise.all([loadPdfium(), readInput(url)]);
  assertFileByteCount('PDF', bytes.length);
  let pdf: PdfDocument | undefined;
  try {
    pdf = new PdfDocument(pdfium, bytes, password);
    return await inspectDocument(pdf, bytes, context);
  } catch (error) {
    if (!(error instanceof PdfLoadError)) throw error;
    if (error.reason === 'password') return { status: 'needsPassword' };
    throw new UserFacingError(
      error.reason === 'security'
        ? 'This PDF is protected with a certificate or rights management. Ask for an unprotected copy.'
        : DAMAGED_MESSAGE,
    );
  } finally {
    pdf?.close();
  }
}
