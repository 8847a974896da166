import { mergeIntoTypedArray, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getImageDataChunks } from '@/formats/raster/pngChunks';
import { readRgbaPixels, RGBA_BYTE_COUNT } from '@/formats/raster/readRgbaPixels';
import { createSkiaData } from '@/rendering/createSkiaData';
import { createSurface } from '@/rendering/createSurface';
import type { Matrix, Size } from '@/types/geometry';

const IMAGE_ENTRIES = { Type: 'XObject', Subtype: 'Image', BitsPerComponent: 8 };

/** The Flate predictor that reads PNG scanlines. */
const PNG_PREDICTOR = 15;

/** Maps an image's unit square to a rectangle in coordinates whose y points down. */
export function getImageMatrix(x: number, y: number, { width, height }: Size): Matrix {
  return [width, 0, 0, -height, x, y + height];
}

/** For small images: it visits each pixel in JavaScript. */
export function embedRgbaPixels(context: PDFContext, pixels: Uint8Array, size: Size): PDFRef {
  const colors = pixels.filter((_, index) => index % RGBA_BYTE_COUNT !== 3);
  const alpha = pixels.filter((_, index) => index % RGBA_BYTE_COUNT === 3);
  const entries = { ...IMAGE_ENTRIES, Width: size.width, Height: size.height, Interpolate: true };
  const mask = context.register(
    context.flateStream(alpha, { ...entries, ColorSpace: 'DeviceGray' }),
  );
  return context.register(
    context.flateStream(colors, { ...entries, ColorSpace: 'DeviceRGB', SMask: mask }),
  );
}

/** Skia writes an image that is declared opaque as RGB, which is the PNG layout that PDF reads. */
function encodeRgbPng(image: SkImage): Uint8Array {
  const [width, height] = [image.width(), image.height()];
  const surface = createSurface(width, height);
  surface.getCanvas().clear(Skia.Color(COLORS.exportPaper));
  surface.getCanvas().drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const data = createSkiaData(readRgbaPixels(snapshot));
  snapshot.dispose();
  surface.dispose();

  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const opaqueImage = Skia.Image.MakeImage(info, data, width * RGBA_BYTE_COUNT);
  if (!opaqueImage) throw new Error(`Skia could not create an image of ${width} × ${height} px`);
  const png = opaqueImage.encodeToBytes(ImageFormat.PNG, 100);
  opaqueImage.dispose();
  data.dispose();
  return png;
}

/** Embeds `image` over white without loss. Skia does all of the per-pixel work. */
export function embedFlattenedImage(context: PDFContext, image: SkImage): PDFRef {
  const data = mergeIntoTypedArray(...getImageDataChunks(encodeRgbPng(image)));
  return context.register(
    context.stream(data, {
      ...IMAGE_ENTRIES,
      Width: image.width(),
      Height: image.height(),
      ColorSpace: 'DeviceRGB',
      Filter: 'FlateDecode',
      DecodeParms: { Predictor: PNG_PREDICTOR, Colors: 3, Columns: image.width() },
    }),
  );
}
