'worklet';

import { transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix, transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance, interpolatePoint } from '@/core/geometry/points';
import type { Bounds, ScreenPoint, SheetPoint, Size, Viewport } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

const MIN_ZOOM = 0.002;
const MAX_ZOOM = 10;

/** The view of an empty unbounded sheet: about half of the paper's physical size. */
export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, scale: 0.3, angleRadians: 0 };

export function getSheetPoint(viewport: Viewport, point: ScreenPoint): SheetPoint {
  return transformPoint(point, invertMatrix(getPlacementMatrix(viewport)));
}

export function getScreenPoint(viewport: Viewport, point: SheetPoint): ScreenPoint {
  return transformPoint(point, getPlacementMatrix(viewport));
}

export function getVisibleBounds(viewport: Viewport, { width, height }: Size): Bounds {
  const screen = { minX: 0, minY: 0, maxX: width, maxY: height };
  return transformBounds(screen, invertMatrix(getPlacementMatrix(viewport)));
}

export function createAnchoredViewport(
  sheetPoint: SheetPoint,
  screenPoint: ScreenPoint,
  zoom: number,
  angleRadians: number,
): Viewport {
  const unanchored = { x: 0, y: 0, scale: clamp(zoom, MIN_ZOOM, MAX_ZOOM), angleRadians };
  const offset = getScreenPoint(unanchored, sheetPoint);
  return { ...unanchored, x: screenPoint.x - offset.x, y: screenPoint.y - offset.y };
}

/** Keeps the sheet under one finger, or under the first two, as they move. */
export function followFingers(
  viewport: Viewport,
  from: readonly ScreenPoint[],
  to: readonly ScreenPoint[],
  isRotationLocked: boolean,
): Viewport {
  if (from.length === 1 || getDistance(from[0], from[1]) < 1 || getDistance(to[0], to[1]) < 1) {
    return {
      ...viewport,
      x: viewport.x + to[0].x - from[0].x,
      y: viewport.y + to[0].y - from[0].y,
    };
  }
  const twist = isRotationLocked ? 0 : getAngle(to[0], to[1]) - getAngle(from[0], from[1]);
  return createAnchoredViewport(
    getSheetPoint(viewport, interpolatePoint(from[0], from[1], 0.5)),
    interpolatePoint(to[0], to[1], 0.5),
    (viewport.scale * getDistance(to[0], to[1])) / getDistance(from[0], from[1]),
    viewport.angleRadians + twist,
  );
}

/** Centers `bounds` of the sheet in `area` of the screen, as large as fits up to `maxZoom`. */
export function fitViewport(
  bounds: Bounds,
  area: Bounds,
  angleRadians: number,
  maxZoom?: number,
): Viewport {
  const turned = transformBounds(
    bounds,
    getPlacementMatrix({ x: 0, y: 0, scale: 1, angleRadians }),
  );
  const zoom = Math.min(
    maxZoom ?? MAX_ZOOM,
    Math.max(1, area.maxX - area.minX) / (turned.maxX - turned.minX),
    Math.max(1, area.maxY - area.minY) / (turned.maxY - turned.minY),
  );
  return createAnchoredViewport(
    { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 },
    { x: (area.minX + area.maxX) / 2, y: (area.minY + area.maxY) / 2 },
    zoom,
    angleRadians,
  );
}
