import type { MapTiles } from '@/services/maps/MapTiles';

export interface SampleMapState {
  /** Makes every tile request fail, as without a network. */
  isMapOffline: boolean;
}

/** Serves a generated town that covers the whole world. */
export function createSampleMapTiles(
  tileSidePx: number,
  state: SampleMapState = { isMapOffline: false },
): MapTiles {
  return {
    attribution: 'Sample map, not a real place',
    maxZoom: 19,
    async fetchTile(tile) {
      if (state.isMapOffline) throw new TypeError('Network request failed');
      // In the browser, Skia cannot be imported before CanvasKit has loaded.
      const { renderStreetTile } = await import('./renderStreetTile');
      return renderStreetTile(tile, tileSidePx);
    },
  };
}
