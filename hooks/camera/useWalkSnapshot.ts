import type { SkCanvas } from '@shopify/react-native-skia';

import { getGuidePoints, getWorldAxes } from '@/core/camera/guidePoints';
import { createLens, TYPICAL_FOCAL_LENGTH_MM } from '@/core/camera/projection';
import { storePhoto } from '@/formats/photos/storePhoto';
import { useApp } from '@/hooks/app/useApp';
import type { TaskContext } from '@/hooks/app/useCancellableTask';
import type { WalkScene } from '@/rendering/camera/createWalkScene';
import { drawWalkScene } from '@/rendering/camera/drawWalkScene';
import { openImage } from '@/rendering/renderImage';

import type { CameraSession } from './useCameraSession';
import { useCapture, type Capture, type PerspectiveView, type Shot } from './useCapture';

const SNAPSHOT_SIDE_PX = 2560;

/** Captures the photo with the scene drawn over it, and guides along the sheet's axes. */
export function useWalkSnapshot(
  session: CameraSession,
  projectId: string,
  scene: WalkScene,
  wallHeightMeters: number,
): Capture {
  const { services, library } = useApp();

  async function createView(
    { uri, name, pose, focalLengthMm }: Shot,
    context: TaskContext,
  ): Promise<PerspectiveView> {
    const { bytes, widthPx, heightPx } = await services.imageDecoder.normalizeImage(
      uri,
      SNAPSHOT_SIDE_PX,
      'jpeg',
    );
    const lens = createLens(
      { width: widthPx, height: heightPx },
      focalLengthMm ?? TYPICAL_FOCAL_LENGTH_MM,
    );
    function drawSnapshot(canvas: SkCanvas): void {
      const photo = openImage(bytes);
      if (!photo) throw new Error("The camera's photo is damaged.");
      canvas.drawImage(photo, 0, 0);
      photo.dispose();
      drawWalkScene(canvas, pose, lens, scene, wallHeightMeters);
    }
    const placement = { x: 0, y: 0, scale: 1, angleRadians: 0 };
    const access = { ...services, library };
    return {
      underlay: await storePhoto(
        { name, widthPx, heightPx, placement },
        drawSnapshot,
        access,
        context,
      ),
      vanishingPoints: getGuidePoints(lens, getWorldAxes(pose)),
    };
  }

  return useCapture(session, { projectId, namePrefix: 'Walk' }, createView);
}
