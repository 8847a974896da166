import { Skia, type SkImage } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { transformPoint } from '@/core/geometry/matrix';
import type { GroundPlan } from '@/core/walk/groundPlan';
import { findWalls, type WallFoot } from '@/core/walk/walls';
import { drawSheet, type DrawSheetOptions } from '@/rendering/drawSheet';
import { renderImage } from '@/rendering/renderImage';
import type { Sheet } from '@/types/document';
import type { Matrix } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

const GROUND_IMAGE_SIDE_PX = 2048;

/** A sheet as one image and a bounded number of walls, so that a frame's cost does not grow with it. */
export interface WalkScene {
  readonly image: SkImage;
  /** Maps the image's pixels to meters on the ground. */
  readonly imageToGround: Matrix;
  readonly walls: readonly WallFoot[];
}

export async function createWalkScene(
  sheet: Sheet,
  { bounds, sheetToGround }: GroundPlan,
  options: Pick<DrawSheetOptions, 'resources' | 'underlaySource' | 'signal'>,
): Promise<WalkScene> {
  const walls = await runInSlices(findWalls(sheet, sheetToGround), options.signal);
  const [widthPx, heightPx] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  const pixelScale = GROUND_IMAGE_SIDE_PX / Math.max(widthPx, heightPx);
  const size = { width: Math.ceil(widthPx * pixelScale), height: Math.ceil(heightPx * pixelScale) };
  const image = await renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(COLORS.paper));
    canvas.scale(pixelScale, pixelScale);
    canvas.translate(-bounds.minX, -bounds.minY);
    return drawSheet(canvas, sheet, { ...options, bounds, pixelScale });
  });
  const { x, y } = transformPoint({ x: bounds.minX, y: bounds.minY }, sheetToGround);
  const metersPerPixel = sheetToGround[0] / pixelScale;
  return { image, imageToGround: [metersPerPixel, 0, 0, -metersPerPixel, x, y], walls };
}
