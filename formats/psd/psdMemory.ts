export const MAX_PSD_WORKING_BYTE_COUNT = 300e6;

/** Holds A3 at 300 dpi, and leaves over half of the working memory to the layers. */
export const MAX_PSD_PIXEL_COUNT = 18e6;

/**
 * The peak while ag-psd writes the file: the RGBA composite, the compressed layers, and its output
 * buffer before and after it last grows. That buffer doubles, so it can reach twice the layers.
 */
export function estimatePeakByteCount(pixelCount: number, layerByteCount: number): number {
  const previousBufferByteCount = 2 * layerByteCount;
  const bufferByteCount = Math.max(2 * previousBufferByteCount, layerByteCount + 3 * pixelCount);
  return 4 * pixelCount + layerByteCount + previousBufferByteCount + bufferByteCount;
}
