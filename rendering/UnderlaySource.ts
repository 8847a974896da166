import type { SkImage } from '@shopify/react-native-skia';

/** The side of an underlay tile in image pixels. Tiles at the right and bottom edges are smaller. */
export const UNDERLAY_TILE_SIZE = 1024;

/**
 * An underlay's pixels as a pyramid of tiles. At `level`, one source pixel is 2^level image pixels,
 * so the tile at (column, row) starts at source pixel (column, row) × UNDERLAY_TILE_SIZE / 2^level.
 */
export interface UnderlaySource {
  /** The level at which the whole source fits one tile: the preview. */
  readonly minLevel: number;
  /** The sharpest level: 0 for an image, and higher for a vector page. */
  readonly maxLevel: number;
  /** Resolves to a decoded raster image, which the caller disposes of. */
  loadTile(level: number, column: number, row: number): Promise<SkImage>;
}
