import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageDecoder } from './ImageDecoder';
import { JPEG_QUALITY } from './imageEncoding';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createDeviceImageDecoder(): ImageDecoder {
  return {
    async normalizeImage(uri, maxSidePx, format) {
      // Each holds a bitmap of up to 256 MB, which must not wait for the garbage collector.
      const nativeObjects: { release(): void }[] = [];
      try {
        // Given a URI, the manipulator decodes at full size on Android. expo-image downsamples.
        const source = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
        nativeObjects.push(source);
        const context = ImageManipulator.manipulate(source);
        nativeObjects.push(context);
        const image = await context.renderAsync();
        nativeObjects.push(image);
        const saved = await image.saveAsync({
          format: SAVE_FORMATS[format],
          compress: JPEG_QUALITY,
        });
        const bytes = await readAndDeleteFile(saved.uri);
        return { bytes, widthPx: saved.width, heightPx: saved.height };
      } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
      }
    },
  };
}
