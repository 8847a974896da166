import { createElementEdit } from '@/core/document/operations';
import { transformElement } from '@/core/elements/elements';
import { getSnappedDegrees, RADIANS_PER_DEGREE, SNAP_STEP_DEGREES } from '@/core/geometry/angles';
import { getAngle, getDistance } from '@/core/geometry/points';
import { addVector, getDotProduct, getVector } from '@/core/geometry/vectors';
import { movePlacement } from '@/core/stencils/movePlacement';
import { TAP_DISTANCE } from '@/core/tools/overlays';
import type { ToolContext, ToolPreview } from '@/core/tools/Tool';
import type { SheetElement } from '@/types/elements';
import type { Matrix, SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';
import { clamp } from '@/utils/clamp';

import { getMoveMatrix, getPoseMatrix, getRotationMatrix } from './matrices';
import type { FramedSelection } from './SelectionEditor';
import { formatSheetSize, type SelectionFrame } from './selectionFrame';
import type { SelectionGesture } from './SelectionGesture';
import { getFrameOverlay, transformFrame, type SelectionHandle } from './selectionHandles';

const SNAP_TOLERANCE_DEGREES = 4;
const MIN_RESIZE_FACTOR = 0.05;
const MAX_RESIZE_FACTOR = 20;

interface TransformOptions {
  readonly selection: FramedSelection;
  readonly handle: SelectionHandle;
  readonly downPoint: SheetPoint;
  readonly canResize: boolean;
  readonly onSnap: () => void;
  readonly onTap: () => void;
  readonly onDrop: (replace: (element: SheetElement) => SheetElement) => void;
}

function getCornerDragMatrix(anchor: SheetPoint, from: SheetPoint, to: SheetPoint): Matrix {
  const diagonal = getVector(anchor, from);
  const factor = getDotProduct(getVector(anchor, to), diagonal) / getDotProduct(diagonal, diagonal);
  return getMoveMatrix(anchor, anchor, clamp(factor, MIN_RESIZE_FACTOR, MAX_RESIZE_FACTOR));
}

/** Drags a handle. The elements float under a matrix, and are transformed once, at the end. */
export function createTransformGesture(options: TransformOptions): SelectionGesture {
  const { selection, handle, downPoint, canResize } = options;
  const { layer, elements, frame } = selection;
  let matrix: Matrix | null = null;
  /** A single stencil after a move, which may also have fitted it to a wall. */
  let movedStencil: SheetElement | null = null;
  let degrees = getSnappedDegrees(frame.angleRadians, SNAP_TOLERANCE_DEGREES);

  function translateTo(point: SheetPoint, context: ToolContext): Matrix {
    const [first] = elements;
    if (elements.length > 1 || first.kind !== 'stencil') return getMoveMatrix(downPoint, point);
    movedStencil = movePlacement(first, addVector(first, getVector(downPoint, point)), context);
    return getPoseMatrix(first, movedStencil);
  }

  function rotateTo(point: SheetPoint): Matrix {
    const turn = getAngle(frame.center, point) - getAngle(frame.center, downPoint);
    const nextDegrees = getSnappedDegrees(frame.angleRadians + turn, SNAP_TOLERANCE_DEGREES);
    if (nextDegrees !== degrees && nextDegrees % SNAP_STEP_DEGREES === 0) options.onSnap();
    degrees = nextDegrees;
    return getRotationMatrix(frame.center, degrees * RADIANS_PER_DEGREE - frame.angleRadians);
  }

  function getReadout(moved: SelectionFrame, scale: SheetScale): ToolPreview['readout'] {
    const point = moved.center;
    if (handle.mode === 'move') return undefined;
    if (handle.mode === 'rotate') return { point, text: `${((degrees % 360) + 360) % 360}°` };
    const percentage = Math.round(100 * (matrix?.[0] ?? 1));
    return { point, text: formatSheetSize(moved, scale) ?? `${percentage}%` };
  }

  return {
    moveTo(point, context) {
      const { editor, zoom } = context;
      if (!matrix) {
        if (getDistance(point, downPoint) * zoom < TAP_DISTANCE) return;
        editor.applyDraft([createElementEdit(layer.id, elements, [])]);
      }
      if (handle.mode === 'resize') matrix = getCornerDragMatrix(handle.anchor, downPoint, point);
      else matrix = handle.mode === 'move' ? translateTo(point, context) : rotateTo(point);
    },
    finish({ editor }) {
      editor.cancelDraft();
      const finalMatrix = matrix;
      if (finalMatrix)
        options.onDrop((element) => movedStencil ?? transformElement(element, finalMatrix));
      else if (handle.mode === 'move') options.onTap();
    },
    getPreview({ editor, zoom }) {
      if (!matrix) return { overlay: getFrameOverlay(frame, zoom, canResize) };
      const moved = transformFrame(frame, matrix);
      return {
        floating: { elements, matrix, opacity: layer.opacity / 100 },
        overlay: getFrameOverlay(moved, zoom, canResize),
        readout: getReadout(moved, editor.sheet),
      };
    },
  };
}
