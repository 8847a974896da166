import { getGuidePoints, getWorldAxes } from '@/core/camera/guidePoints';
import { createLens, TYPICAL_FOCAL_LENGTH_MM } from '@/core/camera/projection';
import { importImage } from '@/formats/images/importImage';
import { findPerspective } from '@/formats/photos/findPerspective';
import { useApp } from '@/hooks/app/useApp';
import type { TaskContext } from '@/hooks/app/useCancellableTask';

import { useCameraSession, type CameraSession } from './useCameraSession';
import { useCapture, type Capture, type PerspectiveView, type Shot } from './useCapture';

export function usePerspectiveFinderLogic(projectId: string): {
  session: CameraSession;
  capture: Capture;
} {
  const app = useApp();
  const session = useCameraSession({ isFollowingSteps: false });

  async function createView(
    { uri, name, pose, focalLengthMm }: Shot,
    { signal, onProgress }: TaskContext,
  ): Promise<PerspectiveView> {
    const underlay = await importImage(
      { uri, name, type: 'photo' },
      { ...app.services, library: app.library },
      { signal, onProgress: (fraction) => onProgress(fraction / 2) },
    );
    const sensorAxes = getWorldAxes(pose);
    const detectedPoints = await findPerspective(underlay, app.getUnderlaySource(underlay), {
      focalLengthMm,
      gravity: sensorAxes.vertical,
      signal,
      onProgress: (fraction) => onProgress((1 + fraction) / 2),
    });
    if (detectedPoints) return { underlay, vanishingPoints: detectedPoints };

    app.feedback.showMessage({
      text: 'No vanishing points found in the photo. The guides follow the grid that you saw.',
    });
    const size = { width: underlay.widthPx, height: underlay.heightPx };
    const lens = createLens(size, focalLengthMm ?? TYPICAL_FOCAL_LENGTH_MM);
    return { underlay, vanishingPoints: getGuidePoints(lens, sensorAxes) };
  }

  return {
    session,
    capture: useCapture(session, { projectId, namePrefix: 'Perspective' }, createView),
  };
}
