interface CacheEntry {
  /** May change while the entry is cached. */
  readonly byteCount: number;
  dispose(): void;
}

/** A least-recently-used cache that owns its entries and keeps them within a byte budget. */
export class ImageCache<T extends CacheEntry> {
  private readonly entries = new Map<string, T>();

  constructor(private readonly maxByteCount: number) {}

  get(key: string): T | undefined {
    return this.entries.get(key);
  }

  set(key: string, entry: T): T {
    this.delete(key);
    this.entries.set(key, entry);
    return entry;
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
    let byteCount = 0;
    for (const entry of this.entries.values()) byteCount += entry.byteCount;
    for (const [key, entry] of this.entries) {
      if (byteCount <= this.maxByteCount || usedKeys.has(key)) return;
      byteCount -= entry.byteCount;
      this.delete(key);
    }
  }

  private delete(key: string): void {
    const entry = this.entries.get(key);
    if (!entry) return;
    this.entries.delete(key);
    entry.dispose();
  }
}
