import type { IncomingDocuments } from '@/services/documents/IncomingDocuments';

/** A file dropped on the window stands in for "Open in". */
export function createBrowserIncomingDocuments(): IncomingDocuments {
  return {
    subscribe({ onDocument }) {
      window.ondragover = (event) => event.preventDefault();
      window.ondrop = (event) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (!file) return;
        onDocument({ uri: URL.createObjectURL(file), name: file.name, byteCount: file.size });
      };
      return () => (window.ondrop = null);
    },
    discard: async ({ uri }) => URL.revokeObjectURL(uri),
  };
}
