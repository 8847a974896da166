import { applyOperation, type Operation } from '@/core/document/operations';
import { getContentBounds } from '@/core/document/sheetBounds';
import type { Sheet } from '@/types/document';
import type { Stroke } from '@/types/elements';
import type { Bounds } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { getChangedBounds, uniteAllBounds } from './changedBounds';
import { concealHidden } from './concealHidden';
import type { Recording } from './Recording';
import { getStrokeDurationMs } from './strokeProgress';

/** Keeps the first frame free of edits, and two edits from sharing a frame. */
const MIN_PAUSE_MS = 50;
const MAX_PAUSE_MS = 500;
/** The finished drawing stays this long, but for at most a quarter of a short playback. */
const MAX_END_HOLD_MS = 1000;

export interface LayerStroke {
  readonly layerId: string;
  readonly stroke: Stroke;
}

/** `drawn` grows from `startMs`, and `operations` apply at `endMs`. */
export interface TimelineStep {
  readonly startMs: number;
  readonly endMs: number;
  readonly operations: readonly Operation[];
  readonly drawn: LayerStroke | null;
  /** Null for a step that changes nothing visible, which takes no time. */
  readonly changedBounds: Bounds | null;
}

export interface Timeline {
  readonly startSheet: Sheet;
  readonly steps: readonly TimelineStep[];
  readonly durationMs: number;
  /** Holds everything that is visible at any time. */
  readonly bounds: Bounds;
}

/** A stroke that an undo or a redo brings back is in `knownIds`, and is not drawn again. */
function findDrawnStroke(
  operations: readonly Operation[],
  knownIds: ReadonlySet<string>,
): LayerStroke | null {
  const [operation] = operations;
  if (operations.length !== 1 || operation.type !== 'editElements') return null;
  const { layerId, removed, added } = operation;
  const [stroke] = added;
  if (removed.length > 0 || added.length !== 1 || stroke.kind !== 'stroke') return null;
  return knownIds.has(stroke.id) ? null : { layerId, stroke };
}

/** Yields after each step. Returns null when no step changes anything visible. */
export function* createTimeline(
  recording: Recording,
  currentSheet: Sheet,
): Generator<void, Timeline | null> {
  const { startSheet, steps: recordedSteps } = concealHidden(recording, currentSheet);
  const steps: TimelineStep[] = [];
  const removedIds = new Set<string>();
  let sheet = startSheet;
  let previousTimeMs = 0;
  let endMs = 0;

  for (const { timeMs, operations } of recordedSteps) {
    let changedBounds: Bounds | null = null;
    for (const operation of operations) {
      changedBounds = uniteAllBounds([changedBounds, getChangedBounds(sheet, operation)]);
      sheet = applyOperation(sheet, operation);
      if (operation.type !== 'editElements') continue;
      operation.removed.forEach(({ id }) => removedIds.add(id));
    }
    const drawn = changedBounds && findDrawnStroke(operations, removedIds);
    const drawingMs = drawn ? Math.max(0, getStrokeDurationMs(drawn.stroke)) : 0;
    const pauseMs = clamp(timeMs - drawingMs - previousTimeMs, MIN_PAUSE_MS, MAX_PAUSE_MS);
    const startMs = changedBounds ? endMs + pauseMs : endMs;
    endMs = startMs + drawingMs;
    if (changedBounds) previousTimeMs = timeMs;
    steps.push({ startMs, endMs, operations, drawn, changedBounds });
    yield;
  }

  const editedBounds = uniteAllBounds(steps.map((step) => step.changedBounds));
  if (!editedBounds) return null;
  const bounds = uniteAllBounds([editedBounds, getContentBounds(startSheet)]) ?? editedBounds;
  const durationMs = endMs + Math.min(MAX_END_HOLD_MS, endMs / 3);
  return { startSheet, steps, durationMs, bounds };
}
