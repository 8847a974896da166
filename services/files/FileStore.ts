/**
 * A relative path under one of two roots: `documents/` is kept and backed up, and the system may
 * empty `cache/`. Absolute paths change between installs, so none is ever stored.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Holds the file that was shared last, of any account. */
export const EXPORT_DIRECTORY = 'cache/exports';

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Makes the file appear under its path. */
  finish(): Promise<void>;
  abort(): Promise<void>;
}

/** Writes create parent directories, and a file appears whole or not at all. */
export interface FileStore {
  exists(path: FilePath): Promise<boolean>;
  read(path: FilePath): Promise<Uint8Array>;
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** For files too large to hold in memory. */
  createWriter(path: FilePath): Promise<FileWriter>;
  /** Returns the names of the entries of a directory; none when it is missing. */
  list(directory: FilePath): Promise<string[]>;
  /** Removes a file, or a directory with its content. A missing one is not an error. */
  remove(path: FilePath): Promise<void>;
  /** A URI that native views and other services can open during this launch. */
  getUri(path: FilePath): Promise<string>;
  /** Reads a file outside the store, such as a picked document. */
  readUri(uri: string): Promise<Uint8Array>;
}
