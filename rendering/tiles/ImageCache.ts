interface CacheEntry {
  readonly byteCount: number;
  dispose(): void;
}

/** A least-recently-used cache that owns its entries and keeps them within a byte budget. */
export class ImageCache<T extends CacheEntry> {
  private readonly entries = new Map<string, T>();
  private byteCount = 0;

  constructor(private readonly maxByteCount: number) {}

  get(key: string): T | undefined {
    return this.entries.get(key);
  }

  set(key: string, entry: T): void {
    this.delete(key);
    this.entries.set(key, entry);
    this.byteCount += entry.byteCount;
  }

  values(): Iterable<T> {
    return this.entries.values();
  }

  deleteWhere(isDeleted: (entry: T) => boolean): void {
    for (const [key, entry] of this.entries) if (isDeleted(entry)) this.delete(key);
  }

  /** Marks `usedKeys` as recent and evicts others. What is on screen stays, whatever the budget. */
  trim(usedKeys: ReadonlySet<string>): void {
    for (const key of usedKeys) {
      const entry = this.entries.get(key);
      if (entry && this.entries.delete(key)) this.entries.set(key, entry);
    }
    for (const key of this.entries.keys()) {
      if (this.byteCount <= this.maxByteCount || usedKeys.has(key)) return;
      this.delete(key);
    }
  }

  private delete(key: string): void {
    const entry = this.entries.get(key);
    if (!entry) return;
    this.entries.delete(key);
    this.byteCount -= entry.byteCount;
    entry.dispose();
  }
}
