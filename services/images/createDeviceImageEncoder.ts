import type { ImageFormat, SkImage } from '@shopify/react-native-skia';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { ImageEncoder } from './ImageEncoder';

function encodeToBytes(image: SkImage, format: ImageFormat, quality: number): Uint8Array | null {
  'worklet';
  return image.encodeToBytes(format, quality);
}

export function createDeviceImageEncoder(): ImageEncoder {
  let runtime: WorkletRuntime | undefined;
  return {
    async encodeImage(image, format, quality) {
      runtime ??= createWorkletRuntime({ name: 'imageEncoder' });
      const bytes = await runOnRuntimeAsync(runtime, encodeToBytes, image, format, quality);
      if (bytes) return bytes;
      throw new Error(`Skia could not encode an image of ${image.width()} × ${image.height()} px`);
    },
  };
}
