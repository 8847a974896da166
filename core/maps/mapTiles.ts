import type { Bounds, Size } from '@/types/geometry';
import type { MapCamera } from '@/types/maps';

import { getWorldSize, MAP_TILE_SIZE } from './mercator';

export interface MapTile {
  readonly zoom: number;
  /** Beyond the antimeridian it leaves 0..2^zoom - 1. See `wrapTile`. */
  readonly column: number;
  readonly row: number;
}

export function wrapTile(tile: MapTile): MapTile {
  const columnCount = 2 ** tile.zoom;
  return { ...tile, column: ((tile.column % columnCount) + columnCount) % columnCount };
}

/** What a view of `size` points shows, in whole world pixels of `tileZoom`. */
export function getPixelBounds(camera: MapCamera, size: Size, tileZoom: number): Bounds {
  const worldSize = getWorldSize(tileZoom);
  const width = Math.round(size.width * 2 ** (tileZoom - camera.zoom));
  const height = Math.round(size.height * 2 ** (tileZoom - camera.zoom));
  const minX = Math.round(camera.x * worldSize - width / 2);
  const minY = Math.round(camera.y * worldSize - height / 2);
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** The tiles that cover `bounds`, which is in world pixels of `zoom`. */
export function listMapTiles({ minX, minY, maxX, maxY }: Bounds, zoom: number): MapTile[] {
  const tiles: MapTile[] = [];
  const rowLimit = Math.min(2 ** zoom, maxY / MAP_TILE_SIZE);
  for (let row = Math.max(0, Math.floor(minY / MAP_TILE_SIZE)); row < rowLimit; row++) {
    for (let column = Math.floor(minX / MAP_TILE_SIZE); column < maxX / MAP_TILE_SIZE; column++) {
      tiles.push({ zoom, column, row });
    }
  }
  return tiles;
}
