'worklet';

import { scheduleOnRN } from 'react-native-worklets';

import { getDistance, interpolatePoint } from '@/core/geometry/points';
import { formatDirection, isSnapEntered } from '@/core/geometry/angles';
import { findGrabTarget, type GrabTarget } from '@/core/guides/findGrabTarget';
import type { Instrument } from '@/core/guides/Instrument';
import { dragInstrument, turnInstrument } from '@/core/guides/instrumentPose';
import { getHorizonAngle } from '@/core/guides/perspectiveAxes';
import { dragPerspectiveHandle } from '@/core/guides/perspectiveHandles';
import type { Touch } from '@/core/input/touchRouter';
import { getSheetPoint } from '@/core/viewport/viewport';
import type { FrameState } from '@/hooks/canvas/frameState';
import type { SheetPoint } from '@/types/geometry';

import { getActiveGuides, releaseReadout, type GuideEventHandler } from './guideState';

/** A finger that follows the first this soon turns the instrument, wherever it lands. */
const SECOND_FINGER_DELAY_MS = 150;
/** In screen points: a shorter drag is a tap. */
const MAX_TAP_DISTANCE = 6;

/** One or two pointers that hold a guide. The touch router never sees them. */
export interface Grab {
  /** The guide as it was when the pointers were at their `start`. */
  readonly target: GrabTarget;
  readonly pointers: readonly {
    readonly id: number;
    readonly start: SheetPoint;
    current: SheetPoint;
  }[];
  readonly startTimeMs: number;
  hasMoved: boolean;
}

/** Continues from the instrument's present pose, so that it does not jump when a finger comes or goes. */
function regrabInstrument(grab: Grab, pointers: Grab['pointers'], instrument: Instrument): Grab {
  return {
    ...grab,
    target: { part: 'body', instrument },
    pointers: pointers.map((pointer) => ({ ...pointer, start: pointer.current })),
  };
}

export function cancelGrab(state: FrameState, cancelled: readonly Touch[]): void {
  const gesture = state.gesture.get();
  const { grab } = gesture;
  if (!grab?.pointers.some((pointer) => cancelled.some(({ id }) => id === pointer.id))) return;
  gesture.grab = null;
  state.guides.readout.set(null);
  if (grab.target.part === 'perspective') state.guides.perspective.set(grab.target.guide);
}

/** Returns whether `touch` takes hold of a guide. */
export function startGrab(
  state: FrameState,
  touch: Touch,
  input: { isStylus: boolean; canFingerDraw: boolean; timeMs: number },
): boolean {
  // The platform reuses an id only after its touch has ended, so a repeat means a lost event.
  cancelGrab(state, [touch]);
  const gesture = state.gesture.get();
  const { grab, router } = gesture;
  if (router.mode === 'finger' || router.mode === 'navigation') return false;
  const guides = getActiveGuides(state.guides);
  const viewport = state.viewport.get();
  const target = findGrabTarget(guides, viewport, touch, input.isStylus || input.canFingerDraw);
  const point = getSheetPoint(viewport, touch);
  const pointer = { id: touch.id, start: point, current: point };
  if (!grab) {
    gesture.grab = target && {
      target,
      pointers: [pointer],
      startTimeMs: input.timeMs,
      hasMoved: false,
    };
    return target !== null;
  }
  const isSecondFinger =
    !input.isStylus &&
    (target !== null || input.timeMs - grab.startTimeMs <= SECOND_FINGER_DELAY_MS);
  if (!isSecondFinger || !guides.instrument || grab.target.part === 'perspective') return false;
  if (grab.pointers.length === 1)
    gesture.grab = regrabInstrument(grab, [...grab.pointers, pointer], guides.instrument);
  return true;
}

function followPointers(
  state: FrameState,
  { target, pointers }: Grab,
  onEvent: GuideEventHandler,
): void {
  const { pose, perspective, readout } = state.guides;
  const from = pointers.map((pointer) => pointer.start);
  const to = pointers.map((pointer) => pointer.current);
  if (target.part === 'perspective') {
    const guide = dragPerspectiveHandle(target.guide, target.handle, from[0], to[0]);
    const previousRadians = getHorizonAngle(perspective.get() ?? guide);
    if (isSnapEntered(previousRadians, getHorizonAngle(guide)))
      scheduleOnRN(onEvent, { type: 'snap' });
    return perspective.set(guide);
  }
  const { part, instrument } = target;
  const next =
    part === 'turn'
      ? turnInstrument(instrument, from[0], to[0])
      : dragInstrument(instrument, from, to);
  if (isSnapEntered(pose.get().angleRadians, next.angleRadians))
    scheduleOnRN(onEvent, { type: 'snap' });
  pose.set(next);
  if (part !== 'turn' && pointers.length === 1) return;
  const text = formatDirection(next.angleRadians, instrument.kind === 'superRuler' ? 180 : 360);
  readout.set({ text, point: interpolatePoint(to[0], to.at(1) ?? next, 0.5) });
}

export function moveGrab(
  state: FrameState,
  changed: readonly Touch[],
  onEvent: GuideEventHandler,
): void {
  const { grab } = state.gesture.get();
  if (!grab) return;
  const viewport = state.viewport.get();
  let isHeldTouchMoved = false;
  for (const touch of changed) {
    const pointer = grab.pointers.find(({ id }) => id === touch.id);
    if (!pointer) continue;
    pointer.current = getSheetPoint(viewport, touch);
    isHeldTouchMoved = true;
    grab.hasMoved ||=
      getDistance(pointer.start, pointer.current) * viewport.scale > MAX_TAP_DISTANCE;
  }
  if (isHeldTouchMoved) followPointers(state, grab, onEvent);
}

export function endGrab(state: FrameState, touch: Touch, onEvent: GuideEventHandler): void {
  const gesture = state.gesture.get();
  const { grab } = gesture;
  if (!grab?.pointers.some(({ id }) => id === touch.id)) return;
  const { instrument, perspective } = getActiveGuides(state.guides);
  const remaining = grab.pointers.filter(({ id }) => id !== touch.id);
  gesture.grab =
    remaining.length > 0 && instrument ? regrabInstrument(grab, remaining, instrument) : null;
  if (gesture.grab) return;

  const { target } = grab;
  if (target.part === 'perspective' && perspective && perspective !== target.guide) {
    scheduleOnRN(onEvent, { type: 'perspectiveMoved', guide: perspective });
  }
  if (target.part === 'close' && !grab.hasMoved)
    scheduleOnRN(onEvent, { type: 'instrumentClosed' });
  // A stroke in progress owns the readout.
  const text = gesture.guidance ? null : releaseReadout(state.guides);
  if (text) scheduleOnRN(onEvent, { type: 'readout', text });
}
