import { useMemo, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getWorldSize, panMap, zoomMap } from '@/core/maps/mercator';
import type { Size } from '@/types/geometry';
import type { MapCamera } from '@/types/maps';

/** During a gesture, React hears of the camera once per this many points, or this much zoom. */
export const SAMPLE_DISTANCE = 96;
const SAMPLE_ZOOM_STEP = 0.25;

export interface MapCameraControl {
  readonly camera: SharedValue<MapCamera>;
  /** Close to `camera` during a gesture, and equal to it otherwise. */
  readonly sampledCamera: MapCamera;
  readonly gesture: SimultaneousGesture;
  setCamera(camera: MapCamera): void;
}

function isNear(first: MapCamera, second: MapCamera): boolean {
  'worklet';
  const distance = Math.hypot(first.x - second.x, first.y - second.y) * getWorldSize(first.zoom);
  return distance < SAMPLE_DISTANCE && Math.abs(first.zoom - second.zoom) < SAMPLE_ZOOM_STEP;
}

export function useMapCamera(initial: MapCamera, size: Size, maxZoom: number): MapCameraControl {
  const camera = useSharedValue(initial);
  const lastSample = useSharedValue(initial);
  const [sampledCamera, setSampledCamera] = useState(initial);

  useAnimatedReaction(
    () => camera.get(),
    (current) => {
      if (isNear(current, lastSample.get())) return;
      lastSample.set(current);
      scheduleOnRN(setSampledCamera, current);
    },
  );

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        camera.set(panMap(camera.get(), { x: changeX, y: changeY }));
      })
      .onEnd(() => scheduleOnRN(setSampledCamera, camera.get()));
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (numberOfPointers < 2) return;
        const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
        camera.set(zoomMap(camera.get(), scaleChange, focus, maxZoom));
      })
      .onEnd(() => scheduleOnRN(setSampledCamera, camera.get()));
    return Gesture.Simultaneous(drag, pinch);
  }, [camera, size, maxZoom]);

  function setCamera(nextCamera: MapCamera): void {
    camera.set(nextCamera);
    setSampledCamera(nextCamera);
  }

  return { camera, sampledCamera, gesture, setCamera };
}
