import { getPointBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import type { Bounds, SheetPoint, Viewport } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { fitViewport } from './viewport';

/** In screen points, each within the one before. */
interface ScreenAreas {
  readonly screen: Bounds;
  readonly uncovered: Bounds;
  readonly target: Bounds;
}

/**
 * Returns the viewport that brings `points` into `target`, by the shortest pan or else by zooming
 * out, or null when none of them is covered. Points off the screen are ignored, so that the user can
 * zoom in on one end of a line.
 */
export function revealPoints(
  viewport: Viewport,
  points: readonly SheetPoint[],
  { screen, uncovered, target }: ScreenAreas,
): Viewport | null {
  const matrix = getPlacementMatrix(viewport);
  function isWithin(point: SheetPoint, area: Bounds): boolean {
    const { x, y } = transformPoint(point, matrix);
    return x >= area.minX && x <= area.maxX && y >= area.minY && y <= area.maxY;
  }
  const shownPoints = points.filter((point) => isWithin(point, screen));
  if (shownPoints.every((point) => isWithin(point, uncovered))) return null;

  const bounds = getPointBounds(shownPoints);
  const { minX, minY, maxX, maxY } = transformBounds(bounds, matrix);
  if (maxX - minX > target.maxX - target.minX || maxY - minY > target.maxY - target.minY) {
    return fitViewport(bounds, target, viewport.angleRadians, viewport.scale);
  }
  return {
    ...viewport,
    x: viewport.x + clamp(0, target.minX - minX, target.maxX - maxX),
    y: viewport.y + clamp(0, target.minY - minY, target.maxY - maxY),
  };
}
