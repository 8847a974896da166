import { createSheet } from '@/core/document/createSheet';
import { getSeriesName } from '@/core/document/defaultNames';
import { createSheetUpdate } from '@/core/document/operations';
import { planElevation, type PhotoWall } from '@/core/rectification/planElevation';
import { formatRatio } from '@/core/units/formatScale';
import { rectifyPhoto } from '@/formats/photos/rectifyPhoto';
import { useApp } from '@/hooks/app/useApp';
import {
  useCancellableTask,
  type CancellableTask,
  type TaskContext,
} from '@/hooks/app/useCancellableTask';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import type { Underlay } from '@/types/document';

interface Rectification extends Omit<CancellableTask, 'runTask'> {
  /**
   * Ink belongs to the photo's perspective, and would measure wrongly over the elevation. So a
   * sheet with ink keeps its photo, and the elevation becomes a new sheet.
   */
  readonly createsSheet: boolean;
  /** Rejects with a UserFacingError for a wall that cannot be rectified. */
  rectifyWall(wall: PhotoWall): Promise<void>;
}

export function useRectification(photo: Underlay): Rectification {
  const { services, library, feedback } = useApp();
  const session = useCanvasSession();
  const { closePanel } = useCanvasControls();
  const offerUndo = useUndoOffer();
  const { editor, projectId } = session;
  const addSheets = useAddSheets(projectId);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const createsSheet = useCanvasState(({ sheet }) =>
    sheet.layers.some((layer) => layer.elements.length > 0),
  );

  async function createElevation(wall: PhotoWall, context: TaskContext): Promise<void> {
    const plan = planElevation(wall, photo);
    const underlay = await rectifyPhoto(photo, plan, { ...services, library }, context);
    const { scaleRatio } = plan;
    const text = `True to scale at ${formatRatio(scaleRatio, wall.units)}, in the plane of the wall only.`;
    if (createsSheet) {
      const name = getSeriesName('Elevation', library.store.getState().sheets[projectId]);
      await addSheets([createSheet({ name, underlay, scaleRatio, units: wall.units })]);
      feedback.showMessage({ text });
      return;
    }
    editor.apply([
      createSheetUpdate(editor.sheet, { underlay, scaleRatio, perspective: undefined }),
    ]);
    closePanel();
    session.resetView();
    offerUndo(text);
  }

  return {
    createsSheet,
    progress,
    cancelTask,
    rectifyWall: (wall) => runTask((context) => createElevation(wall, context)),
  };
}
