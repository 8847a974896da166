import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { JPEG_QUALITY } from '@/services/images/imageEncoding';

/** Encodes as PNG unless `sourceFormat` is "jpeg", whose pixels are lossy already. */
export function encodeAndDispose(image: SkImage, sourceFormat: string): Uint8Array {
  const format = sourceFormat === 'jpeg' ? ImageFormat.JPEG : ImageFormat.PNG;
  try {
    return image.encodeToBytes(format, JPEG_QUALITY * 100);
  } finally {
    image.dispose();
  }
}
