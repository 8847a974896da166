import { COLORS } from '@/constants/theme';
import { transformPoint } from '@/core/geometry/matrix';
import { flattenPoints, getDistance, interpolatePoint, offsetPoint } from '@/core/geometry/points';
import { getCircleContour } from '@/core/geometry/polygon';
import {
  createOverlayFill,
  createOverlayLine,
  getRotationHandle,
  HANDLE_TOUCH_RADIUS,
} from '@/core/tools/overlays';
import type { Matrix, SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import { getFrameCorners, isInsideFrame, type SelectionFrame } from './selectionFrame';

// In screen points.
const FRAME_PADDING = 6;
/** Leaves room for a finger between the corner handles of the smallest selection. */
const MIN_FRAME_SIZE = 48;
const ROTATION_STEM_LENGTH = 32;
const CORNER_RADIUS = 6;

export type SelectionHandle =
  | { readonly mode: 'move' | 'rotate' }
  /** `anchor` is the opposite corner, which stays where it is. */
  | { readonly mode: 'resize'; readonly anchor: SheetPoint };

function padFrame(frame: SelectionFrame, zoom: number): SelectionFrame {
  const pad = (length: number): number =>
    Math.max(length + (2 * FRAME_PADDING) / zoom, MIN_FRAME_SIZE / zoom);
  return { ...frame, width: pad(frame.width), height: pad(frame.height) };
}

function getRotationPoint(padded: SelectionFrame, zoom: number): SheetPoint {
  const distance = padded.height / 2 + ROTATION_STEM_LENGTH / zoom;
  return offsetPoint(padded.center, padded.angleRadians - Math.PI / 2, distance);
}

export function findHandle(
  point: SheetPoint,
  frame: SelectionFrame,
  zoom: number,
  canResize: boolean,
): SelectionHandle | null {
  const padded = padFrame(frame, zoom);
  const isNear = (handle: SheetPoint): boolean =>
    getDistance(point, handle) * zoom <= HANDLE_TOUCH_RADIUS;
  if (isNear(getRotationPoint(padded, zoom))) return { mode: 'rotate' };
  const cornerIndex = canResize ? getFrameCorners(padded).findIndex(isNear) : -1;
  if (cornerIndex >= 0) {
    return { mode: 'resize', anchor: getFrameCorners(frame)[(cornerIndex + 2) % 4] };
  }
  return isInsideFrame(point, padded) ? { mode: 'move' } : null;
}

/** The frame under a `matrix` that does not mirror. */
export function transformFrame(frame: SelectionFrame, matrix: Matrix): SelectionFrame {
  const factor = Math.hypot(matrix[0], matrix[1]);
  return {
    center: transformPoint(frame.center, matrix),
    angleRadians: frame.angleRadians + Math.atan2(matrix[1], matrix[0]),
    width: frame.width * factor,
    height: frame.height * factor,
  };
}

export function getFrameOverlay(
  frame: SelectionFrame,
  zoom: number,
  canResize: boolean,
): Primitive[] {
  const padded = padFrame(frame, zoom);
  const corners = getFrameCorners(padded);
  const rotationPoint = getRotationPoint(padded, zoom);
  const stem = [interpolatePoint(corners[0], corners[1], 0.5), rotationPoint];
  const lines = [flattenPoints([...corners, corners[0]]), flattenPoints(stem)];
  const rings = corners.map((corner) => getCircleContour(corner, CORNER_RADIUS / zoom));
  return [
    createOverlayFill(flattenPoints(corners), COLORS.primary, 0.05),
    createOverlayLine(lines, 1.25 / zoom, COLORS.primary),
    ...getRotationHandle(rotationPoint, zoom, COLORS.primary),
    ...(canResize ? rings : []).flatMap((ring) => [
      createOverlayFill(ring, COLORS.onPrimary, 1),
      { ...createOverlayLine([ring], 1.75 / zoom, COLORS.primary), isClosed: true },
    ]),
  ];
}
