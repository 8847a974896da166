import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import {
  routeTouchCancel,
  routeTouchDown,
  routeTouchMove,
  routeTouchUp,
  type Touch,
} from '@/core/input/touchRouter';
import type { PointerKind } from '@/services/pointers/Pointers';

import type { FrameState } from './frameState';
import { cancelGrab, endGrab, moveGrab, startGrab } from './guides/grabGuides';
import { runTouchCommands, type CanvasEventHandler } from './runTouchCommands';

/** Above every id of the fingers' gesture, which shares the router with that of the stylus. */
const STYLUS_TOUCH_ID = 100;

/** Changes the id in place, so that a move allocates nothing. A screen tracks one stylus. */
function getChangedTouches(event: GestureTouchEvent, pointerKind: PointerKind): Touch[] {
  'worklet';
  if (pointerKind === 'stylus') event.changedTouches[0].id = STYLUS_TOUCH_ID;
  return event.changedTouches;
}

/**
 * Raw touches give each pointer's position. A pan gesture carries them, because only its events
 * have the stylus's force.
 */
export function createCanvasGesture(
  state: FrameState,
  onEvent: CanvasEventHandler,
  pointerKind: PointerKind,
): PanGesture {
  return Gesture.Pan()
    .minDistance(0)
    .maxPointers(10)
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => {
      'worklet';
      const gesture = state.gesture.get();
      const isStylus =
        pointerKind === 'any' ? event.pointerType === PointerType.STYLUS : pointerKind === 'stylus';
      const { canFingerDraw } = state.inputSettings.get();
      if (gesture.router.mode !== 'stylus') gesture.force = null;
      if (isStylus && canFingerDraw) scheduleOnRN(onEvent, { type: 'stylusDetected' });
      for (const touch of getChangedTouches(event, pointerKind)) {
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
      const touches = getChangedTouches(event, pointerKind);
      moveGrab(state, touches, onEvent);
      runTouchCommands(state, routeTouchMove(router, touches), onEvent);
    })
    .onTouchesUp((event) => {
      'worklet';
      const { router } = state.gesture.get();
      for (const touch of getChangedTouches(event, pointerKind)) {
        endGrab(state, touch, onEvent);
        runTouchCommands(state, routeTouchUp(router, touch, Date.now()), onEvent);
      }
    })
    .onTouchesCancelled((event) => {
      'worklet';
      const { router } = state.gesture.get();
      const touches = getChangedTouches(event, pointerKind);
      cancelGrab(state, touches);
      runTouchCommands(state, routeTouchCancel(router, touches), onEvent);
    });
}
