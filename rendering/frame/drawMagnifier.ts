import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { getCircleContour } from '@/core/geometry/polygon';
import { createOverlayLine } from '@/core/tools/overlays';
import { getScreenPoint } from '@/core/viewport/viewport';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import type { InkResources } from '@/rendering/InkResources';
import { concatMatrix } from '@/rendering/skiaGeometry';
import type { SheetView } from '@/rendering/tiles/UnderlayCache';
import type { Bounds, ScreenPoint, SheetPoint, Viewport } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

const RADIUS = 48;
const MAGNIFICATION = 3;
/** From the fingertip to the magnifier's center. */
const DISTANCE = 104;
const CROSSHAIR = [
  [-14, 0, 14, 0],
  [0, -14, 0, 14],
];

export function getMagnifiedView(point: SheetPoint, zoom: number, pixelRatio: number): SheetView {
  return {
    bounds: expandBounds(getPointBounds([point]), RADIUS / MAGNIFICATION / zoom),
    pixelScale: zoom * MAGNIFICATION * pixelRatio,
  };
}

/** Above the finger, or beside it where there is no room above. */
function getMagnifierCenter(finger: ScreenPoint, area: Bounds): ScreenPoint {
  const minY = area.minY + RADIUS;
  if (finger.y - DISTANCE >= minY) {
    return { x: clamp(finger.x, area.minX + RADIUS, area.maxX - RADIUS), y: finger.y - DISTANCE };
  }
  const side = finger.x > (area.minX + area.maxX) / 2 ? -1 : 1;
  return { x: finger.x + side * DISTANCE, y: minY };
}

/** In screen coordinates. */
export function getMagnifierBounds(point: SheetPoint, viewport: Viewport, area: Bounds): Bounds {
  const center = getMagnifierCenter(getScreenPoint(viewport, point), area);
  return expandBounds(getPointBounds([center]), RADIUS);
}

/** Draws in screen coordinates. `drawContent` gets the canvas in sheet coordinates. */
export function drawMagnifier(
  canvas: SkCanvas,
  point: SheetPoint,
  { viewport, area, resources }: { viewport: Viewport; area: Bounds; resources: InkResources },
  drawContent: () => void,
): void {
  const center = getMagnifierCenter(getScreenPoint(viewport, point), area);
  const rect = { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS };
  canvas.save();
  canvas.translate(center.x, center.y);

  canvas.save();
  canvas.clipRRect({ rect, rx: RADIUS, ry: RADIUS }, ClipOp.Intersect, true);
  const scale = viewport.scale * MAGNIFICATION;
  concatMatrix(canvas, getPlacementMatrix({ ...viewport, x: 0, y: 0, scale }));
  canvas.translate(-point.x, -point.y);
  drawContent();
  canvas.restore();

  const rim = createOverlayLine([getCircleContour({ x: 0, y: 0 }, RADIUS)], 3, COLORS.surface);
  drawPrimitives(canvas, [createOverlayLine(CROSSHAIR, 1), { ...rim, isClosed: true }], resources);
  canvas.restore();
}
