import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import type { ImageEncoder } from '@/services/images/ImageEncoder';
import { JPEG_QUALITY } from '@/services/images/imageEncoding';

/** Encodes as PNG unless `sourceFormat` is "jpeg", whose pixels are lossy already. */
export async function encodeAndDispose(
  image: SkImage,
  sourceFormat: string,
  imageEncoder: ImageEncoder,
): Promise<Uint8Array> {
  const format = sourceFormat === 'jpeg' ? ImageFormat.JPEG : ImageFormat.PNG;
  try {
    return await imageEncoder.encodeImage(image, format, JPEG_QUALITY * 100);
  } finally {
    image.dispose();
  }
}
