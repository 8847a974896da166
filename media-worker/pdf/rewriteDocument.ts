import {
  ParseSpeeds,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFName,
  type PDFObject,
} from '@cantoo/pdf-lib';

import type { PdfDocument } from './PdfDocument';
import { withMemory } from './pdfium';

const SAVE_WITHOUT_SECURITY = 3;

function saveWithoutSecurity({ pdfium, handle }: PdfDocument): Uint8Array {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    if (!pdfium.FPDF_SaveAsCopy(handle, writer, SAVE_WITHOUT_SECURITY)) {
      throw new Error('PDFium cannot save the document');
    }
    const byteCount = pdfium.PDFiumExt_GetFileWriterSize(writer);
    return withMemory(pdfium, byteCount, (pointer) => {
      pdfium.PDFiumExt_GetFileWriterData(writer, pointer, byteCount);
      return pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
    });
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}

/**
 * PDFium leaves the unused encryption dictionary in the file, with the hashes of the passwords, and
 * the old cross-reference stream that names it, garbled into an invalid object.
 */
function isEncryptionRemnant(object: PDFObject): boolean {
  if (object instanceof PDFInvalidObject) return true;
  return object instanceof PDFDict && object.get(PDFName.of('Filter')) === PDFName.of('Standard');
}

/** Returns a decrypted copy with a repaired structure. */
export async function rewriteDocument(pdf: PdfDocument): Promise<Uint8Array> {
  const options = {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
    ignoreEncryption: true,
  };
  const copy = await PDFDocument.load(saveWithoutSecurity(pdf), options);
  for (const [ref, object] of copy.context.enumerateIndirectObjects()) {
    if (isEncryptionRemnant(object)) copy.context.delete(ref);
  }
  copy.context.trailerInfo.Encrypt = undefined;
  return copy.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
    objectsPerTick: Infinity,
  });
}
