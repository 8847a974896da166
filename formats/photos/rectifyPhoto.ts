import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import type { ElevationPlan } from '@/core/rectification/planElevation';
import type { BuildOptions } from '@/formats/images/buildTilePyramid';
import { createImageUnderlaySource, type AssetAccess } from '@/formats/images/imageUnderlaySource';
import { drawUnderlay } from '@/rendering/drawUnderlay';
import type { Underlay } from '@/types/document';

import { storePhoto } from './storePhoto';

/** Returns the elevation as a new underlay. One tile of `photo` is decoded at a time. */
export function rectifyPhoto(
  photo: Underlay,
  { size, homography, sourceBounds, pixelScale, placement }: ElevationPlan,
  access: AssetAccess,
  options: BuildOptions = {},
): Promise<Underlay> {
  function drawElevation(canvas: SkCanvas): Promise<void> {
    canvas.clear(Skia.Color(COLORS.exportPaper));
    canvas.concat(homography.flat());
    const source = createImageUnderlaySource(photo, access);
    const view = { bounds: sourceBounds, pixelScale, signal: options.signal };
    return drawUnderlay(canvas, { ...photo, opacity: 100 }, source, view);
  }
  const properties = { name: photo.name, widthPx: size.width, heightPx: size.height, placement };
  return storePhoto(properties, drawElevation, access, options);
}
