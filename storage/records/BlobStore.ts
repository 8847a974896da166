import { utf8ToBytes } from '@noble/hashes/utils.js';

import { CorruptRecordError } from '@/core/records/recordText';
import type { Hashing } from '@/services/hashing/Hashing';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

import { writeValues } from './storageErrors';

/** Immutable ASCII values, each named by its SHA-256. */
export class BlobStore {
  /** Blobs that were written or verified during this launch. Any other key may hold a torn value. */
  private readonly intactHashes = new Set<string>();
  /** After a failed write, AsyncStorage on iOS returns the value from memory as if it were on disk. */
  private readonly unconfirmedHashes = new Set<string>();

  constructor(
    private readonly keyValue: KeyValueStore,
    private readonly prefix: string,
    private readonly hashing: Hashing,
  ) {}

  isIntact(hash: string): boolean {
    return this.intactHashes.has(hash);
  }

  /** The native SHA-256 is many times faster than any checksum in JavaScript without a JIT. */
  computeHash(blob: string): Promise<string> {
    return this.hashing.computeSha256(utf8ToBytes(blob));
  }

  /** Resolves to null for a blob that is missing, or that does not match `hash`. */
  async find(hash: string): Promise<string | null> {
    if (this.unconfirmedHashes.has(hash)) return null;
    const [blob] = await this.keyValue.getMany(this.getKeys([hash]));
    if (blob !== null && (await this.computeHash(blob)) === hash) return blob;
    this.intactHashes.delete(hash);
    return null;
  }

  /** Garbage collection must retain `hash` until this resolves, since it then counts as intact. */
  async readRetained(hash: string): Promise<string> {
    const blob = await this.read(hash);
    this.intactHashes.add(hash);
    return blob;
  }

  async read(hash: string): Promise<string> {
    const blob = await this.find(hash);
    if (blob === null) throw new CorruptRecordError(`Blob ${hash} is missing or damaged`);
    return blob;
  }

  /** Writes `blobs` and resolves to their hashes. */
  async add(blobs: readonly string[]): Promise<string[]> {
    const hashes = await Promise.all(blobs.map((blob) => this.computeHash(blob)));
    await this.write(new Map(hashes.map((hash, index) => [hash, blobs[index]])));
    return hashes;
  }

  /** Skips a blob that is stored already: an interrupted rewrite would tear it for every sheet. */
  async write(blobsByHash: ReadonlyMap<string, string>): Promise<void> {
    const hashes = [...blobsByHash.keys()];
    await this.remove(hashes.filter((hash) => this.unconfirmedHashes.has(hash)));
    const storedValues = await this.keyValue.getMany(this.getKeys(hashes));
    const newBlobs = [...blobsByHash].filter(([, blob], index) => storedValues[index] !== blob);

    newBlobs.forEach(([hash]) => this.unconfirmedHashes.add(hash));
    await writeValues(
      this.keyValue,
      newBlobs.map(([hash, blob]) => [this.prefix + hash, blob]),
    );
    for (const hash of hashes) {
      this.unconfirmedHashes.delete(hash);
      this.intactHashes.add(hash);
    }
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
