import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import type { PickedFile } from '@/services/pickers/Pickers';
import { createId } from '@/utils/createId';

import type { DocumentListener, IncomingDocuments } from './IncomingDocuments';

const FILE_URL_PATTERN = /^(file|content):/;
/** iOS puts its copy in the app's Documents/Inbox, where it would be backed up and kept for good. */
const INBOX_URL_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;
const FALLBACK_FILE_NAME = 'Document.pdf';

async function copyIntoDirectory(source: File, directory: Directory): Promise<void> {
  try {
    // A copy into a directory takes the provider's display name, which the URI need not contain.
    await source.copy(directory);
  } catch {
    // A display name may have a slash or exceed 255 bytes. Any other failure recurs here.
    directory.list().forEach((partialCopy) => partialCopy.delete());
    await source.copy(new File(directory, FALLBACK_FILE_NAME));
  }
}

/** Android's permission to read a content: URI ends with the activity that received it. */
async function copyToCache(url: string): Promise<PickedFile> {
  const directory = new Directory(Paths.cache, 'incoming', createId());
  directory.create({ intermediates: true });
  const source = new File(url);
  await copyIntoDirectory(source, directory);
  if (INBOX_URL_PATTERN.test(url)) source.delete();
  const [{ uri, name, size }] = directory.list();
  return { uri, name, byteCount: size };
}

function receiveUrl(url: string | null, listener: DocumentListener): void {
  if (url && FILE_URL_PATTERN.test(url))
    copyToCache(url).then(listener.onDocument, listener.onError);
}

export function createDeviceIncomingDocuments(): IncomingDocuments {
  let hasReadInitialUrl = false;
  return {
    subscribe(listener) {
      if (!hasReadInitialUrl) {
        hasReadInitialUrl = true;
        Linking.getInitialURL().then((url) => receiveUrl(url, listener), listener.onError);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url, listener));
      return () => subscription.remove();
    },
    async discard({ uri }) {
      const file = new File(uri);
      try {
        if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
      } catch {
        // The import must not fail for this. The system reclaims a cache file that remains.
      }
    },
  };
}
