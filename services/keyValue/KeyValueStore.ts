/** A write may be interrupted halfway, and a value above about 2 MB cannot be read back. */
export interface KeyValueStore {
  /** Returns the values in the order of `keys`, with null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
