import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FilePath, FileStore } from '@/services/files/FileStore';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { runInSlices } from '@/utils/runInSlices';

const HASH_STEP_BYTE_COUNT = 16_384;
const ASSET_ID_PATTERN = /^[0-9a-f]{64}$/;

function* hashBytes(bytes: Uint8Array): Generator<void, string> {
  const hash = sha256.create();
  for (let offset = 0; offset < bytes.length; offset += HASH_STEP_BYTE_COUNT) {
    hash.update(bytes.subarray(offset, offset + HASH_STEP_BYTE_COUNT));
    yield;
  }
  return bytesToHex(hash.digest());
}

/** Immutable files, each named by its SHA-256. */
export class AssetStore {
  /** Until the next launch, an unfinished import or an undo history may still need these. */
  private readonly retainedIds = new Set<string>();
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly files: FileStore,
    private readonly directory: FilePath,
  ) {}

  getPath(assetId: string): FilePath {
    return `${this.directory}/${assetId}`;
  }

  retain(assetIds: readonly string[]): void {
    assetIds.forEach((assetId) => this.retainedIds.add(assetId));
  }

  async add(bytes: Uint8Array): Promise<string> {
    const assetId = await runInSlices(hashBytes(bytes));
    const path = this.getPath(assetId);
    this.retain([assetId]);
    await this.enqueue(async () => {
      if (!(await this.files.exists(path))) await this.files.write(path, bytes);
    });
    return assetId;
  }

  /** Removes the assets that are neither in `referencedIds` nor retained, and returns the others. */
  removeUnreferenced(referencedIds: ReadonlySet<string>): Promise<string[]> {
    return this.enqueue(async () => {
      const names = await this.files.list(this.directory);
      const keptIds: string[] = [];
      for (const assetId of names.filter((name) => ASSET_ID_PATTERN.test(name))) {
        if (referencedIds.has(assetId) || this.retainedIds.has(assetId)) keptIds.push(assetId);
        else await this.files.remove(this.getPath(assetId));
      }
      return keptIds;
    });
  }
}
