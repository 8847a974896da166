import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

import { MutableRecord, type RecordFormat } from './MutableRecord';

/** The mutable records under one key prefix. The caller must not overlap writes and removals. */
export class RecordTable<T> {
  private readonly listeners = new Set<(key: string) => void>();

  private constructor(
    private readonly keyValue: KeyValueStore,
    private readonly prefix: string,
    private readonly format: RecordFormat<T>,
    private readonly records: Map<string, MutableRecord<T>>,
  ) {}

  static async open<T>(
    keyValue: KeyValueStore,
    prefix: string,
    format: RecordFormat<T>,
  ): Promise<RecordTable<T>> {
    const records = await MutableRecord.readAll(keyValue, prefix, format);
    return new RecordTable(keyValue, prefix, format, records);
  }

  get(key: string): T | null {
    return this.records.get(key)?.value ?? null;
  }

  getValues(): T[] {
    return [...this.records.values()].flatMap((record) => record.value ?? []);
  }

  /** Returns the values other than the current ones that a later launch could load. */
  getFallbackValues(): T[] {
    return [...this.records.values()].flatMap((record) => record.getFallbackValues());
  }

  getUnreadableKeys(): string[] {
    return [...this.records].filter(([, record]) => record.readError).map(([key]) => key);
  }

  /** Throws the reason why the stored record cannot be used, and so cannot be written. */
  assertReadable(key: string): void {
    const readError = this.records.get(key)?.readError;
    if (readError) throw readError;
  }

  /** Lets the unreadable records be overwritten. Returns whether there were any. */
  discardUnreadable(): boolean {
    const keys = this.getUnreadableKeys();
    keys.forEach((key) => this.records.delete(key));
    return keys.length > 0;
  }

  async write(key: string, value: T): Promise<void> {
    const record =
      this.records.get(key) ?? new MutableRecord(this.keyValue, this.prefix + key, this.format);
    this.records.set(key, record);
    await record.write(value);
    this.listeners.forEach((listener) => listener(key));
  }

  async remove(key: string): Promise<void> {
    await this.records.get(key)?.remove();
    this.records.delete(key);
    this.listeners.forEach((listener) => listener(key));
  }

  /** Reports the key of each completed write and removal. */
  subscribe(listener: (key: string) => void): void {
    this.listeners.add(listener);
  }
}
