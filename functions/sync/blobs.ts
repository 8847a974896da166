import { createHash } from 'node:crypto';

import { ApiError } from '@/core/api/ApiError';
import type { ReadManifest } from '@/core/records/references';
import { decodeManifest } from '@/core/records/sheetManifest';
import { BATCH_BYTE_COUNT, MAX_BLOB_BYTE_COUNT } from '@/core/sync/limits';
import type { SyncReplies, SyncRequests, TransferredBlob } from '@/core/sync/protocol';

import { AccountUpdate, DOCUMENT_OVERHEAD_BYTE_COUNT, type SyncAccount } from './SyncAccount';
import type { SyncReader } from './SyncDatabase';

export async function findMissingIds(
  reader: SyncReader,
  collection: 'blobs' | 'assets',
  ids: readonly string[],
): Promise<string[]> {
  const documents = await reader.getMany(collection, ids);
  return ids.filter((_id, index) => documents[index] === null);
}

export function createManifestReader(reader: SyncReader): ReadManifest {
  return async (hash) => {
    const [content] = await reader.getMany('blobContents', [hash]);
    try {
      return content && decodeManifest(content.bytes.toString());
    } catch (error) {
      const cause = `Blob ${hash} is not a valid manifest: ${String(error)}`;
      throw new ApiError('invalidRequest', undefined, { cause });
    }
  };
}

function decodeBlob({ hash, encoding, data }: TransferredBlob): Buffer {
  const bytes = Buffer.from(data, encoding);
  if (bytes.length > MAX_BLOB_BYTE_COUNT) throw new ApiError('tooLarge');
  const actualHash = createHash('sha256').update(bytes).digest('hex');
  if (actualHash !== hash) {
    throw new ApiError('invalidRequest', undefined, {
      cause: `hash must be ${actualHash}, got ${hash}`,
    });
  }
  return bytes;
}

export async function storeBlobs(
  { database, now }: SyncAccount,
  request: SyncRequests['blobUpload'],
): Promise<SyncReplies['blobUpload']> {
  const blobs = request.blobs.map((blob) => ({ ...blob, bytes: decodeBlob(blob) }));
  const hashes = blobs.map((blob) => blob.hash);
  return database.runTransaction(async (transaction) => {
    const update = await AccountUpdate.begin(transaction, now());
    const missingHashes = await findMissingIds(transaction, 'blobs', hashes);
    const newBlobs = blobs
      .filter((blob) => missingHashes.includes(blob.hash))
      .map((blob) => ({ ...blob, byteCount: DOCUMENT_OVERHEAD_BYTE_COUNT + blob.bytes.length }));
    const totalByteCount = newBlobs.reduce((sum, blob) => sum + blob.byteCount, 0);
    if (!update.hasRoomFor(totalByteCount)) return { status: 'refused', refusal: 'storageLimit' };

    for (const { hash, bytes, byteCount } of newBlobs) {
      transaction.set('blobs', hash, { byteCount, createdAt: update.now });
      transaction.set('blobContents', hash, { bytes });
    }
    update.addBytes(totalByteCount);
    update.commit();
    return { status: 'stored' };
  });
}

export async function readBlobs(
  { database }: SyncAccount,
  { hashes, encoding }: SyncRequests['blobDownload'],
): Promise<SyncReplies['blobDownload']> {
  const documents = await database.getMany('blobs', hashes);
  const batchHashes: string[] = [];
  let byteCount = 0;
  for (const [index, document] of documents.entries()) {
    if (!document || byteCount >= BATCH_BYTE_COUNT) continue;
    batchHashes.push(hashes[index]);
    byteCount += document.byteCount;
  }
  const contents = await database.getMany('blobContents', batchHashes);
  const blobs = contents.flatMap((content, index) => {
    if (!content) return [];
    return { hash: batchHashes[index], encoding, data: content.bytes.toString(encoding) };
  });
  return { blobs };
}
