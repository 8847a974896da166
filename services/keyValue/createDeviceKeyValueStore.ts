import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './KeyValueStore';

// Android binds each key as an SQLite variable, and SQLite before 3.32 allows 999 in a statement.
const MAX_BATCH_KEY_COUNT = 500;
const FLUSH_KEY = 'manifestFlush';

/** No batch is empty, which AsyncStorage's `multiSet` rejects. */
function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    items.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}

export function createDeviceKeyValueStore(): KeyValueStore {
  let isManifestStale = false;

  /**
   * iOS lists its keys in a manifest file. When writing that fails, the keys stay listed in memory
   * only, and writing a large value again then succeeds without the file. A small value is stored
   * in the manifest itself, so writing one always saves it.
   */
  async function flushManifest(): Promise<void> {
    await AsyncStorage.multiSet([[FLUSH_KEY, '1']]);
    isManifestStale = false;
  }

  return {
    async getMany(keys) {
      const valuesByKey = new Map<string, string | null>();
      for (const batch of splitIntoBatches(keys)) {
        const pendingEntries = AsyncStorage.multiGet(batch);
        // AsyncStorage would otherwise merge concurrent batches into one statement.
        AsyncStorage.flushGetRequests();
        for (const [key, value] of await pendingEntries) valuesByKey.set(key, value);
      }
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    async setMany(entries) {
      if (isManifestStale) await flushManifest();
      try {
        for (const batch of splitIntoBatches(entries)) await AsyncStorage.multiSet(batch);
      } catch (error) {
        isManifestStale = true;
        throw error;
      }
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await AsyncStorage.multiRemove(batch);
    },
    getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => key !== FLUSH_KEY),
  };
}
