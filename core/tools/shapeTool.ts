import { createElementEdit } from '@/core/document/operations';
import { getElementPrimitives } from '@/core/elements/elements';
import { getShapePaths } from '@/core/elements/shapePaths';
import { getPointBounds } from '@/core/geometry/bounds';
import { getDashPx } from '@/core/pens/passes';
import { getShapeHandles, isBoxForm, setShapeHandles } from '@/core/shapes/shapeHandles';
import { formatShapeSizes, getShapeSizes } from '@/core/shapes/shapeSizes';
import { Snapper } from '@/core/snapping/Snapper';
import type { Shape, ShapeForm } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';

import { createElementBase, findCurrentElement, findTouchedElement } from './activeLayer';
import { getSegmentHandles, SegmentDrag } from './SegmentDrag';
import type { Tool, ToolContext, ToolPreview } from './Tool';

export type DrawnForm = Exclude<ShapeForm, 'polyline'>;

interface ShapeToolOptions {
  readonly form: DrawnForm;
  /** The pen's color by default. */
  readonly color?: string;
  /** Called with the shape that was just drawn, adjusted or tapped, and with null for a miss. */
  readonly onSelect: (shape: Shape | null) => void;
}

function createShape(form: ShapeForm, point: SheetPoint, context: ToolContext): Shape {
  const { widthMm, opacity, blend } = context.penStyle;
  const dashPx = getDashPx(context.penStyle);
  const style = { widthMm, opacity, blend, ...(dashPx && { dashPx }) };
  return { kind: 'shape', ...createElementBase(context), ...style, form, points: [point, point] };
}

function getReadout(shape: Shape, { editor }: ToolContext): ToolPreview['readout'] {
  const text = formatShapeSizes(shape, editor.sheet);
  if (text === null) return undefined;
  const { minX, maxX, minY } = getPointBounds(getShapePaths(shape)[0]);
  return { text, point: { x: (minX + maxX) / 2, y: minY } };
}

/**
 * A drag draws a shape. It gets handles only once it is tapped, so that the next drag can start
 * a new shape at its corner.
 */
export function createShapeTool({ form, color, onSelect }: ShapeToolOptions): Tool {
  let selection: { readonly shape: Shape; readonly hasHandles: boolean } | null = null;
  let gesture: { readonly drag: SegmentDrag; readonly shape: Shape } | null = null;

  /** Read from the sheet, since an undo or a typed size replaces the shape. */
  function findSelectedShape(context: ToolContext): Shape | null {
    if (!selection) return null;
    return findCurrentElement('shape', selection.shape.id, selection.shape.points[0], context);
  }

  function selectShape(shape: Shape | null, hasHandles: boolean): void {
    selection = shape && { shape, hasHandles };
    onSelect(shape);
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const selected = selection?.hasHandles ? findSelectedShape(context) : null;
      const snapper = new Snapper(context, { hasAngleSnap: !isBoxForm(form) && form !== 'circle' });
      const handles = selected && getShapeHandles(selected);
      const drag = new SegmentDrag(handles, point, context.zoom, snapper);
      if (selected && !drag.isNewSegment) {
        gesture = { drag, shape: selected };
        context.editor.applyDraft([createElementEdit(context.activeLayerId, [selected], [])]);
      } else {
        gesture = {
          drag,
          shape: { ...createShape(form, point, context), ...(color && { color }) },
        };
      }
    },
    pointerMove(point) {
      gesture?.drag.moveTo(point);
    },
    pointerUp(point, context) {
      if (!gesture) return;
      const { drag } = gesture;
      drag.moveTo(point);
      const shape = setShapeHandles(gesture.shape, drag.segment);
      gesture = null;
      const isFlat = getShapeSizes(shape).some(({ lengthPx }) => lengthPx * context.zoom < 1);
      if (drag.isComplete && !isFlat) {
        context.editor.apply([createElementEdit(context.activeLayerId, [], [shape])]);
        return selectShape(shape, !drag.isNewSegment);
      }
      context.editor.cancelDraft();
      if (drag.hasMoved) return;
      const touched = findTouchedElement('shape', point, context);
      selectShape(touched?.form === form ? touched : null, true);
    },
    cancel() {
      gesture = null;
    },
    getPreview(context) {
      if (!gesture) {
        const shape = findSelectedShape(context);
        if (!shape) return {};
        const handles = getSegmentHandles(getShapeHandles(shape), context.zoom);
        return {
          overlay: selection?.hasHandles ? handles : [],
          readout: getReadout(shape, context),
        };
      }
      const { drag } = gesture;
      const aim = { marker: drag.getSnapMarker(), magnifierPoint: drag.movingPoint };
      if (drag.isNewSegment && !drag.hasMoved) return aim;
      const shape = setShapeHandles(gesture.shape, drag.segment);
      const ink = getElementPrimitives(shape, context.editor.sheet);
      return { ...aim, ink, readout: getReadout(shape, context) };
    },
  };
}
