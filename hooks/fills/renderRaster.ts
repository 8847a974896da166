import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import type { Raster } from '@/core/fills/smart/thresholdPixels';
import { readRgbaPixels } from '@/formats/raster/readRgbaPixels';
import { renderImage } from '@/rendering/renderImage';
import type { Bounds, Size } from '@/types/geometry';

/** Calls `draw` in sheet coordinates on white paper, and returns the pixels of `window`. */
export async function renderRaster(
  window: Bounds,
  size: Size,
  pixelScale: number,
  draw: (canvas: SkCanvas) => Promise<void>,
): Promise<Raster> {
  const image = await renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(COLORS.exportPaper));
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-window.minX, -window.minY);
    return draw(canvas);
  });
  try {
    return { ...size, bytes: readRgbaPixels(image) };
  } finally {
    image.dispose();
  }
}
