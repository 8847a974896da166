export const MAX_PSD_WORKING_BYTE_COUNT = 300e6;

/** Holds A3 at 300 dpi, and leaves over half of the working memory to the layers. */
export const MAX_PSD_PIXEL_COUNT = 18e6;

/**
 * The layers exist once compressed, and in ag-psd's output buffer before and after it last doubles.
 * At worst, the composite's bands are as large as its RGBA pixels, and are then joined as RGB.
 */
export function estimatePeakByteCount(pixelCount: number, layerByteCount: number): number {
  return (1 + 1 + 2) * layerByteCount + (4 + 3) * pixelCount;
}
