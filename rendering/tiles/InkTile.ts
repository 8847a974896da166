import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { uniteBounds } from '@/core/geometry/bounds';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import type { Plane } from './planes';
import { getTileBounds, type TileAddress } from './tileGrid';

export const INK_TILE_SIZE = 512;

const IMAGE_BYTE_COUNT = INK_TILE_SIZE ** 2 * 4;
/** Charged to the budget for an empty tile, which bounds their number. */
const MIN_BYTE_COUNT = 64 * 1024;
const IMAGE_RECT = { x: 0, y: 0, width: INK_TILE_SIZE, height: INK_TILE_SIZE };

/** Image pixels per sheet pixel. Levels are half an octave apart. */
export function getLevelScale(level: number): number {
  return 2 ** (level / 2);
}

/** The coarsest level that `pixelScale` magnifies by at most 11%. */
export function getLevel(pixelScale: number): number {
  return Math.ceil(2 * Math.log2(pixelScale) - 0.3);
}

/** The side of a tile in sheet pixels. */
export function getInkTileSpan(level: number): number {
  return INK_TILE_SIZE / getLevelScale(level);
}

interface Damage {
  readonly bounds: Bounds;
  /** Set when the only changes are these new elements on top of all others. */
  readonly appended: readonly SheetElement[] | null;
}

/**
 * A plane's pixels in one square. Any stack of normal and multiply ink maps a backdrop b to
 * b × multiplier + color, so a tile with multiply ink holds both as opaque images. Any other tile
 * holds only a translucent `color`, and an empty tile holds neither.
 */
export class InkTile {
  readonly bounds: Bounds;
  readonly byteCount: number;
  /** What edits have changed since the images were rendered. */
  damage: Damage | null = null;

  constructor(
    readonly plane: Plane,
    address: TileAddress,
    readonly color: SkImage | null,
    readonly multiplier: SkImage | null,
  ) {
    this.bounds = getTileBounds(address, getInkTileSpan(address.level));
    const imageCount = Number(color !== null) + Number(multiplier !== null);
    this.byteCount = Math.max(MIN_BYTE_COUNT, imageCount * IMAGE_BYTE_COUNT);
  }

  addDamage(bounds: Bounds, appendedElement: SheetElement | null): void {
    const earlier = this.damage ? this.damage.appended : [];
    this.damage = {
      bounds: uniteBounds(this.damage?.bounds ?? null, bounds),
      appended: earlier && appendedElement && [...earlier, appendedElement],
    };
  }

  /** Draws on a canvas in sheet coordinates. */
  draw(canvas: SkCanvas): void {
    if (this.multiplier) this.drawImage(canvas, this.multiplier, BlendMode.Modulate);
    if (!this.color) return;
    this.drawImage(canvas, this.color, this.multiplier ? BlendMode.Plus : BlendMode.SrcOver);
  }

  dispose(): void {
    this.color?.dispose();
    this.multiplier?.dispose();
  }

  private drawImage(canvas: SkCanvas, image: SkImage, blendMode: BlendMode): void {
    const paint = Skia.Paint();
    // Anti-aliased edges would show as seams between tiles.
    paint.setAntiAlias(false);
    if (blendMode !== BlendMode.SrcOver) paint.setBlendMode(blendMode);
    const target = getSkiaRect(this.bounds);
    canvas.drawImageRectOptions(
      image,
      IMAGE_RECT,
      target,
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
    paint.dispose();
  }
}
