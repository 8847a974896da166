import { readInput } from '@/media-worker/readInput';

import { loadPdfium, type Pdfium } from './pdfium';

const REASONS_BY_ERROR_CODE: Partial<Record<number, PdfLoadError['reason']>> = {
  4: 'password',
  5: 'security',
};

export class PdfLoadError extends Error {
  readonly reason: 'password' | 'security' | 'format';

  constructor(errorCode: number) {
    super(`PDFium cannot load the document: error ${errorCode}`);
    this.reason = REASONS_BY_ERROR_CODE[errorCode] ?? 'format';
  }
}

/** An open PDF. At most one of its pages is decoded at a time. */
export class PdfDocument {
  readonly handle: number;
  private readonly dataPointer: number;
  private page: { pageNumber: number; handle: number } | null = null;

  constructor(
    readonly pdfium: Pdfium,
    bytes: Uint8Array,
    password: string,
  ) {
    this.dataPointer = pdfium.pdfium.wasmExports.malloc(bytes.length);
    pdfium.pdfium.HEAPU8.set(bytes, this.dataPointer);
    this.handle = pdfium.FPDF_LoadMemDocument(this.dataPointer, bytes.length, password);
    if (!this.handle) {
      pdfium.pdfium.wasmExports.free(this.dataPointer);
      throw new PdfLoadError(pdfium.FPDF_GetLastError());
    }
  }

  /** The returned handle is valid until another page is loaded. */
  loadPage(pageNumber: number): number {
    if (this.page?.pageNumber !== pageNumber) {
      this.closePage();
      const handle = this.pdfium.FPDF_LoadPage(this.handle, pageNumber - 1);
      if (!handle) throw new RangeError(`PDFium cannot load page ${pageNumber}`);
      this.page = { pageNumber, handle };
    }
    return this.page.handle;
  }

  close(): void {
    this.closePage();
    this.pdfium.FPDF_CloseDocument(this.handle);
    this.pdfium.pdfium.wasmExports.free(this.dataPointer);
  }

  private closePage(): void {
    if (this.page) this.pdfium.FPDF_ClosePage(this.page.handle);
    this.page = null;
  }
}

let current: { url: string; document: PdfDocument } | null = null;

export function closeCachedDocument(): void {
  current?.document.close();
  current = null;
}

/** Keeps one unencrypted document open, which is valid until another is opened. */
export async function openCachedDocument(url: string): Promise<PdfDocument> {
  if (current?.url !== url) {
    closeCachedDocument();
    const [pdfium, bytes] = await Promise.all([loadPdfium(), readInput(url)]);
    current = { url, document: new PdfDocument(pdfium, bytes, '') };
  }
  return current.document;
}
