import { ClipOp, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { expandBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import { getPixelRegion } from '@/core/geometry/pixelRegion';
import { getMapCredit } from '@/core/maps/getMapCredit';
import { getAttributionPrimitives } from '@/core/maps/mapMarkings';
import { getFraming } from '@/core/recording/framing';
import type { Timeline } from '@/core/recording/timeline';
import { TimelineCursor } from '@/core/recording/TimelineCursor';
import { createSurface } from '@/rendering/createSurface';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { drawSheet } from '@/rendering/drawSheet';
import { measureTextWidth } from '@/rendering/drawText';
import { drawUnderlay } from '@/rendering/drawUnderlay';
import type { InkResources } from '@/rendering/InkResources';
import { renderImage } from '@/rendering/renderImage';
import { concatMatrix, getSkiaRect } from '@/rendering/skiaGeometry';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay } from '@/types/document';
import type { Bounds, Matrix, Size } from '@/types/geometry';

export interface PlaybackContent {
  readonly resources: InkResources;
  getUnderlaySource(underlay: Underlay): UnderlaySource;
}

/** Keeps one frame of a timeline, and redraws only the region that a seek changes. */
export class PlaybackRenderer {
  readonly size: Size;
  private readonly cursor: TimelineCursor;
  private readonly surface: SkSurface;
  private readonly frameBounds: Bounds;
  private readonly sheetToFrame: Matrix;
  private readonly pixelScale: number;
  /** The paper with the underlay on it, so that a frame decodes no tile. */
  private backdrop: { readonly underlay: Underlay | null; readonly image: SkImage } | null = null;
  private mapCredit: string | undefined;

  constructor(
    timeline: Timeline,
    private readonly content: PlaybackContent,
  ) {
    const { size, placement } = getFraming(timeline.bounds);
    this.size = size;
    this.cursor = new TimelineCursor(timeline);
    this.surface = createSurface(size.width, size.height);
    this.frameBounds = { minX: 0, minY: 0, maxX: size.width, maxY: size.height };
    this.sheetToFrame = getPlacementMatrix(placement);
    this.pixelScale = placement.scale;
  }

  /** Resolves to the redrawn frame pixels, or null when none changed. Calls must not overlap. */
  async renderFrame(timeMs: number, signal?: AbortSignal): Promise<Bounds | null> {
    const changedBounds = this.cursor.seek(timeMs);
    const mapCredit = getMapCredit(this.cursor.sheet, this.cursor);
    const isPartial = this.backdrop !== null && mapCredit === this.mapCredit;
    this.mapCredit = mapCredit;
    const region = isPartial
      ? changedBounds &&
        getPixelRegion(transformBounds(changedBounds, this.sheetToFrame), this.size)
      : this.frameBounds;
    if (region) await this.drawRegion(region, signal);
    return region;
  }

  /** The caller disposes of the image. */
  createSnapshot(region = this.frameBounds): SkImage {
    return this.surface.makeImageSnapshot(getSkiaRect(region));
  }

  dispose(): void {
    this.backdrop?.image.dispose();
    this.surface.dispose();
  }

  private getSheetBounds(region: Bounds): Bounds {
    return transformBounds(expandBounds(region, 1), invertMatrix(this.sheetToFrame));
  }

  private async getBackdrop(signal?: AbortSignal): Promise<SkImage> {
    const { underlay } = this.cursor.sheet;
    if (this.backdrop?.underlay === underlay) return this.backdrop.image;
    const image = await renderImage(this.size, async (canvas) => {
      canvas.clear(Skia.Color(COLORS.exportPaper));
      if (!underlay?.visible) return;
      concatMatrix(canvas, this.sheetToFrame);
      await drawUnderlay(canvas, underlay, this.content.getUnderlaySource(underlay), {
        bounds: this.getSheetBounds(this.frameBounds),
        pixelScale: this.pixelScale,
        signal,
      });
    });
    this.backdrop?.image.dispose();
    this.backdrop = { underlay, image };
    return image;
  }

  private async drawRegion(region: Bounds, signal?: AbortSignal): Promise<void> {
    const backdrop = await this.getBackdrop(signal);
    const canvas = this.surface.getCanvas();
    canvas.save();
    canvas.clipRect(getSkiaRect(region), ClipOp.Intersect, false);
    canvas.drawImage(backdrop, 0, 0);
    canvas.save();
    concatMatrix(canvas, this.sheetToFrame);
    await drawSheet(canvas, this.cursor.sheet, {
      resources: this.content.resources,
      underlaySource: null,
      bounds: this.getSheetBounds(region),
      pixelScale: this.pixelScale,
      index: this.cursor,
      signal,
    });
    canvas.restore();
    this.drawMapCredit();
    canvas.restore();
  }

  private drawMapCredit(): void {
    const { resources } = this.content;
    if (this.mapCredit === undefined) return;
    const label = getAttributionPrimitives(this.mapCredit, this.frameBounds, 'left', (run) =>
      measureTextWidth(run, resources),
    );
    drawPrimitives(this.surface.getCanvas(), label, resources);
  }
}
