import { CorruptRecordError } from '@/core/records/recordText';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

import { writeValues } from './storageErrors';

/** Immutable ASCII values, each named by its SHA-256. */
export class BlobStore {
  /** Blobs that were written or decoded during this launch. Any other key may hold a torn value. */
  private readonly intactHashes = new Set<string>();

  constructor(
    private readonly keyValue: KeyValueStore,
    private readonly prefix: string,
  ) {}

  isIntact(hash: string): boolean {
    return this.intactHashes.has(hash);
  }

  /** Passes the blobs to `decode`, which must throw when they are corrupt. */
  async read<T>(hashes: readonly string[], decode: (blobs: string[]) => T): Promise<T> {
    const values = await this.keyValue.getMany(this.getKeys(hashes));
    hashes.forEach((hash) => this.intactHashes.delete(hash));
    const blobs = values.map((value, index) => {
      if (value === null) throw new CorruptRecordError(`Blob ${hashes[index]} is missing`);
      return value;
    });
    const result = decode(blobs);
    hashes.forEach((hash) => this.intactHashes.add(hash));
    return result;
  }

  /** Skips a blob that is stored already: an interrupted rewrite would tear it for every sheet. */
  async write(blobsByHash: ReadonlyMap<string, string>): Promise<void> {
    const hashes = [...blobsByHash.keys()];
    const keys = this.getKeys(hashes);
    const storedValues = await this.keyValue.getMany(keys);
    const entries = [...blobsByHash.values()].map((blob, index) => [keys[index], blob] as const);
    await writeValues(
      this.keyValue,
      entries.filter(([, blob], index) => storedValues[index] !== blob),
    );
    hashes.forEach((hash) => this.intactHashes.add(hash));
  }

  async listHashes(): Promise<string[]> {
    const keys = await this.keyValue.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async remove(hashes: readonly string[]): Promise<void> {
    if (hashes.length === 0) return;
    hashes.forEach((hash) => this.intactHashes.delete(hash));
    await this.keyValue.removeMany(this.getKeys(hashes));
  }

  private getKeys(hashes: readonly string[]): string[] {
    return hashes.map((hash) => this.prefix + hash);
  }
}
