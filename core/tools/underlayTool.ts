import { COLORS } from '@/constants/theme';
import { createSheetUpdate, type Operation } from '@/core/document/operations';
import { getBoundsCorners } from '@/core/geometry/bounds';
import {
  getPlacementMatrix,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '@/core/geometry/matrix';
import { flattenPoints, getAngle, getDistance, interpolatePoint } from '@/core/geometry/points';
import { transformPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import type { Sheet, Underlay } from '@/types/document';
import type { Placement, SheetPoint } from '@/types/geometry';

import {
  createOverlayLine,
  getHandlePrimitives,
  getRotationHandle,
  HANDLE_TOUCH_RADIUS,
} from './overlays';
import type { Tool, ToolContext } from './Tool';

const RIGHT_ANGLE = Math.PI / 2;
const ANGLE_SNAP_RADIANS = (1.5 * Math.PI) / 180;
const MIN_RESIZE_FACTOR = 0.05;

interface UnderlayDrag {
  readonly mode: 'move' | 'rotate' | 'resize';
  readonly downPoint: SheetPoint;
  readonly underlay: Underlay;
}

function getUnderlayCorners({ widthPx, heightPx, placement }: Underlay): SheetPoint[] {
  const corners = getBoundsCorners({ minX: 0, minY: 0, maxX: widthPx, maxY: heightPx });
  return corners.map((corner) => transformPoint(corner, getPlacementMatrix(placement)));
}

/** The middle of the top edge rotates. The corners resize, which would falsify a set scale. */
function getHandles(
  underlay: Underlay,
  sheet: Sheet,
): { mode: UnderlayDrag['mode']; point: SheetPoint }[] {
  const corners = getUnderlayCorners(underlay);
  const resizeCorners = sheet.scaleRatio === null ? corners : [];
  return [
    { mode: 'rotate', point: interpolatePoint(corners[0], corners[1], 0.5) },
    ...resizeCorners.map((point) => ({ mode: 'resize' as const, point })),
  ];
}

function snapToRightAngle(angleRadians: number): number {
  const nearest = Math.round(angleRadians / RIGHT_ANGLE) * RIGHT_ANGLE;
  return Math.abs(angleRadians - nearest) < ANGLE_SNAP_RADIANS ? nearest : angleRadians;
}

function getDraggedPlacement(drag: UnderlayDrag, point: SheetPoint): Placement {
  const { mode, downPoint, underlay } = drag;
  const { x, y } = underlay.placement;
  let { scale, angleRadians } = underlay.placement;
  if (mode === 'move') {
    return { scale, angleRadians, x: x + point.x - downPoint.x, y: y + point.y - downPoint.y };
  }
  const sourceCenter = { x: underlay.widthPx / 2, y: underlay.heightPx / 2 };
  const center = transformPoint(sourceCenter, getPlacementMatrix(underlay.placement));
  if (mode === 'rotate') {
    const turn = getAngle(center, point) - getAngle(center, downPoint);
    angleRadians = snapToRightAngle(angleRadians + turn);
  } else {
    const factor = getDistance(center, point) / getDistance(center, downPoint);
    scale *= Math.max(MIN_RESIZE_FACTOR, factor);
  }
  const offset = transformPoint(
    sourceCenter,
    getPlacementMatrix({ x: 0, y: 0, scale, angleRadians }),
  );
  return { scale, angleRadians, x: center.x - offset.x, y: center.y - offset.y };
}

/** The vanishing points describe the underlay's picture, so they keep their position in it. */
function createPlacementUpdate(sheet: Sheet, underlay: Underlay, placement: Placement): Operation {
  const matrix = multiplyMatrices(
    getPlacementMatrix(placement),
    invertMatrix(getPlacementMatrix(underlay.placement)),
  );
  return createSheetUpdate(sheet, {
    underlay: { ...underlay, placement },
    ...(sheet.perspective && { perspective: transformPerspectiveGuide(sheet.perspective, matrix) }),
  });
}

/** Moves, rotates and resizes the underlay. */
export function createUnderlayTool(): Tool {
  let drag: UnderlayDrag | null = null;

  function dragTo(point: SheetPoint, { editor }: ToolContext): void {
    if (!drag) return;
    editor.cancelDraft();
    if (getDistance(point, drag.downPoint) === 0) return;
    const placement = getDraggedPlacement(drag, point);
    editor.applyDraft([createPlacementUpdate(editor.sheet, drag.underlay, placement)]);
  }

  return {
    editsActiveLayer: false,
    pointerDown(downPoint, { editor: { sheet }, zoom }) {
      const { underlay } = sheet;
      if (!underlay) return;
      const handle = getHandles(underlay, sheet).find(
        ({ point }) => getDistance(point, downPoint) * zoom <= HANDLE_TOUCH_RADIUS,
      );
      drag = { mode: handle?.mode ?? 'move', downPoint, underlay };
    },
    pointerMove: dragTo,
    pointerUp(point, context) {
      dragTo(point, context);
      drag = null;
      context.editor.commitDraft();
    },
    cancel() {
      drag = null;
    },
    getPreview({ editor: { sheet }, zoom }) {
      const { underlay } = sheet;
      if (!underlay) return {};
      const handles = getHandles(underlay, sheet);
      const outline = createOverlayLine([flattenPoints(getUnderlayCorners(underlay))], 1.5 / zoom);
      const degrees = (underlay.placement.angleRadians * 180) / Math.PI;
      const text = `${(((degrees % 360) + 360) % 360).toFixed(1)}°`;
      return {
        overlay: [
          { ...outline, isClosed: true },
          ...handles.flatMap(({ mode, point }) =>
            mode === 'rotate'
              ? getRotationHandle(point, zoom, COLORS.measurementOnPaper)
              : getHandlePrimitives(point, zoom),
          ),
        ],
        readout: drag?.mode === 'rotate' ? { text, point: handles[0].point } : undefined,
      };
    },
  };
}
