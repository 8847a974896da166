import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSurface } from '@/rendering/createSurface';
import { createInkResources } from '@/rendering/InkResources';

function readFont(path: string) {
  return new Uint8Array(readFileSync(join(__dirname, '../node_modules/@expo-google-fonts', path)));
}

export function createTestInkResources(fallbacks: Uint8Array[] = []) {
  return createInkResources({
    regular: readFont('inter/400Regular/Inter_400Regular.ttf'),
    bold: readFont('inter/700Bold/Inter_700Bold.ttf'),
    mono: readFont('space-mono/400Regular/SpaceMono_400Regular.ttf'),
    fallbacks,
  });
}

export function readPixels(image) {
  const [width, height] = [image.width(), image.height()];
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Uint8Array.from(image.readPixels(0, 0, info));
  const getPixel = (x, y) => [...bytes.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
  return { width, height, bytes, getPixel };
}

/** Calls `draw` on a white surface and returns its pixels. */
export async function renderPixels(width, height, draw) {
  const surface = createSurface(width, height);
  surface.getCanvas().clear(Skia.Color('white'));
  await draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const pixels = readPixels(image);
  image.dispose();
  surface.dispose();
  return pixels;
}

export const testImageEncoder = {
  encodeImage: async (image, format, quality) => image.encodeToBytes(format, quality),
};
