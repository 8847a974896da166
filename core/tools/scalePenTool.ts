import { createElementEdit } from '@/core/document/operations';
import { isPrimitiveTouched } from '@/core/elements/hitTest';
import { getDimensionLabel, getDimensionPrimitives } from '@/core/elements/scaleLine';
import { interpolatePoint } from '@/core/geometry/points';
import { Snapper } from '@/core/snapping/Snapper';
import type { ScaleLine } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';

import {
  createElementBase,
  findCurrentElement,
  findTouchedElement,
  getTouchArea,
} from './activeLayer';
import { getSegmentHandles, getSegmentLength, SegmentDrag } from './SegmentDrag';
import { getLegibleTextSizeMm } from './textSizes';
import type { Tool, ToolContext } from './Tool';

/** Moves the line's end along its direction. */
export function setScaleLineLength(line: ScaleLine, lengthPx: number): ScaleLine {
  const end = interpolatePoint(line.start, line.end, lengthPx / getSegmentLength(line));
  return { ...line, end };
}

function createScaleLine(point: SheetPoint, context: ToolContext): ScaleLine {
  return {
    kind: 'scaleLine',
    ...createElementBase(context),
    start: point,
    end: point,
    textSizeMm: getLegibleTextSizeMm(context.zoom),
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
    return findCurrentElement('scaleLine', selection.id, selection.start, context);
  }

  function selectAt(point: SheetPoint, context: ToolContext): void {
    const { sheet } = context.editor;
    const touch = getTouchArea(point, context.zoom);
    const line = findTouchedElement('scaleLine', point, context);
    selection = line;
    const label = line && getDimensionLabel(line, sheet);
    if (label && isPrimitiveTouched(label, touch)) options.onLabelTap(line);
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const selected = findSelectedLine(context);
      const snapper = new Snapper(context, { isMeasuring: true });
      const drag = new SegmentDrag(selected, point, context.zoom, snapper);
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
      const marker = gesture?.drag.getSnapMarker();
      if (!line || getSegmentLength(line) === 0) return { marker, magnifierPoint };
      const label = getDimensionLabel(line, sheet);
      return {
        ink: gesture ? getDimensionPrimitives(line, sheet) : [],
        overlay: getSegmentHandles(line, context.zoom),
        marker,
        readout: label ? { text: label.text, point: label } : undefined,
        magnifierPoint,
      };
    },
  };
}
