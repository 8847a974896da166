import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

const MAX_VALUE_BYTE_COUNT = 2_000_000;

/** Keeps its content in `values`, and rejects a value that Android could not read back. */
export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    async setMany(entries) {
      for (const [key, value] of entries) {
        if (value.length > MAX_VALUE_BYTE_COUNT) {
          throw new RangeError(`The value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
        }
        values.set(key, value);
      }
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
