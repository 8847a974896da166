import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FilePath, FileStore } from '@/services/files/FileStore';

import { fetchBytes } from './fetchBytes';
import {
  applyReadFaults,
  assertStorageAvailable,
  waitWhileStalled,
  type PreviewControls,
} from './previewControls';

const getDirectoryPrefix = (directory: FilePath): string => directory.replace(/\/?$/, '/');

export function createBrowserFileStore(controls: PreviewControls): FileStore {
  const store = createStore('plumbleaf-files', 'files');

  async function read(path: FilePath): Promise<Uint8Array<ArrayBuffer>> {
    await applyReadFaults(controls, 'files');
    const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
    if (!bytes) throw new Error(`File does not exist: ${path}`);
    return bytes;
  }

  async function write(path: FilePath, bytes: Uint8Array): Promise<void> {
    assertStorageAvailable(controls);
    // IndexedDB would store the whole buffer behind a view.
    await set(path, bytes.slice(), store);
  }

  async function findPathsAtOrUnder(path: FilePath): Promise<string[]> {
    const prefix = getDirectoryPrefix(path);
    return (await keys<string>(store)).filter((key) => key === path || key.startsWith(prefix));
  }

  return {
    read,
    write,
    exists: async (path) => (await findPathsAtOrUnder(path)).length > 0,
    async createWriter(path) {
      const parts: Uint8Array<ArrayBuffer>[] = [];
      return {
        async append(bytes) {
          await waitWhileStalled(controls);
          assertStorageAvailable(controls);
          parts.push(bytes.slice());
        },
        finish: async () => write(path, new Uint8Array(await new Blob(parts).arrayBuffer())),
        async abort() {
          parts.length = 0;
        },
      };
    },
    async list(directory) {
      const prefixLength = getDirectoryPrefix(directory).length;
      const paths = await findPathsAtOrUnder(directory);
      return [...new Set(paths.map((path) => path.slice(prefixLength).split('/')[0]))];
    },
    remove: async (path) => delMany(await findPathsAtOrUnder(path), store),
    getUri: async (path) => URL.createObjectURL(new Blob([await read(path)])),
    async readUri(uri) {
      await applyReadFaults(controls, 'files');
      return fetchBytes(uri);
    },
  };
}
