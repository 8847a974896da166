import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createId } from '@/utils/createId';

import type { FilePath, FileStore, FileWriter } from './FileStore';

/** The roots are read on each call, because their absolute paths differ between installs. */
function resolveUri(path: string): string {
  const [root, ...names] = path.split('/').filter(Boolean);
  if (names.includes('..')) throw new RangeError(`path must not contain "..", got "${path}"`);
  const rootDirectory = root === 'documents' ? Paths.document : Paths.cache;
  // `Paths.join` leaves [ ] | and ^ unescaped, which Android's URI parser rejects.
  return [rootDirectory.uri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

const getFile = (path: FilePath): File => new File(resolveUri(path));
const getDirectory = (path: string): Directory => new Directory(resolveUri(path));

/** Writes are not atomic, so the bytes go to a temporary file that is then moved into place. */
async function createWriter(path: FilePath): Promise<FileWriter> {
  const destination = getFile(path);
  const temporaryPath: FilePath = `cache/partial/${createId()}`;
  const temporaryFile = getFile(temporaryPath);
  temporaryFile.create({ intermediates: true });
  // On a full disk, iOS's `File.write({ append: true })` raises an uncatchable exception.
  const handle = temporaryFile.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    append: async (bytes) => handle.writeBytes(bytes),
    async finish() {
      closeHandle();
      const parentPath = path.slice(0, path.lastIndexOf('/'));
      getDirectory(parentPath).create({ intermediates: true, idempotent: true });
      await temporaryFile.move(destination, { overwrite: true });
    },
    async abort() {
      closeHandle();
      // By path: after `move`, `temporaryFile` refers to the destination.
      await remove(temporaryPath);
    },
  };
}

async function write(path: FilePath, bytes: Uint8Array): Promise<void> {
  const writer = await createWriter(path);
  try {
    await writer.append(bytes);
    await writer.finish();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

/** `exists` is false on a `File` at a directory's path, and on a `Directory` at a file's. */
function findEntry(path: FilePath): File | Directory | undefined {
  return [getFile(path), getDirectory(path)].find((entry) => entry.exists);
}

async function remove(path: FilePath): Promise<void> {
  findEntry(path)?.delete();
}

export function createDeviceFileStore(): FileStore {
  return {
    createWriter,
    write,
    remove,
    exists: async (path) => findEntry(path) !== undefined,
    read: async (path) => getFile(path).bytes(),
    async list(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    getUri: async (path) => resolveUri(path),
    readUri: async (uri) => new File(uri).bytes(),
  };
}
