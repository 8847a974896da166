import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getCameraAxes, type MotionSample } from '@/core/camera/motionSample';
import { createLens, TYPICAL_FOCAL_LENGTH_MM } from '@/core/camera/projection';
import { createStreetScene, projectStreetScene, SKY_COLOR } from '@/dev/fakes/streetScene';
import type { Camera, ViewfinderProps } from '@/services/camera/Camera';
import type { Motion } from '@/services/motion/Motion';

import type { PreviewControls } from './previewControls';

const PIXEL_RATIO = 2;

/** A camera that looks at a generated street, in the direction that `motion` reports. */
export function createBrowserCamera(motion: Motion, controls: PreviewControls): Camera {
  const faces = createStreetScene(1);

  function drawScene(canvas: HTMLCanvasElement | null, sample: MotionSample): void {
    const context = canvas?.getContext('2d', { willReadFrequently: true });
    if (!canvas || !context) return;
    context.fillStyle = SKY_COLOR;
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (controls.isCameraCovered) return;
    const pose = { ...getCameraAxes(sample), position: [0, 0, 1.6] } as const;
    const lens = createLens(canvas, TYPICAL_FOCAL_LENGTH_MM);
    for (const { pathData, color } of projectStreetScene(faces, pose, lens)) {
      context.fillStyle = color;
      context.fill(new Path2D(pathData));
    }
  }

  function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const { width, height } = useWindowDimensions();
    useImperativeHandle(ref, () => ({
      takePhoto: async () => ({
        uri: canvasRef.current?.toDataURL('image/jpeg') ?? '',
        focalLengthMm: TYPICAL_FOCAL_LENGTH_MM,
        isSideways: false,
      }),
    }));
    useEffect(() => {
      let frameId = 0;
      return motion.subscribe((sample) => {
        cancelAnimationFrame(frameId);
        frameId = requestAnimationFrame(() => {
          drawScene(canvasRef.current, sample);
          onReady();
        });
      });
    }, [onReady, width, height]);
    useEffect(() => {
      if (controls.isCameraBusy) onError();
    }, [onError]);
    if (controls.isCameraCrashing) throw new Error('isCameraCrashing is set');
    return (
      <canvas
        ref={canvasRef}
        width={width * PIXEL_RATIO}
        height={height * PIXEL_RATIO}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    );
  }

  return { Viewfinder };
}
