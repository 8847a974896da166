import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/types/geometry';

import { createSkiaData } from './createSkiaData';
import { createSurface } from './createSurface';

/** Calls `draw` on a transparent surface of `size` pixels. The caller disposes of the image. */
export async function renderImage(
  size: Size,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkImage> {
  const surface = createSurface(size.width, size.height);
  try {
    surface.getCanvas().clear(Skia.Color('transparent'));
    await draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/**
 * Returns a raster image, or null when Skia cannot read `bytes`. Skia's own result is lazy, and
 * would be decoded by whichever thread draws it first. The caller disposes of the image.
 */
export async function decodeImage(bytes: Uint8Array): Promise<SkImage | null> {
  const lazyImage = openImage(bytes);
  if (!lazyImage) return null;
  try {
    const size = { width: lazyImage.width(), height: lazyImage.height() };
    return await renderImage(size, (canvas) => canvas.drawImage(lazyImage, 0, 0));
  } finally {
    lazyImage.dispose();
  }
}

/** Reads only the header; drawing decodes the pixels. The caller disposes of the image. */
export function openImage(bytes: Uint8Array): SkImage | null {
  const data = createSkiaData(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
