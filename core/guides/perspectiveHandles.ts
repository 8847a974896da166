'worklet';

import { RADIANS_PER_DEGREE } from '@/core/geometry/angles';
import { getAngle, getDistance, interpolatePoint, offsetPoint } from '@/core/geometry/points';
import { getScreenPoint, getSheetPoint } from '@/core/viewport/viewport';
import type { PerspectiveGuide } from '@/types/document';
import type { Bounds, ScreenPoint, SheetPoint, Viewport } from '@/types/geometry';

import { getHorizonAngle } from './perspectiveAxes';

/** A horizon within this angle of level becomes level. */
const LEVEL_TOLERANCE_RADIANS = 1.5 * RADIANS_PER_DEGREE;
/** In screen points: the horizon's handle gives way to a vanishing point's handle this near. */
const MIN_HANDLE_SPACING = 44;

export interface PerspectiveHandle {
  /** The index of a vanishing point. */
  readonly target: number | 'horizon';
  readonly point: ScreenPoint;
  /**
   * 1 for a handle on its target. A target off screen has its handle at the edge, on the line from
   * the middle of the screen, and is `gain` times as far away.
   */
  readonly gain: number;
}

function createHandle(
  target: PerspectiveHandle['target'],
  point: ScreenPoint,
  area: Bounds,
): PerspectiveHandle {
  const center = { x: (area.minX + area.maxX) / 2, y: (area.minY + area.maxY) / 2 };
  const gain = Math.max(
    1,
    Math.abs(point.x - center.x) / (area.maxX - center.x),
    Math.abs(point.y - center.y) / (area.maxY - center.y),
  );
  return { target, point: interpolatePoint(center, point, 1 / gain), gain };
}

/** Every handle lies within the screen's `area`. */
export function getPerspectiveHandles(
  { vanishingPoints }: PerspectiveGuide,
  viewport: Viewport,
  area: Bounds,
): PerspectiveHandle[] {
  const points = vanishingPoints.map((point) => getScreenPoint(viewport, point));
  const handles = points.map((point, index) => createHandle(index, point, area));
  if (points.length < 2) return handles;
  const center = { x: (area.minX + area.maxX) / 2, y: (area.minY + area.maxY) / 2 };
  const angle = getAngle(points[0], points[1]);
  const along = getDistance(points[0], center) * Math.cos(getAngle(points[0], center) - angle);
  const horizon = createHandle('horizon', offsetPoint(points[0], angle, along), area);
  const isClear = handles.every(
    ({ point }) => getDistance(point, horizon.point) >= MIN_HANDLE_SPACING,
  );
  return isClear ? [...handles, horizon] : handles;
}

/** Returns `guide` after `handle` was dragged between the sheet points `from` and `to`. */
export function dragPerspectiveHandle(
  guide: PerspectiveGuide,
  { target, gain }: PerspectiveHandle,
  from: SheetPoint,
  to: SheetPoint,
): PerspectiveGuide {
  const distancePx = getDistance(from, to) * gain;
  const direction = getAngle(from, to);
  const vanishingPoints = guide.vanishingPoints.map((point, index, points) => {
    if (target === 'horizon') {
      const normal = getHorizonAngle(guide) + Math.PI / 2;
      return index < 2
        ? offsetPoint(point, normal, distancePx * Math.cos(direction - normal))
        : point;
    }
    if (index !== target) return point;
    const moved = offsetPoint(point, direction, distancePx);
    if (index === 2 || points.length === 1) return moved;
    const other = points[1 - index];
    const isLevel = Math.abs(Math.sin(getAngle(other, moved))) < LEVEL_TOLERANCE_RADIANS;
    return isLevel ? { x: moved.x, y: other.y } : moved;
  });
  return { ...guide, vanishingPoints };
}

/** Returns `pointCount` vanishing points that suit the view. A `current` horizon of two is kept. */
export function getDefaultVanishingPoints(
  pointCount: number,
  current: readonly SheetPoint[],
  viewport: Viewport,
  area: Bounds,
): SheetPoint[] {
  const [width, height] = [area.maxX - area.minX, area.maxY - area.minY];
  const center = getSheetPoint(viewport, { x: area.minX + width / 2, y: area.minY + height * 0.4 });
  if (pointCount === 1) return [center];
  const spreadPx = (0.75 * width) / viewport.scale;
  const horizon =
    current.length >= 2
      ? current.slice(0, 2)
      : [-spreadPx, spreadPx].map((dx) => ({ x: center.x + dx, y: center.y }));
  const nadir = { x: center.x, y: center.y + (1.6 * Math.max(width, height)) / viewport.scale };
  return [...horizon, nadir].slice(0, pointCount);
}
