import { COLORS } from '@/constants/theme';
import { flattenPoints, offsetPoint } from '@/core/geometry/points';
import { getCircleContour } from '@/core/geometry/polygon';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates, FillPrimitive, LinePrimitive, Primitive } from '@/types/primitives';

/** In screen points: half of a touch target. */
export const HANDLE_TOUCH_RADIUS = 22;

/** In screen points: a shorter drag is a tap. */
export const TAP_DISTANCE = 6;

const HANDLE_RADIUS = 11;

export function createOverlayLine(
  polylines: readonly Coordinates[],
  widthPx: number,
  color: string = COLORS.measurementOnPaper,
): LinePrimitive {
  return { type: 'line', polylines, widthPx, color, opacity: 1, blend: 'normal' };
}

export function createOverlayFill(
  contour: Coordinates,
  color: string,
  opacity: number,
): FillPrimitive {
  return {
    type: 'fill',
    contours: [contour],
    fillRule: 'nonzero',
    color,
    opacity,
    blend: 'normal',
  };
}

/** A disc with a circular arrow. */
export function getRotationHandle(center: SheetPoint, zoom: number, color: string): Primitive[] {
  const arc = getCircleContour(center, 5 / zoom, 16).slice(0, 26);
  const tip = { x: center.x + 2 / zoom, y: center.y - 5 / zoom };
  const head = [offsetPoint(tip, 2.4, 3.5 / zoom), tip, offsetPoint(tip, -2.4, 3.5 / zoom)];
  return [
    createOverlayFill(getCircleContour(center, HANDLE_RADIUS / zoom), color, 1),
    createOverlayLine([[...arc, tip.x, tip.y], flattenPoints(head)], 1.5 / zoom, COLORS.onPrimary),
  ];
}

/** A draggable point, of constant size on screen. */
export function getHandlePrimitives(point: SheetPoint, zoom: number): Primitive[] {
  const ring = getCircleContour(point, HANDLE_RADIUS / zoom);
  return [
    createOverlayFill(ring, COLORS.measurement, 0.22),
    { ...createOverlayLine([ring], 2 / zoom), isClosed: true },
    createOverlayLine([flattenPoints([point, point])], 3 / zoom),
  ];
}
