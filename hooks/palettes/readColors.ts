import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getPixelColor, sampleColors } from '@/core/palettes/sampleColors';
import type { ToolContext } from '@/core/tools/Tool';
import { readRgbaPixels } from '@/formats/raster/readRgbaPixels';
import type { App } from '@/hooks/app/useApp';
import { renderRaster } from '@/hooks/fills/renderRaster';
import { drawSheet } from '@/rendering/drawSheet';
import type { Underlay } from '@/types/document';
import type { SheetPoint } from '@/types/geometry';

const SAMPLED_COLOR_COUNT = 7;

/** Image pixels per screen point: as fine as the magnifier, so a thin line gives its own color. */
const EYEDROPPER_DENSITY = 6;

/** The color that the visible layers and the underlay show at `point`, on white paper. */
export async function readColorAt(
  { inkResources: resources, getUnderlaySource }: Pick<App, 'inkResources' | 'getUnderlaySource'>,
  point: SheetPoint,
  { editor, zoom }: ToolContext,
): Promise<string> {
  const { sheet } = editor;
  const pixelScale = zoom * EYEDROPPER_DENSITY;
  const bounds = expandBounds(getPointBounds([point]), 0.5 / pixelScale);
  const underlaySource = sheet.underlay && getUnderlaySource(sheet.underlay);
  const { bytes } = await renderRaster(bounds, { width: 1, height: 1 }, pixelScale, (canvas) =>
    drawSheet(canvas, sheet, { resources, underlaySource, bounds, pixelScale, index: editor }),
  );
  return getPixelColor(bytes, 0);
}

export async function readUnderlayColors(
  { getUnderlaySource }: App,
  underlay: Underlay,
): Promise<string[]> {
  const source = getUnderlaySource(underlay);
  const image = await source.loadTile(source.minLevel, 0, 0);
  try {
    return sampleColors(readRgbaPixels(image), SAMPLED_COLOR_COUNT);
  } finally {
    image.dispose();
  }
}
