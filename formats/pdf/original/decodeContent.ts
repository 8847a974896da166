import { decodePDFRawStream, PDFDict, PDFName, type PDFRawStream } from '@cantoo/pdf-lib';

import { UserFacingError } from '@/utils/UserFacingError';

import { getItems } from './lookUp';

const STEP_BYTE_COUNT = 65_536;

function createDecoder(stream: PDFRawStream): ReturnType<typeof decodePDFRawStream> {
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
  return decodePDFRawStream(stream);
}

export function decodeContent(stream: PDFRawStream): Uint8Array {
  return createDecoder(stream).decode();
}

/** For a page's own content, which in a large plan takes most of a second to decode. */
export function* decodeContentInSteps(stream: PDFRawStream): Generator<void, Uint8Array> {
  const decoder = createDecoder(stream);
  while (decoder.getBytes(STEP_BYTE_COUNT).length > 0) yield;
  // The decoder keeps what it has decoded.
  return decoder.decode();
}
