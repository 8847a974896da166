import { AlphaType, ImageFormat } from '@shopify/react-native-skia';

import { readRgbaPixels } from '@/formats/raster/readRgbaPixels';
import type { ImageEncoder } from '@/services/images/ImageEncoder';

/** A browser has no worklet runtimes, so a Web Worker runs the same Skia encoder. */
export function createBrowserImageEncoder(): ImageEncoder {
  let worker: Worker | undefined;
  return {
    encodeImage(image, format, quality) {
      worker ??= new Worker('/imageEncoder.js');
      const pixels = readRgbaPixels(image);
      const size = { width: image.width(), height: image.height() };
      const isOpaque = image.getImageInfo().alphaType === AlphaType.Opaque;
      const request = { ...size, pixels, isOpaque, formatName: ImageFormat[format], quality };
      const { port1, port2 } = new MessageChannel();
      worker.postMessage(request, [port2, pixels.buffer]);
      return new Promise((resolve, reject) => {
        port1.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) => {
          port1.close();
          if (data instanceof Error) reject(data);
          else resolve(data);
        };
      });
    },
  };
}
