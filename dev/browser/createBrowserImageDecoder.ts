import type { ImageDecoder } from '@/services/images/ImageDecoder';
import { JPEG_QUALITY } from '@/services/images/imageEncoding';

import { fetchBytes } from './fetchBytes';

export function createBrowserImageDecoder(): ImageDecoder {
  return {
    async normalizeImage(uri, maxSidePx, format) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(new Blob([await fetchBytes(uri)]));
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} px`);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
      return { bytes: new Uint8Array(await blob.arrayBuffer()), widthPx: width, heightPx: height };
    },
  };
}
