import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/services/files/FileStore';

import type { Sharing } from './Sharing';

export function createDeviceSharing(files: Pick<FileStore, 'getUri'>): Sharing {
  return {
    // Android reads `mimeType`; iOS derives the type from the file's extension.
    shareFile: async (path, mimeType) => shareAsync(await files.getUri(path), { mimeType }),
  };
}
