import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';

import { uniteBounds } from '@/core/geometry/bounds';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import type { Plane } from './planes';
import { BITMAP_BYTE_COUNT, INK_TILE_SIZE, type TileBitmap } from './TileBitmap';
import { getTileBounds, type TileAddress } from './tileGrid';

/** Charged to the budget for an empty tile, which bounds their number. */
const MIN_BYTE_COUNT = 64 * 1024;
/** In image pixels: how far anti-aliasing reaches beyond an element's bounds. */
const ANTI_ALIAS_MARGIN = 2;

/** Image pixels per sheet pixel. Levels are half an octave apart. */
function getLevelScale(level: number): number {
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

export interface Damage {
  readonly bounds: Bounds;
  /** Set when the only changes are these new elements on top of all others. */
  readonly appended: readonly SheetElement[] | null;
}

/**
 * A plane's pixels in one square. Any stack of normal and multiply ink maps a backdrop b to
 * b × multiplier + color, so a tile with multiply ink holds both as opaque bitmaps. Any other tile
 * holds only a translucent `color`, and one that has never had ink holds neither.
 */
export class InkTile {
  readonly bounds: Bounds;
  /** Image pixels per sheet pixel. */
  readonly pixelScale: number;
  /** ANTI_ALIAS_MARGIN in sheet pixels. */
  readonly margin: number;
  color: TileBitmap | null = null;
  multiplier: TileBitmap | null = null;
  /** What is left to render. Null when the tile is up to date. */
  damage: Damage | null;
  /** False until the first rendering has finished. */
  isDrawable = false;

  constructor(
    readonly plane: Plane,
    address: TileAddress,
  ) {
    this.bounds = getTileBounds(address, getInkTileSpan(address.level));
    this.pixelScale = getLevelScale(address.level);
    this.margin = ANTI_ALIAS_MARGIN / this.pixelScale;
    this.damage = { bounds: this.bounds, appended: null };
  }

  get byteCount(): number {
    const bitmapCount = Number(this.color !== null) + Number(this.multiplier !== null);
    return Math.max(MIN_BYTE_COUNT, bitmapCount * BITMAP_BYTE_COUNT);
  }

  addDamage(bounds: Bounds, appendedElement: SheetElement | null): void {
    const earlier = this.damage ? this.damage.appended : [];
    this.damage = {
      bounds: uniteBounds(this.damage?.bounds ?? null, bounds),
      appended: earlier && appendedElement && [...earlier, appendedElement],
    };
  }

  /** Shows the rendered damage. */
  publish(): void {
    this.color?.publish();
    this.multiplier?.publish();
    this.damage = null;
    this.isDrawable = true;
  }

  /** Draws the last published pixels on a canvas in sheet coordinates. */
  draw(canvas: SkCanvas): void {
    const { color, multiplier, bounds } = this;
    multiplier?.draw(canvas, bounds, BlendMode.Modulate);
    color?.draw(canvas, bounds, multiplier?.isPublished ? BlendMode.Plus : BlendMode.SrcOver);
  }

  dispose(): void {
    this.color?.dispose();
    this.multiplier?.dispose();
  }
}
