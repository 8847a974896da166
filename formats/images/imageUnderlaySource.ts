import type { TileAddress } from '@/rendering/tiles/tileGrid';
import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { FileStore } from '@/services/files/FileStore';
import type { ImageEncoder } from '@/services/images/ImageEncoder';
import type { Library } from '@/storage/projects/Library';
import type { Underlay } from '@/types/document';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { UserFacingError } from '@/utils/UserFacingError';

import {
  buildTilePyramid,
  getMinLevel,
  getTilePath,
  readTile,
  type BuildOptions,
  type TilePyramid,
} from './buildTilePyramid';

export interface AssetAccess {
  readonly files: FileStore;
  readonly imageEncoder: ImageEncoder;
  readonly library: Pick<Library, 'addAsset' | 'getAssetPath' | 'cacheDirectory'>;
}

/** A build decodes a whole image, so the app runs one at a time. */
const enqueueBuild = createTaskQueue();

function getPyramid(underlay: Underlay, { files, library }: AssetAccess): TilePyramid {
  return {
    files,
    directory: `${library.cacheDirectory}/tiles/${underlay.assetId}`,
    size: { width: underlay.widthPx, height: underlay.heightPx },
  };
}

async function buildIfMissing(
  underlay: Underlay,
  access: AssetAccess,
  address: TileAddress,
  options?: BuildOptions,
): Promise<void> {
  const { files, imageEncoder, library } = access;
  const pyramid = getPyramid(underlay, access);
  const tilePath = getTilePath(pyramid, address);
  if (await files.exists(tilePath)) return;
  await enqueueBuild(async () => {
    // An earlier build in the queue may have written the tile.
    if (await files.exists(tilePath)) return;
    const assetPath = library.getAssetPath(underlay.assetId);
    if (!(await files.exists(assetPath))) {
      throw new UserFacingError(`The image “${underlay.name}” isn't on this device.`);
    }
    await buildTilePyramid(pyramid, await files.read(assetPath), imageEncoder, options);
  });
}

/** Builds the tiles ahead of their first use. The preview is the last tile that a build writes. */
export function prepareImageTiles(
  underlay: Underlay,
  access: AssetAccess,
  options: BuildOptions,
): Promise<void> {
  const level = getMinLevel(getPyramid(underlay, access).size);
  return buildIfMissing(underlay, access, { level, column: 0, row: 0 }, options);
}

/** Serves an image asset from tile files, and builds them again when the system has removed them. */
export function createImageUnderlaySource(underlay: Underlay, access: AssetAccess): UnderlaySource {
  const pyramid = getPyramid(underlay, access);
  return {
    minLevel: getMinLevel(pyramid.size),
    maxLevel: 0,
    async loadTile(level, column, row) {
      await buildIfMissing(underlay, access, { level, column, row });
      return readTile(pyramid, { level, column, row });
    },
  };
}
