import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import {
  routeTouchCancel,
  routeTouchDown,
  routeTouchMove,
  routeTouchUp,
} from '@/core/input/touchRouter';

import type { FrameState } from './frameState';
import { cancelGrab, endGrab, moveGrab, startGrab } from './guides/grabGuides';
import { runTouchCommands, type CanvasEventHandler } from './runTouchCommands';

/**
 * Raw touches give each pointer's position. A pan gesture carries them, because only its events
 * have the stylus's force.
 */
export function createCanvasGesture(state: FrameState, onEvent: CanvasEventHandler): PanGesture {
  return Gesture.Pan()
    .minDistance(0)
    .maxPointers(10)
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => {
      'worklet';
      const gesture = state.gesture.get();
      const isStylus = event.pointerType === PointerType.STYLUS;
      const { canFingerDraw } = state.inputSettings.get();
      if (gesture.router.mode !== 'stylus') gesture.force = null;
      if (isStylus && canFingerDraw) scheduleOnRN(onEvent, { type: 'stylusDetected' });
      for (const touch of event.changedTouches) {
        const input = { isStylus, canFingerDraw, timeMs: Date.now() };
        if (startGrab(state, touch, input)) continue;
        runTouchCommands(state, routeTouchDown(gesture.router, touch, input), onEvent);
      }
    })
    .onUpdate((event) => {
      'worklet';
      const gesture = state.gesture.get();
      // A stylus without a force sensor reports 0, -1 or NaN.
      const force = event.stylusData?.pressure ?? 0;
      if (gesture.router.mode === 'stylus' && force > 0) gesture.force = force;
    })
    .onTouchesMove((event) => {
      'worklet';
      const { router } = state.gesture.get();
      moveGrab(state, event.changedTouches, onEvent);
      runTouchCommands(state, routeTouchMove(router, event.changedTouches), onEvent);
    })
    .onTouchesUp((event) => {
      'worklet';
      const { router } = state.gesture.get();
      for (const touch of event.changedTouches) {
        endGrab(state, touch, onEvent);
        runTouchCommands(state, routeTouchUp(router, touch, Date.now()), onEvent);
      }
    })
    .onTouchesCancelled((event) => {
      'worklet';
      const { router } = state.gesture.get();
      cancelGrab(state, event.changedTouches);
      runTouchCommands(state, routeTouchCancel(router, event.changedTouches), onEvent);
    });
}
