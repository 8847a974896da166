import type { ImageFormat, SkImage } from '@shopify/react-native-skia';

/** Runs Skia's encoder on another thread: a large image takes seconds, in one call. */
export interface ImageEncoder {
  /** `image` is a raster image, and must stay undisposed meanwhile. `quality` is in 0..100. */
  encodeImage(image: SkImage, format: ImageFormat, quality: number): Promise<Uint8Array>;
}
