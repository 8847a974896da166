import { format } from 'date-fns/format';

import { createElementEdit } from '@/core/document/operations';
import { getElementPrimitives } from '@/core/elements/elements';
import { addVector, getVector } from '@/core/geometry/vectors';
import type { Stamp } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';

import { createElementBase, findTouchedElement } from './activeLayer';
import { getLegibleTextSizeMm } from './textSizes';
import type { Tool, ToolContext } from './Tool';

export const STAMP_TITLES = [
  'Approved',
  'Approved as noted',
  'Revise and resubmit',
  'Rejected',
  'Reviewed',
  'Revised',
  'Preliminary',
  'For construction',
  'Not for construction',
  'As built',
];

function createStamp(title: string, center: SheetPoint, context: ToolContext): Stamp {
  return {
    kind: 'stamp',
    ...createElementBase(context),
    title: title.toUpperCase(),
    // A named month reads the same in every country.
    date: format(Date.now(), 'd MMM yyyy').toUpperCase(),
    center,
    angleRadians: 0,
    textSizeMm: Math.max(3.5, getLegibleTextSizeMm(context.zoom)),
  };
}

/**
 * Puts a stamp with today's date where the finger lifts, in `color` or else the pen's. A drag from a
 * stamp moves that one.
 */
export function createStampTool(title: string, color?: string): Tool {
  let gesture: { stamp: Stamp; point: SheetPoint; readonly touched: Stamp | null } | null = null;

  function pointerMove(point: SheetPoint): void {
    if (!gesture || (point.x === gesture.point.x && point.y === gesture.point.y)) return;
    const center = addVector(gesture.stamp.center, getVector(gesture.point, point));
    gesture = { ...gesture, stamp: { ...gesture.stamp, center }, point };
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const touched = findTouchedElement('stamp', point, context);
      const stamp = touched ?? { ...createStamp(title, point, context), ...(color && { color }) };
      gesture = { stamp, point, touched };
      if (!touched) return;
      context.editor.applyDraft([createElementEdit(context.activeLayerId, [touched], [])]);
    },
    pointerMove,
    pointerUp(point, { editor, activeLayerId }) {
      pointerMove(point);
      if (!gesture) return;
      const { stamp, touched } = gesture;
      gesture = null;
      if (stamp === touched) editor.cancelDraft();
      else editor.apply([createElementEdit(activeLayerId, [], [stamp])]);
    },
    cancel() {
      gesture = null;
    },
    getPreview: ({ editor }) => ({
      ink: gesture ? getElementPrimitives(gesture.stamp, editor.sheet) : [],
    }),
  };
}
