import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils.js';
import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { encodeAndDispose } from '@/formats/images/encodeAndDispose';
import { getImageDataChunks } from '@/formats/raster/pngChunks';
import { readRgbaPixels, RGBA_BYTE_COUNT } from '@/formats/raster/readRgbaPixels';
import { createSkiaData } from '@/rendering/createSkiaData';
import { createSurface } from '@/rendering/createSurface';
import type { ImageEncoder } from '@/services/images/ImageEncoder';
import type { Matrix, Size } from '@/types/geometry';

const ALPHA_OFFSET = 3;

/** The Flate predictor that reads PNG scanlines. */
const PNG_PREDICTOR = 15;

/** Maps an image's unit square to a rectangle in coordinates whose y points down. */
export function getImageMatrix(x: number, y: number, { width, height }: Size): Matrix {
  return [width, 0, 0, -height, x, y + height];
}

/** Returns the unpremultiplied pixels that `draw` paints on a transparent surface. */
export function renderRgbaPixels(size: Size, draw: (canvas: SkCanvas) => void): Uint8Array {
  const surface = createSurface(size.width, size.height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const pixels = readRgbaPixels(image);
  image.dispose();
  surface.dispose();
  return pixels;
}

function getImageEntries({ width, height }: Size): Record<string, string | number> {
  return { Type: 'XObject', Subtype: 'Image', BitsPerComponent: 8, Width: width, Height: height };
}

/** Skia writes an image that is declared opaque as RGB, which is the PNG layout that PDF reads. */
function createOpaqueImage(pixels: Uint8Array, { width, height }: Size): SkImage {
  const data = createSkiaData(pixels);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, width * RGBA_BYTE_COUNT);
  data.dispose();
  if (!image) throw new Error(`Skia could not create an image of ${width} × ${height} px`);
  return image;
}

function embedRgbPng(
  context: PDFContext,
  png: Uint8Array,
  size: Size,
  entries: { SMask?: PDFRef; Interpolate?: boolean } = {},
): PDFRef {
  const data = concatBytes(...getImageDataChunks(png));
  return context.register(
    context.stream(data, {
      ...getImageEntries(size),
      ColorSpace: 'DeviceRGB',
      Filter: 'FlateDecode',
      DecodeParms: { Predictor: PNG_PREDICTOR, Colors: 3, Columns: size.width },
      ...entries,
    }),
  );
}

/** For small images: their alpha is compressed in JavaScript. */
export function embedRgbaPixels(context: PDFContext, pixels: Uint8Array, size: Size): PDFRef {
  const alpha = new Uint8Array(size.width * size.height);
  for (let index = 0; index < alpha.length; index++) {
    alpha[index] = pixels[index * RGBA_BYTE_COUNT + ALPHA_OFFSET];
  }
  const maskEntries = { ...getImageEntries(size), ColorSpace: 'DeviceGray', Interpolate: true };
  const SMask = context.register(context.flateStream(alpha, maskEntries));
  const colors = createOpaqueImage(pixels, size);
  const png = colors.encodeToBytes(ImageFormat.PNG, 100);
  colors.dispose();
  return embedRgbPng(context, png, size, { SMask, Interpolate: true });
}

/** Embeds `image` over white, without loss. */
export async function embedFlattenedImage(
  context: PDFContext,
  image: SkImage,
  imageEncoder: ImageEncoder,
): Promise<PDFRef> {
  const size = { width: image.width(), height: image.height() };
  const pixels = renderRgbaPixels(size, (canvas) => {
    canvas.clear(Skia.Color(COLORS.exportPaper));
    canvas.drawImage(image, 0, 0);
  });
  const png = await encodeAndDispose(createOpaqueImage(pixels, size), 'png', imageEncoder);
  return embedRgbPng(context, png, size);
}
