import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PickedFile, Pickers } from './Pickers';

// At full quality and without editing, the picker copies the original and does not compress it.
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function getPickedPhoto(result: ImagePickerResult): PickedFile | null {
  if (result.canceled) return null;
  const [{ uri, fileName, fileSize }] = result.assets;
  return { uri, name: fileName ?? 'Photo', byteCount: fileSize ?? null };
}

export function createDevicePickers(): Pickers {
  return {
    pickPhoto: async () => getPickedPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
    takePhoto: async () => getPickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)),
    async pickDocument(mimeTypes) {
      // The copy stays readable after the document provider withdraws its access.
      const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ uri, name, size }] = result.assets;
      return { uri, name, byteCount: size ?? null };
    },
  };
}
