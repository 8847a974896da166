import type { Bounds, Size } from '@/types/geometry';
import type { MapCamera } from '@/types/maps';

import { getMetersPerPixel } from './getMetersPerPixel';
import { getPixelBounds } from './mapTiles';
import { getGeoPoint, MAP_TILE_SIZE } from './mercator';

/** Mercator's scale changes with latitude: at 60°, by 0.3% from the center to the edge of this. */
const MAX_SIDE_METERS = 20_000;
/** In world pixels. It limits a capture to 81 tiles. */
const MAX_SIDE_PX = 2048;
/** A smaller image is enlarged, so that its north arrow and attribution are sharp. */
const MIN_IMAGE_SIDE_PX = 1024;

export interface CaptureArea {
  readonly tileZoom: number;
  /** In world pixels of `tileZoom`. */
  readonly bounds: Bounds;
}

export interface CaptureImage extends Size {
  /** Image pixels per world pixel. */
  readonly density: number;
  readonly metersPerPixel: number;
}

export function getAreaSizeMeters(camera: MapCamera, frameSize: Size): Size {
  const metersPerPoint = getMetersPerPixel(getGeoPoint(camera).latitude, camera.zoom);
  return { width: frameSize.width * metersPerPoint, height: frameSize.height * metersPerPoint };
}

export function isAreaTooLarge({ width, height }: Size): boolean {
  return Math.max(width, height) > MAX_SIDE_METERS;
}

/** Chooses the sharpest tiles for the frame. */
export function getCaptureArea(camera: MapCamera, frameSize: Size, maxZoom: number): CaptureArea {
  const zoomGain = Math.log2(MAX_SIDE_PX / Math.max(frameSize.width, frameSize.height));
  const tileZoom = Math.min(maxZoom, Math.floor(camera.zoom + zoomGain));
  return { tileZoom, bounds: getPixelBounds(camera, frameSize, tileZoom) };
}

/** A tile covers the same ground whatever `tileImageSidePx` is. */
export function getCaptureImage(
  { tileZoom, bounds }: CaptureArea,
  latitudeDegrees: number,
  tileImageSidePx: number,
): CaptureImage {
  const [width, height] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  const density = Math.max(
    Math.min(2, Math.ceil(tileImageSidePx / MAP_TILE_SIZE)),
    Math.ceil(MIN_IMAGE_SIDE_PX / Math.max(width, height)),
  );
  const metersPerPixel = getMetersPerPixel(latitudeDegrees, tileZoom) / density;
  return { width: width * density, height: height * density, density, metersPerPixel };
}
