import { imageSize } from 'image-size';

import { UserFacingError } from '@/utils/UserFacingError';

const MAX_MEGAPIXEL_COUNT = 200;

type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

/** By the type that image-size reports, which for HEIF is the file's major brand. */
const IMAGE_FORMATS: Readonly<Partial<Record<string, ImageFormat>>> = {
  jpg: 'jpeg',
  png: 'png',
  webp: 'webp',
  heic: 'heic',
  heix: 'heic',
  mif1: 'heic',
};

interface ImageHeader {
  readonly format: ImageFormat;
  /** As stored, before any EXIF rotation. */
  readonly widthPx: number;
  readonly heightPx: number;
}

function parseHeader(bytes: Uint8Array): ReturnType<typeof imageSize> {
  try {
    return imageSize(bytes);
  } catch (cause) {
    const message = "This file is damaged, or isn't a JPEG, PNG, WebP or HEIC image.";
    throw new UserFacingError(message, { cause });
  }
}

/** Reads no pixels. Throws a UserFacingError for a file that must not be decoded. */
export function readImageHeader(bytes: Uint8Array): ImageHeader {
  if (bytes.length === 0) throw new UserFacingError('This file is empty.');
  const { type = '', width, height } = parseHeader(bytes);
  const format = IMAGE_FORMATS[type];
  if (!format) {
    throw new UserFacingError(
      `${type.toUpperCase()} files can't be imported. Save the image as JPEG, PNG, WebP or HEIC.`,
    );
  }
  const megapixelCount = Math.ceil((width * height) / 1e6);
  if (megapixelCount > MAX_MEGAPIXEL_COUNT) {
    throw new UserFacingError(
      `This image has ${megapixelCount} megapixels. The limit is ${MAX_MEGAPIXEL_COUNT}.`,
    );
  }
  return { format, widthPx: width, heightPx: height };
}
