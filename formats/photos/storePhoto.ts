import type { SkCanvas } from '@shopify/react-native-skia';

import type { BuildOptions } from '@/formats/images/buildTilePyramid';
import { encodeAndDispose } from '@/formats/images/encodeAndDispose';
import type { AssetAccess } from '@/formats/images/imageUnderlaySource';
import { storeUnderlay } from '@/formats/images/storeUnderlay';
import { renderImage } from '@/rendering/renderImage';
import type { Underlay } from '@/types/document';

/** Stores what `draw` paints as a JPEG asset, and returns the photo underlay that shows it. */
export async function storePhoto(
  properties: Pick<Underlay, 'name' | 'widthPx' | 'heightPx' | 'placement'>,
  draw: (canvas: SkCanvas) => void | Promise<void>,
  access: AssetAccess,
  options: BuildOptions,
): Promise<Underlay> {
  const image = await renderImage({ width: properties.widthPx, height: properties.heightPx }, draw);
  const bytes = await encodeAndDispose(image, 'jpeg', access.imageEncoder);
  return storeUnderlay(bytes, { ...properties, type: 'photo' }, access, options);
}
