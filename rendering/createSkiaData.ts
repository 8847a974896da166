import { Skia, type SkData } from '@shopify/react-native-skia';

/** On a phone, `fromBytes` copies the whole underlying buffer of a view. The caller disposes of it. */
export function createSkiaData(bytes: Uint8Array): SkData {
  const isView = bytes.byteLength !== bytes.buffer.byteLength;
  return Skia.Data.fromBytes(isView ? new Uint8Array(bytes) : bytes);
}
