import { concatBytes } from '@noble/hashes/utils.js';

import type { FileStore } from '@/services/files/FileStore';

/**
 * Keeps its content in `contents`, by relative path. A test supplies a picked file by adding it to
 * `contents` under its URI.
 */
export function createMemoryFileStore(
  contents = new Map<string, Uint8Array>(),
  rootUri = 'memory:///',
): FileStore {
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return bytes;
  }

  function getDescendantPaths(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    exists: async (path) => contents.has(path) || getDescendantPaths(path).length > 0,
    read: readFile,
    write: async (path, bytes) => void contents.set(path, bytes.slice()),
    async createWriter(path) {
      const parts: Uint8Array[] = [];
      return {
        append: async (bytes) => void parts.push(bytes.slice()),
        finish: async () => void contents.set(path, concatBytes(...parts)),
        abort: async () => void parts.splice(0),
      };
    },
    async list(directory) {
      const paths = getDescendantPaths(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
    },
    async remove(path) {
      [path, ...getDescendantPaths(path)].forEach((removedPath) => contents.delete(removedPath));
    },
    getUri: async (path) => rootUri + path,
    readUri: (uri) => readFile(uri.startsWith(rootUri) ? uri.slice(rootUri.length) : uri),
  };
}
