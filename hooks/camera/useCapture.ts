import { getPhotoPose } from '@/core/camera/getPhotoPose';
import type { CameraPose } from '@/core/camera/projection';
import { getPose } from '@/core/camera/tracking';
import { createSheet } from '@/core/document/createSheet';
import { getSeriesName } from '@/core/document/defaultNames';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { useApp } from '@/hooks/app/useApp';
import {
  useCancellableTask,
  type CancellableTask,
  type TaskContext,
} from '@/hooks/app/useCancellableTask';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import type { CapturedPhoto } from '@/services/camera/Camera';
import type { Underlay } from '@/types/document';
import type { SheetPoint } from '@/types/geometry';
import { throwIfAborted } from '@/utils/runInSlices';

import type { CameraSession } from './useCameraSession';

export interface Shot extends CapturedPhoto {
  /** The name of the new sheet. */
  readonly name: string;
  readonly pose: CameraPose;
}

export interface PerspectiveView {
  readonly underlay: Underlay;
  readonly vanishingPoints: readonly SheetPoint[];
}

export interface Capture extends Omit<CancellableTask, 'runTask'> {
  captureSheet(): void;
}

/** Takes a photo, and opens the view that `createView` makes of it as a new sheet. */
export function useCapture(
  { viewfinderRef, tracking }: CameraSession,
  { projectId, namePrefix }: { projectId: string; namePrefix: string },
  createView: (shot: Shot, context: TaskContext) => Promise<PerspectiveView>,
): Capture {
  const { library, services, settingsStore, feedback } = useApp();
  const addSheets = useAddSheets(projectId);
  const { progress, runTask, cancelTask } = useCancellableTask();

  async function addCapturedSheet(context: TaskContext): Promise<void> {
    const pose = getPose(tracking.getState());
    if (!pose || !viewfinderRef.current) throw new Error('The camera is still starting.');
    const photo = await viewfinderRef.current.takePhoto();
    const name = getSeriesName(namePrefix, library.store.getState().sheets[projectId]);
    const shot = { ...photo, name, pose: getPhotoPose(pose, photo.isSideways) };
    const { underlay, vanishingPoints } = await createView(shot, context).finally(() =>
      services.incomingDocuments.discard(photo),
    );
    throwIfAborted(context.signal);
    const units = settingsStore.getState().defaultUnits;
    const perspective = createPerspectiveGuide(vanishingPoints);
    await addSheets([createSheet({ name, underlay, units, scaleRatio: null, perspective })]);
  }

  return {
    progress,
    cancelTask,
    captureSheet: () =>
      runTask(addCapturedSheet).catch((error) =>
        feedback.showError(error, "Couldn't capture the view."),
      ),
  };
}
