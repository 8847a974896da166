import { getNextOrder } from '@/core/document/elementList';
import { createElementEdit } from '@/core/document/operations';
import { SheetEditor } from '@/core/document/SheetEditor';
import { createStroke } from '@/core/elements/stroke';
import { createTimeline } from '@/core/recording/timeline';
import { SheetRecorder } from '@/storage/recordings/SheetRecorder';
import { runInSlices } from '@/utils/runInSlices';

import { createHandDrawnStroke } from './createLibraryFixture';
import { TEST_PEN_STYLE } from './createToolDriver';

/** An autosaved editor of `sheet`, with a running recording. */
export function startRecording(library, projectId, sheet) {
  const editor = new SheetEditor(sheet);
  const recorder = new SheetRecorder(library, projectId, editor);
  editor.subscribeToCommits(() => library.scheduleSave(projectId, editor.sheet));
  recorder.start();

  function drawStroke(pointCount = 20) {
    const [layer] = editor.sheet.layers;
    const stroke = createHandDrawnStroke(getNextOrder(layer.elements), pointCount);
    editor.apply([createElementEdit(layer.id, [], [stroke])]);
    return stroke;
  }

  const { id: recordingId, steps } = recorder.store.getState().recording;
  return { editor, recorder, recordingId, steps, drawStroke };
}

/** A line from x = 0 to x = 1000 at `y`, drawn in 1000 ms. */
export function createTimedLine(y, style = {}) {
  const values = Array.from({ length: 201 }, (_, index) => [index * 5, y, 0.5, index * 5]).flat();
  return createStroke({ ...TEST_PEN_STYLE, widthMm: 2, ...style }, values, y);
}

/** One operation a step, each after a minute's pause. */
export function createTestTimeline(startSheet, operations, currentSheet = startSheet) {
  const steps = operations.map((operation, index) => ({
    timeMs: (index + 1) * 60_000,
    operations: [operation],
  }));
  return runInSlices(createTimeline({ startSheet, steps }, currentSheet));
}
