import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import { ApiError } from '@/core/api/ApiError';
import { ASSET_PART_BYTE_COUNT } from '@/core/sync/limits';
import type { FilePath } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/sync/SyncClient';
import { runInSlices } from '@/utils/runInSlices';
import { splitText } from '@/utils/splitText';

import type { MediaStore } from './MediaStore';

/** A multiple of 3, so that the base64 of consecutive slices can be concatenated. */
const SLICE_BYTE_COUNT = 24 * 1024;
const SLICE_CHARACTER_COUNT = (SLICE_BYTE_COUNT / 3) * 4;

/** Returns views, so the asset is in memory once. */
function splitBytes(bytes: Uint8Array, partByteCount: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / partByteCount) }, (_, index) =>
    bytes.subarray(index * partByteCount, (index + 1) * partByteCount),
  );
}

function* encodeBase64(bytes: Uint8Array): Generator<void, string> {
  const texts: string[] = [];
  for (const slice of splitBytes(bytes, SLICE_BYTE_COUNT)) {
    texts.push(fromByteArray(slice));
    yield;
  }
  return texts.join('');
}

function* decodeBase64(text: string): Generator<void, Uint8Array> {
  const slices: Uint8Array[] = [];
  for (const slice of splitText(text, SLICE_CHARACTER_COUNT)) {
    slices.push(toByteArray(slice));
    yield;
  }
  return concatBytes(...slices);
}

/**
 * Stores an asset as blobs, one request for each part, so an interrupted transfer resumes. A
 * download keeps its parts below `cacheDirectory` until it has all of them.
 */
export function createBlobMediaStore(
  client: SyncClient,
  cacheDirectory: FilePath,
  { files, hashing }: Pick<Services, 'files' | 'hashing'>,
): MediaStore {
  async function downloadPart(hash: string): Promise<Uint8Array> {
    const { blobs } = await client.callFunction('blobDownload', () => ({
      hashes: [hash],
      encoding: 'base64',
    }));
    if (blobs.length === 0) throw new ApiError('notFound');
    return runInSlices(decodeBase64(blobs[0].data));
  }

  async function loadPart(directory: FilePath, hash: string): Promise<Uint8Array> {
    const path: FilePath = `${directory}/${hash}`;
    if (await files.exists(path)) return files.read(path);
    const part = await downloadPart(hash);
    await files.write(path, part);
    return part;
  }

  return {
    async put(assetId, bytes, mime) {
      const parts = splitBytes(bytes, ASSET_PART_BYTE_COUNT);
      const partHashes: string[] = [];
      for (const part of parts) partHashes.push(await hashing.computeSha256(part.slice()));
      const index = { mime, byteCount: bytes.length, partHashes };
      for (;;) {
        const reply = await client.callFunction('assetPut', () => ({ assetId, index }));
        if (reply.status === 'stored') return assetId;
        for (const hash of reply.hashes) {
          const data = await runInSlices(encodeBase64(parts[partHashes.indexOf(hash)]));
          await client.callFunction('blobUpload', () => ({
            blobs: [{ hash, encoding: 'base64', data }],
          }));
        }
      }
    },

    async get(assetId) {
      const { index } = await client.callFunction('assetGet', () => ({ assetId }));
      if (!index) throw new ApiError('notFound');
      const directory: FilePath = `${cacheDirectory}/downloads/${assetId}`;
      const bytes = new Uint8Array(index.byteCount);
      let offset = 0;
      for (const hash of index.partHashes) {
        const part = await loadPart(directory, hash);
        bytes.set(part, offset);
        offset += part.length;
      }
      // The caller verifies the hash of `bytes`. After a mismatch, no damaged part is used again.
      await files.remove(directory);
      return bytes;
    },

    async remove(assetId) {
      await client.callFunction('assetRemove', () => ({ assetId }));
    },
  };
}
