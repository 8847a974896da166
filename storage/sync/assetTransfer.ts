import { ApiError } from '@/core/api/ApiError';
import type { BaseRecord } from '@/core/records/accountRecord';
import type { MediaStore } from '@/services/media/MediaStore';
import type { LibraryContext } from '@/storage/projects/LibraryContext';

/** An asset has no name or type of its own. What refers to it says how to read it. */
const ASSET_MIME = 'application/octet-stream';

/** Values are immutable, so each poll searches only the records that have changed. */
const assetIdsByValue = new WeakMap<BaseRecord, ReadonlySet<string>>();

export async function listMissingAssetIds(context: LibraryContext): Promise<Set<string>> {
  const assetIds = new Set<string>();
  for (const { value } of context.records.table.getValues()) {
    if (!value) continue;
    const valueAssetIds =
      assetIdsByValue.get(value) ?? (await context.listAvailableReferences(value)).assetIds;
    assetIdsByValue.set(value, valueAssetIds);
    valueAssetIds.forEach((assetId) => assetIds.add(assetId));
  }
  for (const assetId of assetIds) {
    if (await context.assets.isPresent(assetId)) assetIds.delete(assetId);
  }
  return assetIds;
}

export async function uploadAsset(
  context: LibraryContext,
  mediaStore: MediaStore,
  assetId: string,
): Promise<void> {
  // A project can be duplicated before its asset arrives. The device that has the file uploads it.
  if (await context.assets.isPresent(assetId)) {
    const bytes = await context.options.files.read(context.assets.getPath(assetId));
    await mediaStore.put(assetId, bytes, ASSET_MIME);
  }
  await context.runExclusive(() => context.syncQueue.uploads.remove(assetId));
}

/** Does nothing while the device that added the asset has not uploaded it. */
export async function downloadAsset(
  context: LibraryContext,
  mediaStore: MediaStore,
  assetId: string,
  signal: AbortSignal,
): Promise<void> {
  try {
    const bytes = await mediaStore.get(assetId);
    if (!signal.aborted) await context.assets.add(bytes, assetId);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
  }
}
