import { createElementEdit } from '@/core/document/operations';
import { getElementPrimitives } from '@/core/elements/elements';
import { getDistance } from '@/core/geometry/points';
import { addVector, getDirection, getDotProduct, getVector } from '@/core/geometry/vectors';
import type { Note } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';

import { createElementBase, findTouchedElement } from './activeLayer';
import { HANDLE_TOUCH_RADIUS, TAP_DISTANCE } from './overlays';
import { createTapTool } from './tapTool';
import { getLegibleTextSizeMm } from './textSizes';
import type { Tool, ToolContext } from './Tool';

/** About as many characters as the editor shows on a phone. */
const MAX_LINE_LENGTH = 34;

interface NoteGesture {
  /** What the drag moves. A "new" note keeps its leader's tip where the drag began. */
  readonly part: 'new' | 'text' | 'tip';
  readonly downPoint: SheetPoint;
  readonly original: Note;
  note: Note;
}

function createNote(position: SheetPoint, context: ToolContext): Note {
  return {
    kind: 'note',
    ...createElementBase(context),
    text: '',
    position,
    angleRadians: 0,
    align: 'left',
    font: 'regular',
    textSizeMm: getLegibleTextSizeMm(context.zoom),
    maxLineLength: MAX_LINE_LENGTH,
  };
}

/** The text runs away from the leader's tip, so that the leader never crosses it. */
function setLeader(note: Note, leaderTip: SheetPoint): Note {
  const along = getDotProduct(getVector(note.position, leaderTip), getDirection(note.angleRadians));
  return { ...note, leaderTip, align: along > 0 ? 'right' : 'left' };
}

function dragNote({ part, downPoint, original }: NoteGesture, point: SheetPoint): Note {
  const { position, leaderTip } = original;
  const offset = getVector(downPoint, point);
  if (part === 'tip' && leaderTip) return setLeader(original, addVector(leaderTip, offset));
  const moved = { ...original, position: addVector(position, offset) };
  const tip = part === 'new' ? downPoint : leaderTip;
  return tip ? setLeader(moved, tip) : moved;
}

/**
 * A tap edits the note under it, or a new one. A drag moves a note's text or its leader's tip, and
 * from elsewhere draws a leader from its tip to a new note. A new note is not on the sheet yet.
 */
export function createNoteTool({ onEdit }: { onEdit: (note: Note) => void }): Tool {
  let gesture: NoteGesture | null = null;

  function pointerMove(point: SheetPoint, { zoom }: ToolContext): void {
    if (!gesture) return;
    const hasMoved = gesture.note !== gesture.original;
    if (hasMoved || getDistance(gesture.downPoint, point) * zoom > TAP_DISTANCE) {
      gesture.note = dragNote(gesture, point);
    }
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const touched = findTouchedElement('note', point, context);
      const note = touched ?? createNote(point, context);
      const isAtTip =
        note.leaderTip && getDistance(note.leaderTip, point) * context.zoom < HANDLE_TOUCH_RADIUS;
      const touchedPart = isAtTip ? 'tip' : 'text';
      gesture = { part: touched ? touchedPart : 'new', downPoint: point, original: note, note };
      if (!touched) return;
      context.editor.applyDraft([createElementEdit(context.activeLayerId, [touched], [])]);
    },
    pointerMove,
    pointerUp(point, context) {
      if (!gesture) return;
      pointerMove(point, context);
      const { part, note, original } = gesture;
      gesture = null;
      if (part !== 'new' && note !== original) {
        return context.editor.apply([createElementEdit(context.activeLayerId, [], [note])]);
      }
      context.editor.cancelDraft();
      onEdit(note);
    },
    cancel() {
      gesture = null;
    },
    getPreview({ editor }) {
      if (!gesture) return {};
      const { part, note } = gesture;
      const magnifierPoint = part === 'tip' ? note.leaderTip : undefined;
      return { ink: getElementPrimitives(note, editor.sheet), magnifierPoint };
    },
  };
}

/** Takes no gestures, and shows the leader of a note that has no text to be saved with yet. */
export function createNotePreviewTool(note: Note): Tool {
  return {
    ...createTapTool(() => undefined),
    getPreview: ({ editor }) => ({
      ink: getElementPrimitives({ ...note, text: '' }, editor.sheet),
    }),
  };
}
