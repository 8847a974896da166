import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { PX_PER_MM } from '@/constants/sheet';
import { getContentBounds } from '@/core/document/sheetBounds';
import type { Layer, Sheet } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { drawSheet, type DrawSheetOptions } from './drawSheet';
import { getPaperColor } from './getPaperColor';
import { renderImage } from './renderImage';

const THUMBNAIL_SIDE_PX = 512;
const MARGIN_FRACTION = 0.05;
/** Keeps a single dot from filling the thumbnail. */
const MIN_SPAN_PX = 200;
/** In thumbnail pixels. At true width, the pen lines of a large drawing would be invisible. */
const MIN_STROKE_WIDTH_PX = 2;

function widenStrokes(layer: Layer, minWidthMm: number): Layer {
  const elements = layer.elements.map((chunk) =>
    chunk.map((element) =>
      element.kind === 'stroke' && element.widthMm < minWidthMm
        ? { ...element, widthMm: minWidthMm }
        : element,
    ),
  );
  return { ...layer, elements };
}

function getSquareBounds({ minX, minY, maxX, maxY }: Bounds): Bounds {
  const radius = Math.max(maxX - minX, maxY - minY, MIN_SPAN_PX) * (0.5 + MARGIN_FRACTION);
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

/** Returns a square JPEG of the sheet's visible content, or null when nothing is visible. */
export async function renderThumbnail(
  sheet: Sheet,
  options: Pick<DrawSheetOptions, 'resources' | 'underlaySource' | 'signal'>,
): Promise<Uint8Array | null> {
  const contentBounds = getContentBounds(sheet);
  if (!contentBounds) return null;
  // Measuring a dense sheet takes as long as indexing it, which `drawSheet` does next.
  await yieldToEventLoop();
  const bounds = getSquareBounds(contentBounds);
  const pixelScale = THUMBNAIL_SIDE_PX / (bounds.maxX - bounds.minX);
  const size = { width: THUMBNAIL_SIDE_PX, height: THUMBNAIL_SIDE_PX };
  const minWidthMm = MIN_STROKE_WIDTH_PX / pixelScale / PX_PER_MM;
  const layers = sheet.layers.map((layer) => widenStrokes(layer, minWidthMm));
  const image = await renderImage(size, async (canvas) => {
    canvas.clear(Skia.Color(getPaperColor(sheet)));
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-bounds.minX, -bounds.minY);
    await drawSheet(canvas, { ...sheet, layers: [] }, { ...options, bounds, pixelScale });
    // At this lower level of detail, the widened strokes are drawn as center lines, which is fast.
    const inkOptions = { ...options, bounds, pixelScale: pixelScale / (MIN_STROKE_WIDTH_PX + 1) };
    await drawSheet(canvas, { ...sheet, underlay: null, layers }, inkOptions);
  });
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  return bytes;
}
