import { isStorageFull, toSaveError } from '@/storage/records/storageErrors';
import type { Underlay } from '@/types/document';
import { throwIfAborted } from '@/utils/runInSlices';

import type { BuildOptions } from './buildTilePyramid';
import { prepareImageTiles, type AssetAccess } from './imageUnderlaySource';

/** Stores a JPEG or PNG image as an asset, and returns the visible, locked underlay that shows it. */
export async function storeUnderlay(
  bytes: Uint8Array,
  properties: Omit<Underlay, 'assetId' | 'visible' | 'locked' | 'opacity'>,
  access: AssetAccess,
  options: BuildOptions,
): Promise<Underlay> {
  throwIfAborted(options.signal);
  const assetId = await access.library.addAsset(bytes);
  const underlay = { ...properties, assetId, visible: true, locked: true, opacity: 100 };
  await prepareImageTiles(underlay, access, options).catch((error: unknown) => {
    throw isStorageFull(error) ? toSaveError(error) : error;
  });
  throwIfAborted(options.signal);
  return underlay;
}
