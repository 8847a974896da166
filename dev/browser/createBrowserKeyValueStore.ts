import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';

import { applyReadFaults, assertStorageAvailable, type PreviewControls } from './previewControls';

export function createBrowserKeyValueStore(controls: PreviewControls): KeyValueStore {
  const store = createStore('plumbleaf-key-value', 'values');
  return {
    async getMany(requestedKeys) {
      await applyReadFaults(controls, 'keyValue');
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return values.map((value) => value ?? null);
    },
    async setMany(entries) {
      assertStorageAvailable(controls);
      await setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      );
    },
    removeMany: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
