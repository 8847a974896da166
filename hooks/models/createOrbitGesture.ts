import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand';

import { orbitPose, panPose, zoomPose } from '@/core/models/orbitPose';
import type { Size } from '@/types/geometry';
import type { OrbitPose } from '@/types/models';

import type { ModelViewState } from './useModelViewLogic';

/** Runs on the JS thread, from which every frame is requested. */
export function createOrbitGesture(store: StoreApi<ModelViewState>): SimultaneousGesture {
  function updatePose(getPose: (pose: OrbitPose, size: Size) => OrbitPose): void {
    store.setState(({ view, viewportSize }) => ({
      view: { ...view, cameraPose: getPose(view.cameraPose, viewportSize) },
      isMoving: true,
    }));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) =>
      updatePose((pose, size) =>
        pose.projection === 'perspective' && numberOfPointers === 1
          ? orbitPose(pose, { x, y })
          : panPose(pose, { x, y }, size),
      ),
    )
    .onEnd(() => store.setState({ isMoving: false }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y, numberOfPointers }) => {
      if (numberOfPointers > 1)
        updatePose((pose, size) => zoomPose(pose, scaleChange, { x, y }, size));
    })
    .onEnd(() => store.setState({ isMoving: false }));
  return Gesture.Simultaneous(drag, pinch);
}
