import type { AssetIndex, SyncReplies, SyncRequests } from '@/core/sync/protocol';

import { findMissingIds } from './blobs';
import {
  AccountUpdate,
  DOCUMENT_OVERHEAD_BYTE_COUNT,
  readAccountDocument,
  type SyncAccount,
} from './SyncAccount';

export function getIndexByteCount(index: AssetIndex): number {
  return DOCUMENT_OVERHEAD_BYTE_COUNT + JSON.stringify(index).length;
}

/** Stores the asset once all of its parts are there. A device that downloads it verifies `assetId`. */
export async function putAsset(
  { database, now }: SyncAccount,
  { assetId, index }: SyncRequests['assetPut'],
): Promise<SyncReplies['assetPut']> {
  const checkedAccount = await readAccountDocument(database);
  const hashes = await findMissingIds(database, 'blobs', [...new Set(index.partHashes)]);
  if (hashes.length > 0) return { status: 'missingBlobs', hashes };

  return database.runTransaction(async (transaction) => {
    const update = await AccountUpdate.begin(transaction, now());
    update.requireNoSweepSince(checkedAccount);
    const [stored] = await transaction.getMany('assets', [assetId]);
    const addedByteCount =
      getIndexByteCount(index) - (stored ? getIndexByteCount(stored.index) : 0);
    if (!update.hasRoomFor(addedByteCount)) return { status: 'refused', refusal: 'storageLimit' };
    transaction.set('assets', assetId, { index, createdAt: update.now });
    update.addBytes(addedByteCount);
    // A new revision tells a running garbage collection that there are new references.
    update.assignRevision();
    update.commit();
    return { status: 'stored' };
  });
}

export async function getAsset(
  { database }: SyncAccount,
  { assetId }: SyncRequests['assetGet'],
): Promise<SyncReplies['assetGet']> {
  const [asset] = await database.getMany('assets', [assetId]);
  return { index: asset?.index ?? null };
}

/** Garbage collection then removes the parts that no other asset has. */
export function removeAsset(
  { database, now }: SyncAccount,
  { assetId }: SyncRequests['assetRemove'],
): Promise<SyncReplies['assetRemove']> {
  return database.runTransaction(async (transaction) => {
    const update = await AccountUpdate.begin(transaction, now());
    const [stored] = await transaction.getMany('assets', [assetId]);
    if (!stored) return {};
    transaction.delete('assets', assetId);
    update.addBytes(-getIndexByteCount(stored.index));
    update.commit({ sweepCount: update.previous.sweepCount + 1 });
    return {};
  });
}
