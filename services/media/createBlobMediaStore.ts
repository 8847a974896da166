import { fromByteArray, toByteArray } from 'base64-js';

import { ApiError } from '@/core/api/ApiError';
import { ASSET_PART_BYTE_COUNT } from '@/core/sync/limits';
import type { Hashing } from '@/services/hashing/Hashing';
import type { SyncClient } from '@/services/sync/SyncClient';
import { runInSlices } from '@/utils/runInSlices';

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

/** Returns the offset after the decoded bytes. */
function* decodeBase64(text: string, target: Uint8Array, offset: number): Generator<void, number> {
  for (let start = 0; start < text.length; start += SLICE_CHARACTER_COUNT) {
    const slice = toByteArray(text.slice(start, start + SLICE_CHARACTER_COUNT));
    target.set(slice, offset);
    offset += slice.length;
    yield;
  }
  return offset;
}

/** Stores an asset as blobs, one request for each part. An interrupted upload resumes. */
export function createBlobMediaStore(client: SyncClient, hashing: Hashing): MediaStore {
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
      const bytes = new Uint8Array(index.byteCount);
      let offset = 0;
      for (const hash of index.partHashes) {
        const { blobs } = await client.callFunction('blobDownload', () => ({
          hashes: [hash],
          encoding: 'base64',
        }));
        if (blobs.length === 0) throw new ApiError('notFound');
        offset = await runInSlices(decodeBase64(blobs[0].data, bytes, offset));
      }
      return bytes;
    },

    async remove(assetId) {
      await client.callFunction('assetRemove', () => ({ assetId }));
    },
  };
}
