import { ImageFormat, type SkCanvas } from '@shopify/react-native-skia';

import type { BuildOptions } from '@/formats/images/buildTilePyramid';
import { prepareImageTiles, type AssetAccess } from '@/formats/images/imageUnderlaySource';
import { renderImage } from '@/rendering/renderImage';
import { JPEG_QUALITY } from '@/services/images/imageEncoding';
import type { Underlay } from '@/types/document';
import { throwIfAborted } from '@/utils/runInSlices';

/** Stores what `draw` paints as a JPEG asset, and returns the photo underlay that shows it. */
export async function storePhoto(
  properties: Pick<Underlay, 'name' | 'widthPx' | 'heightPx' | 'placement'>,
  draw: (canvas: SkCanvas) => void | Promise<void>,
  access: AssetAccess,
  options: BuildOptions,
): Promise<Underlay> {
  const image = await renderImage({ width: properties.widthPx, height: properties.heightPx }, draw);
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100);
  image.dispose();
  throwIfAborted(options.signal);
  const underlay: Underlay = {
    ...properties,
    type: 'photo',
    assetId: await access.library.addAsset(bytes),
    visible: true,
    locked: true,
    opacity: 100,
  };
  await prepareImageTiles(underlay, access, options);
  throwIfAborted(options.signal);
  return underlay;
}
