import { HASH_PATTERN } from '@/core/records/hashes';
import { CorruptRecordError } from '@/core/records/recordText';
import type { FilePath, FileStore } from '@/services/files/FileStore';
import type { Hashing } from '@/services/hashing/Hashing';
import { createTaskQueue } from '@/utils/createTaskQueue';

/** Immutable files, each named by its SHA-256. */
export class AssetStore {
  /** Until the next launch, an unfinished import or an undo history may still need these. */
  private readonly retainedIds = new Set<string>();
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly files: FileStore,
    private readonly hashing: Hashing,
    private readonly directory: FilePath,
  ) {}

  getPath(assetId: string): FilePath {
    return `${this.directory}/${assetId}`;
  }

  retain(assetIds: readonly string[]): void {
    assetIds.forEach((assetId) => this.retainedIds.add(assetId));
  }

  releaseAll(): void {
    this.retainedIds.clear();
  }

  isPresent(assetId: string): Promise<boolean> {
    return this.files.exists(this.getPath(assetId));
  }

  isRetained(assetId: string): boolean {
    return this.retainedIds.has(assetId);
  }

  async add(bytes: Uint8Array, expectedId?: string): Promise<string> {
    const assetId = await this.hashing.computeSha256(bytes);
    if (expectedId !== undefined && assetId !== expectedId) {
      throw new CorruptRecordError(`The hash of bytes must be ${expectedId}, got ${assetId}`);
    }
    const path = this.getPath(assetId);
    this.retain([assetId]);
    await this.enqueue(async () => {
      if (!(await this.files.exists(path))) await this.files.write(path, bytes);
    });
    return assetId;
  }

  removeUnreferenced(referencedIds: ReadonlySet<string>): Promise<void> {
    return this.enqueue(async () => {
      const names = await this.files.list(this.directory);
      for (const assetId of names.filter((name) => HASH_PATTERN.test(name))) {
        if (referencedIds.has(assetId) || this.isRetained(assetId)) continue;
        await this.files.remove(this.getPath(assetId));
      }
    });
  }
}
