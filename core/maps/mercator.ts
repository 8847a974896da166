'worklet';

import type { Point } from '@/types/geometry';
import type { GeoPoint, MapCamera } from '@/types/maps';
import { clamp } from '@/utils/clamp';

export const MAP_TILE_SIZE = 256;

const MIN_ZOOM = 3;
/** Keeps the center within about 84° of the equator, and so a capture inside the world. */
const MIN_Y = 0.03;

export function getWorldSize(zoom: number): number {
  return MAP_TILE_SIZE * 2 ** zoom;
}

export function createMapCamera({ latitude, longitude }: GeoPoint, zoom: number): MapCamera {
  const y = 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI);
  return { x: longitude / 360 + 0.5, y: clamp(y, MIN_Y, 1 - MIN_Y), zoom };
}

export function getGeoPoint({ x, y }: Point): GeoPoint {
  return {
    latitude: (Math.atan(Math.sinh(2 * Math.PI * (0.5 - y))) * 180) / Math.PI,
    longitude: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Moves the map by `change` points. x is not wrapped, so that tiles keep their positions. */
export function panMap({ x, y, zoom }: MapCamera, change: Point): MapCamera {
  const worldSize = getWorldSize(zoom);
  const nextY = clamp(y - change.y / worldSize, MIN_Y, 1 - MIN_Y);
  return { x: x - change.x / worldSize, y: nextY, zoom };
}

/** Magnifies by `factor` about `focus`, in points from the center. */
export function zoomMap(
  camera: MapCamera,
  factor: number,
  focus: Point,
  maxZoom: number,
): MapCamera {
  const centered = panMap(camera, { x: -focus.x, y: -focus.y });
  const zoom = clamp(camera.zoom + Math.log2(factor), MIN_ZOOM, maxZoom);
  return panMap({ x: centered.x, y: centered.y, zoom }, focus);
}
