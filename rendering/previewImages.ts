import { MipmapMode, type SkCanvas } from '@shopify/react-native-skia';

import { getUnderlayBounds } from '@/core/document/sheetBounds';
import { getElementBounds } from '@/core/elements/elements';
import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';
import { uniteBounds } from '@/core/geometry/bounds';
import type { Underlay } from '@/types/document';
import type { ElementList } from '@/types/elements';
import type { Bounds, Size } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';
import { runInSlices } from '@/utils/runInSlices';

import { drawPrimitives } from './drawPrimitives';
import type { InkResources } from './InkResources';
import { renderImage } from './renderImage';
import type { UnderlaySource } from './UnderlaySource';
import { drawUnderlayTile } from './underlayTiles';
import { MIN_LINE_WIDTH_PIXELS, widenHairlines } from './widenHairlines';

const CONTENT_FRACTION = 0.88;

export interface PreviewOptions {
  /** In image pixels. */
  readonly size: Size;
  readonly resources: InkResources;
  readonly signal: AbortSignal;
}

/** Fits `bounds` on a transparent PNG, and returns its data URI. */
async function renderFitted(
  bounds: Bounds,
  { width, height }: Size,
  draw: (canvas: SkCanvas, pixelScale: number) => Promise<void>,
): Promise<string> {
  const { minX, minY, maxX, maxY } = bounds;
  const pixelScale = CONTENT_FRACTION * Math.min(width / (maxX - minX), height / (maxY - minY));
  const image = await renderImage({ width, height }, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-(minX + maxX) / 2, -(minY + maxY) / 2);
    return draw(canvas, pixelScale);
  });
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

/** Null when there is nothing to draw. */
export async function renderPrimitivesPreview(
  primitives: readonly Primitive[],
  { size, resources }: PreviewOptions,
  bounds?: Bounds,
): Promise<string | null> {
  if (primitives.length === 0) return null;
  return renderFitted(bounds ?? getPrimitivesBounds(primitives), size, async (canvas, pixelScale) =>
    drawPrimitives(canvas, widenHairlines(primitives, pixelScale), resources),
  );
}

/** Null when there is nothing to draw. */
export async function renderElementsPreview(
  list: ElementList,
  scale: SheetScale,
  { size, resources, signal }: PreviewOptions,
): Promise<string | null> {
  const elements = list.flat();
  if (elements.length === 0) return null;
  function* drawElements(canvas: SkCanvas, pixelScale: number): Generator<void, void> {
    for (const element of elements) {
      const primitives = getVisiblePrimitives(element, scale, pixelScale / MIN_LINE_WIDTH_PIXELS);
      drawPrimitives(canvas, widenHairlines(primitives, pixelScale), resources);
      yield;
    }
  }
  const bounds = elements.map((element) => getElementBounds(element, scale)).reduce(uniteBounds);
  return renderFitted(bounds, size, (canvas, pixelScale) =>
    runInSlices(drawElements(canvas, pixelScale), signal),
  );
}

export function renderUnderlayPreview(
  underlay: Underlay,
  source: UnderlaySource,
  { size }: PreviewOptions,
): Promise<string> {
  return renderFitted(getUnderlayBounds(underlay), size, async (canvas) => {
    const image = await source.loadTile(source.minLevel, 0, 0);
    drawUnderlayTile(
      canvas,
      { ...underlay, opacity: 100 },
      { level: source.minLevel, column: 0, row: 0 },
      image,
      MipmapMode.Linear,
    );
    image.dispose();
  });
}
