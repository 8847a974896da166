import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { intersectBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import type { Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { concatMatrix } from './skiaGeometry';
import { getTileAddresses, type TileAddress } from './tiles/tileGrid';
import { UNDERLAY_TILE_SIZE, type UnderlaySource } from './UnderlaySource';

/** Returns the tiles that show `bounds` of the sheet at `pixelScale` image pixels per sheet pixel. */
export function getUnderlayTileAddresses(
  underlay: Underlay,
  source: UnderlaySource,
  bounds: Bounds,
  pixelScale: number,
): TileAddress[] {
  // A level may be magnified by up to 2^0.25, which keeps a screenful of tiles within the cache.
  const idealLevel = Math.ceil(Math.log2(pixelScale * underlay.placement.scale) - 0.25);
  const level = clamp(idealLevel, source.minLevel, source.maxLevel);
  const visible = transformBounds(bounds, invertMatrix(getPlacementMatrix(underlay.placement)));
  const sourceBounds = { minX: 0, minY: 0, maxX: underlay.widthPx, maxY: underlay.heightPx };
  const clipped = intersectBounds(visible, sourceBounds);
  return getTileAddresses(clipped, level, UNDERLAY_TILE_SIZE / 2 ** level);
}

/**
 * Draws one tile on a canvas in sheet coordinates, at the underlay's opacity. A tile that is
 * reduced to less than half its size needs a `mipmapMode`, or its thin lines are skipped.
 */
export function drawUnderlayTile(
  canvas: SkCanvas,
  underlay: Underlay,
  { level, column, row }: TileAddress,
  image: SkImage,
  mipmapMode = MipmapMode.None,
): void {
  const paint = Skia.Paint();
  // Anti-aliased edges would show as seams between tiles.
  paint.setAntiAlias(false);
  paint.setAlphaf(underlay.opacity / 100);
  canvas.save();
  concatMatrix(canvas, getPlacementMatrix(underlay.placement));
  canvas.scale(2 ** -level, 2 ** -level);
  const [x, y] = [column * UNDERLAY_TILE_SIZE, row * UNDERLAY_TILE_SIZE];
  canvas.drawImageOptions(image, x, y, FilterMode.Linear, mipmapMode, paint);
  canvas.restore();
  paint.dispose();
}
