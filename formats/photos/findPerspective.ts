import { Skia } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getUnderlayBounds } from '@/core/document/sheetBounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { detectPerspective, type DetectionOptions } from '@/core/vision/detectPerspective';
import type { RgbaImage } from '@/core/vision/gradients';
import { readRgbaPixels } from '@/formats/raster/readRgbaPixels';
import { drawUnderlay } from '@/rendering/drawUnderlay';
import { renderImage } from '@/rendering/renderImage';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay } from '@/types/document';
import type { SheetPoint } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

const ANALYSIS_SIDE_PX = 900;

async function readReducedPixels(
  underlay: Underlay,
  source: UnderlaySource,
  scale: number,
): Promise<RgbaImage> {
  // Rounding down leaves no partly covered pixels, which would form an edge along the border.
  const width = Math.max(1, Math.floor(underlay.widthPx * scale));
  const height = Math.max(1, Math.floor(underlay.heightPx * scale));
  const reduced = { ...underlay, opacity: 100, placement: { x: 0, y: 0, scale, angleRadians: 0 } };
  const image = await renderImage({ width, height }, (canvas) => {
    canvas.clear(Skia.Color(COLORS.exportPaper));
    const bounds = getUnderlayBounds(reduced);
    return drawUnderlay(canvas, reduced, source, { bounds, pixelScale: 1 });
  });
  try {
    return { width, height, bytes: readRgbaPixels(image) };
  } finally {
    image.dispose();
  }
}

/** Resolves to the vanishing points of the photo on its sheet, or null when its edges show none. */
export async function findPerspective(
  underlay: Underlay,
  source: UnderlaySource,
  options: DetectionOptions & { readonly signal?: AbortSignal } = {},
): Promise<SheetPoint[] | null> {
  const scale = Math.min(1, ANALYSIS_SIDE_PX / Math.max(underlay.widthPx, underlay.heightPx));
  const image = await readReducedPixels(underlay, source, scale);
  const points = await runInSlices(detectPerspective(image, options), options.signal);
  const { placement } = underlay;
  const matrix = getPlacementMatrix({ ...placement, scale: placement.scale / scale });
  return points && points.map((point) => transformPoint(point, matrix));
}
