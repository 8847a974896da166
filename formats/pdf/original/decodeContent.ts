import { decodePDFRawStream, PDFDict, PDFName, type PDFRawStream } from '@cantoo/pdf-lib';

import { UserFacingError } from '@/utils/UserFacingError';

import { getItems } from './lookUp';

export function decodeContent(stream: PDFRawStream): Uint8Array {
  const params = stream.dict.lookup(PDFName.of('DecodeParms'));
  const predictors = [params, ...getItems(params)]
    .filter((item) => item instanceof PDFDict)
    .map((item) => Number(item.lookup(PDFName.of('Predictor'))?.toString() ?? 1));
  // pdf-lib ignores a predictor, and would return garbage without an error.
  if (predictors.some((predictor) => predictor > 1)) {
    throw new UserFacingError(
      "A page of the PDF uses a compression that can't be copied. Export it as PNG instead.",
    );
  }
  return decodePDFRawStream(stream).decode();
}
