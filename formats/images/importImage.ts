import { assertFileByteCount } from '@/core/files/assertFileByteCount';
import { MAX_SURFACE_SIDE_PX } from '@/rendering/createSurface';
import type { ImageDecoder, NormalizedImage } from '@/services/images/ImageDecoder';
import type { Underlay } from '@/types/document';
import { UserFacingError } from '@/utils/UserFacingError';

import type { BuildOptions } from './buildTilePyramid';
import type { AssetAccess } from './imageUnderlaySource';
import { readImageHeader } from './readImageHeader';
import { storeUnderlay } from './storeUnderlay';

interface ImportDependencies extends AssetAccess {
  readonly imageDecoder: ImageDecoder;
}

interface ImageFile extends Pick<Underlay, 'type' | 'name'> {
  readonly uri: string;
  /** Absent or null when the source gives no size. */
  readonly byteCount?: number | null;
}

async function normalizeFile(
  uri: string,
  { files, imageDecoder }: ImportDependencies,
): Promise<NormalizedImage> {
  const { format } = readImageHeader(await files.readUri(uri));
  // PNG and WebP can hold transparency and line art, which JPEG would flatten and blur.
  const storedFormat = format === 'png' || format === 'webp' ? 'png' : 'jpeg';
  try {
    return await imageDecoder.normalizeImage(uri, MAX_SURFACE_SIDE_PX, storedFormat);
  } catch (cause) {
    const message = `This ${format.toUpperCase()} image is damaged, or this device can't read it.`;
    throw new UserFacingError(message, { cause });
  }
}

/** Stores the image upright as an asset, and returns an underlay of one sheet pixel per pixel. */
export async function importImage(
  { uri, type, name, byteCount = null }: ImageFile,
  dependencies: ImportDependencies,
  options: BuildOptions = {},
): Promise<Underlay> {
  assertFileByteCount('file', byteCount);
  const { bytes, widthPx, heightPx } = await normalizeFile(uri, dependencies);
  const placement = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  return storeUnderlay(bytes, { type, name, widthPx, heightPx, placement }, dependencies, options);
}
