import { PX_PER_MM } from '@/constants/sheet';
import { getNextOrder } from '@/core/document/elementList';
import { createElementEdit, getLayer } from '@/core/document/operations';
import { isElementTouched, isPrimitiveTouched } from '@/core/elements/hitTest';
import { getDimensionLabel, getDimensionPrimitives } from '@/core/elements/scaleLine';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { interpolatePoint } from '@/core/geometry/points';
import type { ScaleLine } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import { createId } from '@/utils/createId';

import { getSegmentHandles, getSegmentLength, SegmentDrag } from './SegmentDrag';
import type { Tool, ToolContext } from './Tool';

/** The ISO 3098 lettering sizes that suit a dimension. */
const TEXT_SIZES_MM = [2.5, 3.5, 5, 7];
/** In screen points. */
const LEGIBLE_TEXT_SIZE = 10;
const TAP_RADIUS = 12;

/** The smallest standard size that is legible at the zoom at which the user is working. */
function getLegibleTextSizeMm(zoom: number): number {
  const isLegible = (sizeMm: number): boolean => sizeMm * PX_PER_MM * zoom >= LEGIBLE_TEXT_SIZE;
  return TEXT_SIZES_MM.find(isLegible) ?? Math.max(...TEXT_SIZES_MM);
}

/** Moves the line's end along its direction. */
export function setScaleLineLength(line: ScaleLine, lengthPx: number): ScaleLine {
  const end = interpolatePoint(line.start, line.end, lengthPx / getSegmentLength(line));
  return { ...line, end };
}

function findScaleLines(point: SheetPoint, radius: number, context: ToolContext): ScaleLine[] {
  const bounds = expandBounds(getPointBounds([point]), radius);
  const elements = context.editor.findElements(context.activeLayerId, bounds);
  return elements.filter((element) => element.kind === 'scaleLine').reverse();
}

function createScaleLine(point: SheetPoint, context: ToolContext): ScaleLine {
  return {
    kind: 'scaleLine',
    id: createId(),
    order: getNextOrder(getLayer(context.editor.sheet, context.activeLayerId).elements),
    start: point,
    end: point,
    textSizeMm: getLegibleTextSizeMm(context.zoom),
    color: context.penStyle.color,
    opacity: 1,
    blend: 'normal',
  };
}

/**
 * A drag draws a dimension and selects it. The ends of the selected line can be dragged. A tap
 * selects a line or clears the selection, and a tap on a label asks for the exact length.
 */
export function createScalePenTool(options: { onLabelTap: (line: ScaleLine) => void }): Tool {
  let selection: Pick<ScaleLine, 'id' | 'start'> | null = null;
  let gesture: { readonly drag: SegmentDrag; readonly line: ScaleLine } | null = null;

  /** Read from the sheet, since an undo or a typed length replaces the line. */
  function findSelectedLine(context: ToolContext): ScaleLine | null {
    if (!selection) return null;
    const { id, start } = selection;
    return findScaleLines(start, 1, context).find((line) => line.id === id) ?? null;
  }

  function selectAt(point: SheetPoint, context: ToolContext): void {
    const { sheet } = context.editor;
    const touch = { start: point, end: point, radius: TAP_RADIUS / context.zoom };
    const candidates = findScaleLines(point, touch.radius, context);
    const line = candidates.find((candidate) => isElementTouched(candidate, sheet, touch));
    selection = line ?? null;
    const label = line && getDimensionLabel(line, sheet);
    if (label && isPrimitiveTouched(label, touch)) options.onLabelTap(line);
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const selected = findSelectedLine(context);
      const drag = new SegmentDrag(selected, point, context.zoom);
      const line = selected && !drag.isNewSegment ? selected : createScaleLine(point, context);
      gesture = { drag, line };
      if (drag.isNewSegment) return;
      context.editor.applyDraft([createElementEdit(context.activeLayerId, [line], [])]);
    },
    pointerMove(point) {
      gesture?.drag.moveTo(point);
    },
    pointerUp(point, context) {
      if (!gesture) return;
      const { drag, line } = gesture;
      gesture = null;
      drag.moveTo(point);
      if (drag.isComplete) {
        const added = { ...line, ...drag.segment };
        selection = added;
        context.editor.apply([createElementEdit(context.activeLayerId, [], [added])]);
      } else {
        context.editor.cancelDraft();
        selectAt(point, context);
      }
    },
    cancel() {
      gesture = null;
    },
    getPreview(context) {
      const { sheet } = context.editor;
      const magnifierPoint = gesture?.drag.movingPoint;
      const line = gesture
        ? { ...gesture.line, ...gesture.drag.segment }
        : findSelectedLine(context);
      if (!line || getSegmentLength(line) === 0) return { magnifierPoint };
      const label = getDimensionLabel(line, sheet);
      return {
        ink: gesture ? getDimensionPrimitives(line, sheet) : [],
        overlay: getSegmentHandles(line, context.zoom),
        readout: label ? { text: label.text, point: label } : undefined,
        magnifierPoint,
      };
    },
  };
}
