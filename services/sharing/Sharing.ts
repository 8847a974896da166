import type { FilePath } from '@/services/files/FileStore';

export interface Sharing {
  /** Opens the share sheet. The recipient sees the last segment of `path` as the file name. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}
