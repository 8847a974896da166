import { EXPORT_DIRECTORY, type FilePath, type FileStore } from '@/services/files/FileStore';

import type { AppendBytes } from './Exporter';

/** Replaces the previous export. When `write` rejects, no file is left. */
export async function createExportFile(
  files: FileStore,
  fileName: string,
  write: (append: AppendBytes) => Promise<void>,
): Promise<FilePath> {
  const path: FilePath = `${EXPORT_DIRECTORY}/${fileName}`;
  // The receiving app may read a file after the share sheet closes, so it stays until the next export.
  await files.remove(EXPORT_DIRECTORY);
  const writer = await files.createWriter(path);
  try {
    await write((bytes) => writer.append(bytes));
    await writer.finish();
  } catch (error) {
    await writer.abort();
    throw error;
  }
  return path;
}
