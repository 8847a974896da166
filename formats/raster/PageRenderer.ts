import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { PX_PER_MM } from '@/constants/sheet';
import { COLORS } from '@/constants/theme';
import { SheetIndex } from '@/core/document/SheetIndex';
import type { PageLayout } from '@/core/export/PageLayout';
import { getPixelSize } from '@/core/export/resolution';
import { expandBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { ExportJob } from '@/formats/export/Exporter';
import { createSurface } from '@/rendering/createSurface';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { drawSheet } from '@/rendering/drawSheet';
import { concatMatrix, getSkiaRect } from '@/rendering/skiaGeometry';
import type { Bounds, Size } from '@/types/geometry';

interface RenderOptions extends Pick<ExportJob, 'content' | 'dpi' | 'isTransparent' | 'signal'> {
  readonly isUnderlayOmitted?: boolean;
}

export interface PageRenderer {
  /** The whole page in image pixels. */
  readonly size: Size;
  /**
   * Renders `region` of the page, in image pixels and the whole page by default, and returns what
   * `readImage` makes of it. The image is disposed of afterwards.
   */
  render<T>(readImage: (image: SkImage) => T | Promise<T>, region?: Bounds): Promise<T>;
}

/** Image pixels per page pixel. */
export function getPageScale(dpi: number): number {
  return dpi / MM_PER_UNIT.in / PX_PER_MM;
}

export async function createPageRenderer(
  page: PageLayout,
  { content, dpi, isTransparent, isUnderlayOmitted, signal }: RenderOptions,
): Promise<PageRenderer> {
  const { resources } = content;
  const sheet = await content.loadSheet(page.source.sheetId);
  const index = new SheetIndex(sheet);
  const underlaySource =
    sheet.underlay && !isUnderlayOmitted ? content.getUnderlaySource(sheet.underlay) : null;
  const size = getPixelSize(page.paper, dpi);
  const pageScale = getPageScale(dpi);
  const pixelScale = pageScale * page.placement.scale;
  const sheetToImage = getPlacementMatrix({
    x: page.placement.x * pageScale,
    y: page.placement.y * pageScale,
    scale: pixelScale,
    angleRadians: 0,
  });

  async function drawRegion(canvas: SkCanvas, region: Bounds): Promise<void> {
    canvas.clear(Skia.Color(isTransparent ? 'transparent' : COLORS.exportPaper));
    canvas.translate(-region.minX, -region.minY);
    canvas.save();
    concatMatrix(canvas, sheetToImage);
    canvas.clipRect(getSkiaRect(page.sheetBounds), ClipOp.Intersect, false);
    // Anti-aliasing reaches one image pixel beyond an element's bounds.
    const bounds = transformBounds(expandBounds(region, 1), invertMatrix(sheetToImage));
    await drawSheet(canvas, sheet, {
      resources,
      underlaySource,
      bounds,
      pixelScale,
      index,
      signal,
    });
    canvas.restore();
    canvas.scale(pageScale, pageScale);
    drawPrimitives(canvas, page.framePrimitives, resources);
  }

  return {
    size,
    async render(readImage, region = { minX: 0, minY: 0, maxX: size.width, maxY: size.height }) {
      const surface = createSurface(region.maxX - region.minX, region.maxY - region.minY);
      let image: SkImage | undefined;
      try {
        await drawRegion(surface.getCanvas(), region);
        image = surface.makeImageSnapshot();
        return await readImage(image);
      } finally {
        image?.dispose();
        surface.dispose();
      }
    },
  };
}
