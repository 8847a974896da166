import { CorruptRecordError } from '@/core/records/recordText';
import { BATCH_BYTE_COUNT, MAX_BATCH_BLOB_COUNT } from '@/core/sync/limits';
import type { TransferredBlob } from '@/core/sync/protocol';
import type { SyncClient } from '@/services/sync/SyncClient';
import type { LibraryContext } from '@/storage/projects/LibraryContext';

export async function uploadBlobs(
  context: LibraryContext,
  client: SyncClient,
  hashes: readonly string[],
): Promise<void> {
  let blobs: TransferredBlob[] = [];
  let byteCount = 0;
  for (const [index, hash] of hashes.entries()) {
    const data = await context.blobs.read(hash);
    blobs.push({ hash, encoding: 'utf8', data });
    byteCount += data.length;
    const isFull = byteCount >= BATCH_BYTE_COUNT || blobs.length === MAX_BATCH_BLOB_COUNT;
    if (!isFull && index < hashes.length - 1) continue;
    await client.callFunction('blobUpload', () => ({ blobs }));
    blobs = [];
    byteCount = 0;
  }
}

/** Makes the blobs present and intact. Resolves to false when the server no longer has one. */
export async function downloadBlobs(
  context: LibraryContext,
  client: SyncClient,
  hashes: readonly string[],
): Promise<boolean> {
  const missingHashes = new Set<string>();
  for (const hash of hashes) {
    const isPresent = context.blobs.isIntact(hash) || (await context.blobs.find(hash)) !== null;
    if (!isPresent) missingHashes.add(hash);
  }
  while (missingHashes.size > 0) {
    const { blobs } = await client.callFunction('blobDownload', () => ({
      hashes: [...missingHashes].slice(0, MAX_BATCH_BLOB_COUNT),
      encoding: 'utf8',
    }));
    if (blobs.length === 0) return false;
    for (const { hash, data } of blobs) {
      const isExpected =
        missingHashes.delete(hash) && (await context.blobs.computeHash(data)) === hash;
      if (!isExpected) throw new CorruptRecordError(`Downloaded blob ${hash} has the wrong hash`);
    }
    const textsByHash = new Map(blobs.map(({ hash, data }) => [hash, data]));
    await context.runExclusive(() => context.blobs.write(textsByHash));
  }
  return true;
}
