import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { createSurface } from '@/rendering/createSurface';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { Bounds } from '@/types/geometry';

export const INK_TILE_SIZE = 512;
export const BITMAP_BYTE_COUNT = INK_TILE_SIZE ** 2 * 4;

const IMAGE_RECT = { x: 0, y: 0, width: INK_TILE_SIZE, height: INK_TILE_SIZE };

/**
 * A surface that edits draw on, and the snapshot of it that frames show. Skia shares their pixels
 * until the next edit.
 */
export class TileBitmap {
  private readonly surface = createSurface(INK_TILE_SIZE, INK_TILE_SIZE);
  private snapshot: SkImage | null = null;

  get isPublished(): boolean {
    return this.snapshot !== null;
  }

  /** Closes the groups and clips that an abandoned edit left open. */
  startEdit(): SkCanvas {
    const canvas = this.surface.getCanvas();
    canvas.restoreToCount(1);
    return canvas;
  }

  /** Makes `draw` show the edits so far. */
  publish(): void {
    this.snapshot?.dispose();
    this.snapshot = this.surface.makeImageSnapshot();
  }

  draw(canvas: SkCanvas, target: Bounds, blendMode: BlendMode): void {
    if (!this.snapshot) return;
    const paint = Skia.Paint();
    // Anti-aliased edges would show as seams between tiles.
    paint.setAntiAlias(false);
    if (blendMode !== BlendMode.SrcOver) paint.setBlendMode(blendMode);
    canvas.drawImageRectOptions(
      this.snapshot,
      IMAGE_RECT,
      getSkiaRect(target),
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
    paint.dispose();
  }

  dispose(): void {
    this.snapshot?.dispose();
    this.surface.dispose();
  }
}
