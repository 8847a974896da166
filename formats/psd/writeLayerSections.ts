import { writePsdUint8Array, type Layer } from 'ag-psd';

import type { Size } from '@/types/geometry';

const HEADER_HEIGHT_OFFSET = 14;
const HEADER_WIDTH_OFFSET = 18;
/** Three channels, each with a row length and a row of two bytes. */
const ONE_PIXEL_COMPOSITE_BYTE_COUNT = 12;

/**
 * Returns a PSD file up to the run-length encoded channels of its composite. ag-psd would compress
 * those in one task of several seconds, so it writes a file of one pixel, which is then resized.
 */
export function writeLayerSections(children: Layer[], size: Size, dpi: number): Uint8Array {
  const resolutionInfo = {
    horizontalResolution: dpi,
    horizontalResolutionUnit: 'PPI',
    widthUnit: 'Centimeters',
    verticalResolution: dpi,
    verticalResolutionUnit: 'PPI',
    heightUnit: 'Centimeters',
  } as const;
  const psd = { width: 1, height: 1, children, imageResources: { resolutionInfo } };
  const bytes = writePsdUint8Array(psd);
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  header.setUint32(HEADER_HEIGHT_OFFSET, size.height);
  header.setUint32(HEADER_WIDTH_OFFSET, size.width);
  return bytes.subarray(0, -ONE_PIXEL_COMPOSITE_BYTE_COUNT);
}
