'worklet';

import { flattenPoints, getAngle, getDistance, offsetPoint } from '@/core/geometry/points';
import { getScreenPoint } from '@/core/viewport/viewport';
import type { PerspectiveGuide } from '@/types/document';
import type { ScreenPoint, Size, Viewport } from '@/types/geometry';

import { getHorizonAngle, getParallelAxes } from './perspectiveAxes';

/** In screen points, in the middle of the screen. Lines are between half this and this far apart. */
const MAX_LINE_SPACING = 56;
const MAX_RAY_STEP_RADIANS = Math.PI / 24;

/** The circle around the screen, beyond which no line is drawn. */
interface ScreenCircle {
  readonly center: ScreenPoint;
  readonly radius: number;
}

export interface PerspectiveGrid {
  /** For each of the three axes, its lines in screen coordinates. */
  readonly axes: readonly number[][][];
  /** Empty for an isometric guide. */
  readonly horizon: number[][];
}

/** Halving the step keeps every earlier ray, so the grid stays on the sheet during a pan or zoom. */
function getRays(
  origin: ScreenPoint,
  baseRadians: number,
  { center, radius }: ScreenCircle,
): number[][] {
  const distance = getDistance(origin, center);
  const halvingCount = Math.ceil(Math.log2((distance * MAX_RAY_STEP_RADIANS) / MAX_LINE_SPACING));
  const step = MAX_RAY_STEP_RADIANS / 2 ** Math.max(0, halvingCount);
  const halfSpan = distance > radius ? Math.asin(radius / distance) : Math.PI;
  const firstIndex = Math.ceil((getAngle(origin, center) - baseRadians - halfSpan) / step);
  return Array.from({ length: Math.round((2 * halfSpan) / step) }, (_, index) => {
    const angle = baseRadians + (firstIndex + index) * step;
    const start = offsetPoint(origin, angle, Math.max(0, distance - radius));
    return flattenPoints([start, offsetPoint(origin, angle, distance + radius)]);
  });
}

/** The signed distance from `center` to the line through `point` along `angleRadians`. */
function getLineOffset(point: ScreenPoint, angleRadians: number, center: ScreenPoint): number {
  return getDistance(center, point) * Math.sin(getAngle(center, point) - angleRadians);
}

function getLine(offset: number, angleRadians: number, { center, radius }: ScreenCircle): number[] {
  const middle = offsetPoint(center, angleRadians + Math.PI / 2, offset);
  return flattenPoints([-radius, radius].map((along) => offsetPoint(middle, angleRadians, along)));
}

function getParallels(
  origin: ScreenPoint,
  angleRadians: number,
  spacing: number,
  circle: ScreenCircle,
): number[][] {
  const phase = getLineOffset(origin, angleRadians, circle.center) % spacing;
  const sideCount = Math.ceil(circle.radius / spacing);
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) =>
    getLine(phase + (index - sideCount) * spacing, angleRadians, circle),
  );
}

/** The number of lines depends on the screen's `size` only, however far the vanishing points are. */
export function getPerspectiveGrid(
  guide: PerspectiveGuide,
  viewport: Viewport,
  size: Size,
): PerspectiveGrid {
  const circle = {
    center: { x: size.width / 2, y: size.height / 2 },
    radius: Math.hypot(size.width, size.height) / 2,
  };
  const points = guide.vanishingPoints.map((point) => getScreenPoint(viewport, point));
  const horizonRadians = getHorizonAngle(guide) + viewport.angleRadians;
  const origin = points.at(0) ?? getScreenPoint(viewport, { x: 0, y: 0 });
  const spacing = 2 ** Math.floor(Math.log2(MAX_LINE_SPACING / viewport.scale)) * viewport.scale;
  const horizonOffset = getLineOffset(origin, horizonRadians, circle.center);
  return {
    axes: [
      ...points.map((point) => getRays(point, horizonRadians, circle)),
      ...getParallelAxes(guide).map((angle) =>
        getParallels(origin, angle + viewport.angleRadians, spacing, circle),
      ),
    ],
    horizon: points.length > 0 ? [getLine(horizonOffset, horizonRadians, circle)] : [],
  };
}
