import { wrapTile, type MapTile } from '@/core/maps/mapTiles';
import { readImageHeader } from '@/formats/images/readImageHeader';
import type { MapTiles } from '@/services/maps/MapTiles';
import { throwIfAborted } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

const RETRY_DELAYS_MS = [300, 1000];

export const TILE_FAILURE_MESSAGE =
  "Part of the map didn't load, so nothing was captured. Check your connection and try again.";

export interface TileImage {
  readonly bytes: Uint8Array;
  readonly format: string;
  readonly widthPx: number;
}

/** Tries three times. A reply that is no image, such as a Wi-Fi login page, is a failure too. */
export async function loadMapTile(
  mapTiles: MapTiles,
  tile: MapTile,
  signal?: AbortSignal,
): Promise<TileImage> {
  for (let retryIndex = 0; ; retryIndex++) {
    throwIfAborted(signal);
    try {
      const bytes = await mapTiles.fetchTile(wrapTile(tile));
      const { format, widthPx } = readImageHeader(bytes);
      return { bytes, format, widthPx };
    } catch (cause) {
      if (retryIndex === RETRY_DELAYS_MS.length) {
        throw new UserFacingError(TILE_FAILURE_MESSAGE, { cause });
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[retryIndex]));
    }
  }
}
