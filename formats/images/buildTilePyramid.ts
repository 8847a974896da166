import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import { decodeImage, openImage, renderImage } from '@/rendering/renderImage';
import { getTileAddresses, type TileAddress } from '@/rendering/tiles/tileGrid';
import { UNDERLAY_TILE_SIZE as TILE_SIZE } from '@/rendering/UnderlaySource';
import type { FilePath, FileStore } from '@/services/files/FileStore';
import type { ImageEncoder } from '@/services/images/ImageEncoder';
import type { Size } from '@/types/geometry';
import { throwIfAborted } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { encodeAndDispose } from './encodeAndDispose';
import { readImageHeader } from './readImageHeader';

/**
 * Skia keeps no decoded copy of a large image, so each draw decodes it again. Tiles are cut from
 * bands of at most this many tiles, or 64 MB, which trades memory against the number of decodes.
 */
const MAX_BAND_TILE_COUNT = 16;
const DAMAGED_MESSAGE = "This sheet's image is damaged and can't be shown.";

export interface TilePyramid {
  readonly files: FileStore;
  readonly directory: FilePath;
  /** Of level 0, in pixels. */
  readonly size: Size;
}

export interface BuildOptions {
  readonly signal?: AbortSignal;
  /** `fraction` is in 0..1. */
  readonly onProgress?: (fraction: number) => void;
}

type TileWriter = (address: TileAddress, tile: SkImage) => Promise<void>;

export function getMinLevel({ width, height }: Size): number {
  return Math.min(0, Math.floor(Math.log2(TILE_SIZE / Math.max(width, height))));
}

export function getTilePath(pyramid: TilePyramid, { level, column, row }: TileAddress): FilePath {
  return `${pyramid.directory}/${-level}-${column}-${row}`;
}

/** The caller disposes of the image. */
export async function readTile(pyramid: TilePyramid, address: TileAddress): Promise<SkImage> {
  const tile = await decodeImage(await pyramid.files.read(getTilePath(pyramid, address)));
  if (!tile) throw new UserFacingError(DAMAGED_MESSAGE);
  return tile;
}

function getLevelAddresses({ width, height }: Size, level: number): TileAddress[] {
  const bounds = { minX: 0, minY: 0, maxX: width, maxY: height };
  return getTileAddresses(bounds, level, TILE_SIZE / 2 ** level);
}

export function getTileSize({ width, height }: Size, { level, column, row }: TileAddress): Size {
  return {
    width: Math.min(TILE_SIZE, Math.ceil(width * 2 ** level) - column * TILE_SIZE),
    height: Math.min(TILE_SIZE, Math.ceil(height * 2 ** level) - row * TILE_SIZE),
  };
}

async function writeFullSizeTiles(image: SkImage, size: Size, write: TileWriter): Promise<void> {
  const addresses = getLevelAddresses(size, 0);
  const bandRowCount = Math.floor(MAX_BAND_TILE_COUNT / Math.ceil(size.width / TILE_SIZE));
  for (let firstRow = 0; firstRow * TILE_SIZE < size.height; firstRow += bandRowCount) {
    const top = firstRow * TILE_SIZE;
    const height = Math.min(bandRowCount * TILE_SIZE, size.height - top);
    await yieldToEventLoop();
    const band = await renderImage({ ...size, height }, (canvas) =>
      canvas.drawImage(image, 0, -top),
    );
    try {
      await yieldToEventLoop();
      for (const address of addresses) {
        if (address.row < firstRow || address.row >= firstRow + bandRowCount) continue;
        const tile = await renderImage(getTileSize(size, address), (canvas) =>
          canvas.drawImage(band, -address.column * TILE_SIZE, top - address.row * TILE_SIZE),
        );
        await write(address, tile);
      }
    } finally {
      band.dispose();
    }
  }
}

/** Halves the tiles of the next sharper level, which averages every pixel of a thin line. */
function renderReducedTile(pyramid: TilePyramid, address: TileAddress): Promise<SkImage> {
  const children = getLevelAddresses(pyramid.size, address.level + 1).filter(
    ({ column, row }) =>
      Math.floor(column / 2) === address.column && Math.floor(row / 2) === address.row,
  );
  return renderImage(getTileSize(pyramid.size, address), async (canvas) => {
    for (const childAddress of children) {
      const child = await readTile(pyramid, childAddress);
      const source = { x: 0, y: 0, width: child.width(), height: child.height() };
      const destination = {
        x: ((childAddress.column % 2) * TILE_SIZE) / 2,
        y: ((childAddress.row % 2) * TILE_SIZE) / 2,
        width: Math.ceil(source.width / 2),
        height: Math.ceil(source.height / 2),
      };
      canvas.drawImageRectOptions(child, source, destination, FilterMode.Linear, MipmapMode.None);
      child.dispose();
      await yieldToEventLoop();
    }
  });
}

/** Writes every tile of the JPEG or PNG image in `bytes`, in that image's format. */
export async function buildTilePyramid(
  pyramid: TilePyramid,
  bytes: Uint8Array,
  imageEncoder: ImageEncoder,
  { signal, onProgress }: BuildOptions = {},
): Promise<void> {
  const { files, size } = pyramid;
  const { format } = readImageHeader(bytes);
  const reducedAddresses: TileAddress[] = [];
  for (let level = -1; level >= getMinLevel(size); level--) {
    reducedAddresses.push(...getLevelAddresses(size, level));
  }
  const tileCount = getLevelAddresses(size, 0).length + reducedAddresses.length;
  let writtenCount = 0;

  const writeTile: TileWriter = async (address, tile) => {
    await files.write(
      getTilePath(pyramid, address),
      await encodeAndDispose(tile, format, imageEncoder),
    );
    onProgress?.(++writtenCount / tileCount);
    await yieldToEventLoop();
    throwIfAborted(signal);
  };

  const image = openImage(bytes);
  if (!image) throw new UserFacingError(DAMAGED_MESSAGE);
  try {
    await writeFullSizeTiles(image, size, writeTile);
  } finally {
    image.dispose();
  }
  for (const address of reducedAddresses) {
    await writeTile(address, await renderReducedTile(pyramid, address));
  }
}
