import type { FileStore } from '@/services/files/FileStore';
import type { Sharing } from '@/services/sharing/Sharing';

/** Downloads the file in place of opening a share sheet. */
export function createBrowserSharing(files: FileStore): Sharing {
  return {
    async shareFile(path, mimeType) {
      const bytes = await files.read(path);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
