import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

export const RGBA_BYTE_COUNT = 4;

/** Returns unpremultiplied RGBA bytes, row by row. */
export function readRgbaPixels(image: SkImage): Uint8Array {
  const [width, height] = [image.width(), image.height()];
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, info);
  if (!pixels) throw new Error(`Skia could not read an image of ${width} × ${height} px`);
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}
