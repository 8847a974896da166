import type { MapTile } from '@/core/maps/mapTiles';

/** A provider of square Web Mercator raster tiles. */
export interface MapTiles {
  /** Shown on the map and in every export of it. */
  readonly attribution: string;
  readonly maxZoom: number;
  /** Resolves to an encoded image. `tile.column` is in 0..2^zoom - 1. */
  fetchTile(tile: MapTile): Promise<Uint8Array>;
}
