import { FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { createSheet } from '@/core/document/createSheet';
import { getAttributionPrimitives, getNorthArrowPrimitives } from '@/core/maps/mapMarkings';
import { listMapTiles, type MapTile } from '@/core/maps/mapTiles';
import { getGeoPoint, MAP_TILE_SIZE } from '@/core/maps/mercator';
import { getCaptureArea, getCaptureImage } from '@/core/maps/planCapture';
import { fitToStandardRatio } from '@/core/units/fitToStandardRatio';
import type { BuildOptions } from '@/formats/images/buildTilePyramid';
import { encodeAndDispose } from '@/formats/images/encodeAndDispose';
import type { AssetAccess } from '@/formats/images/imageUnderlaySource';
import { storeUnderlay } from '@/formats/images/storeUnderlay';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { measureTextWidth } from '@/rendering/drawText';
import type { InkResources } from '@/rendering/InkResources';
import { openImage, renderImage } from '@/rendering/renderImage';
import type { MapTiles } from '@/services/maps/MapTiles';
import type { Sheet } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { MapCamera } from '@/types/maps';
import type { Units } from '@/types/units';
import { runInSlices } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import { loadMapTile, TILE_FAILURE_MESSAGE, type TileImage } from './loadMapTile';

const PARALLEL_REQUEST_COUNT = 6;

interface CaptureRequest {
  readonly name: string;
  readonly camera: MapCamera;
  /** In points, about the camera's center. */
  readonly frameSize: Size;
  readonly units: Units;
}

interface CaptureDependencies extends AssetAccess {
  readonly mapTiles: MapTiles;
  readonly inkResources: InkResources;
}

async function loadTiles(
  mapTiles: MapTiles,
  tiles: readonly MapTile[],
  { signal, onProgress }: BuildOptions,
): Promise<TileImage[]> {
  const images: TileImage[] = [];
  while (images.length < tiles.length) {
    const batch = tiles.slice(images.length, images.length + PARALLEL_REQUEST_COUNT);
    images.push(...(await Promise.all(batch.map((tile) => loadMapTile(mapTiles, tile, signal)))));
    onProgress?.(images.length / tiles.length);
  }
  return images;
}

function drawTile(canvas: SkCanvas, bytes: Uint8Array, x: number, y: number, sidePx: number): void {
  const image = openImage(bytes);
  if (!image) throw new UserFacingError(TILE_FAILURE_MESSAGE);
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = Skia.XYWHRect(x, y, sidePx, sidePx);
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None);
  image.dispose();
}

/** Returns a sheet at a standard ratio with the framed area as its underlay. Any failed tile rejects. */
export async function captureMap(
  { name, camera, frameSize, units }: CaptureRequest,
  dependencies: CaptureDependencies,
  { signal, onProgress }: BuildOptions = {},
): Promise<Sheet> {
  const { mapTiles, imageEncoder, inkResources } = dependencies;
  const { attribution, maxZoom } = mapTiles;
  const getHalfOptions = (start: number): BuildOptions => ({
    signal,
    onProgress: (fraction) => onProgress?.(start + fraction / 2),
  });
  const center = getGeoPoint(camera);
  const area = getCaptureArea(camera, frameSize, maxZoom);
  const tiles = listMapTiles(area.bounds, area.tileZoom);
  const tileImages = await loadTiles(mapTiles, tiles, getHalfOptions(0));
  const plan = getCaptureImage(area, center.latitude, tileImages[0].widthPx);
  const { width, height, density } = plan;

  function* drawMap(canvas: SkCanvas): Generator<void, void> {
    canvas.clear(Skia.Color('white'));
    for (const [index, { column, row }] of tiles.entries()) {
      const x = (column * MAP_TILE_SIZE - area.bounds.minX) * density;
      const y = (row * MAP_TILE_SIZE - area.bounds.minY) * density;
      yield drawTile(canvas, tileImages[index].bytes, x, y, MAP_TILE_SIZE * density);
    }
    const bounds = { minX: 0, minY: 0, maxX: width, maxY: height };
    const label = getAttributionPrimitives(attribution, bounds, 'right', (run) =>
      measureTextWidth(run, inkResources),
    );
    drawPrimitives(canvas, [...getNorthArrowPrimitives(plan), ...label], inkResources);
  }

  const image = await renderImage(plan, (canvas) => runInSlices(drawMap(canvas), signal));
  const bytes = await encodeAndDispose(image, tileImages[0].format, imageEncoder);

  const { scale, scaleRatio } = fitToStandardRatio(plan, plan.metersPerPixel, units);
  const underlay = await storeUnderlay(
    bytes,
    {
      type: 'map',
      name,
      widthPx: width,
      heightPx: height,
      placement: { x: 0, y: 0, scale, angleRadians: 0 },
      map: { ...center, zoom: area.tileZoom, attribution },
    },
    dependencies,
    getHalfOptions(0.5),
  );
  return createSheet({ name, scaleRatio, units, underlay });
}
