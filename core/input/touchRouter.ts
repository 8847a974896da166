'worklet';

import { getDistance } from '@/core/geometry/points';
import type { ScreenPoint } from '@/types/geometry';

const MAX_TAP_DURATION_MS = 400;
const MAX_TAP_DISTANCE = 12;

export interface Touch extends ScreenPoint {
  readonly id: number;
}

export type TouchCommand =
  | { readonly type: 'drawStart' | 'drawMove' | 'drawEnd'; readonly point: ScreenPoint }
  | { readonly type: 'drawCancel' | 'undo' | 'redo' }
  | { readonly type: 'navigate'; readonly from: ScreenPoint[]; readonly to: ScreenPoint[] };

/** Decides what raw touches mean. A touch that it does not track, such as a palm, has no effect. */
export interface TouchRouter {
  mode: 'idle' | 'finger' | 'stylus' | 'navigation';
  touches: { readonly start: Touch; current: Touch }[];
  startTimeMs: number;
  /** The most fingers that were down at once, or 0 once the gesture cannot be a tap. */
  tapFingerCount: number;
}

export function createTouchRouter(): TouchRouter {
  return { mode: 'idle', touches: [], startTimeMs: 0, tapFingerCount: 0 };
}

function isDrawing(router: TouchRouter): boolean {
  return router.mode === 'finger' || router.mode === 'stylus';
}

function abandonGesture(router: TouchRouter): TouchCommand[] {
  const commands: TouchCommand[] = isDrawing(router) ? [{ type: 'drawCancel' }] : [];
  router.mode = 'idle';
  router.touches = [];
  return commands;
}

/** The system cancels a palm by itself, which must not end the stylus's stroke. */
export function routeTouchCancel(router: TouchRouter, cancelled: readonly Touch[]): TouchCommand[] {
  const isTracked = router.touches.some(({ start }) => cancelled.some(({ id }) => id === start.id));
  return isTracked ? abandonGesture(router) : [];
}

export function routeTouchDown(
  router: TouchRouter,
  touch: Touch,
  input: { isStylus: boolean; canFingerDraw: boolean; timeMs: number },
): TouchCommand[] {
  // The platform reuses an id only after its touch has ended, so a repeat means a lost event.
  const isRestart = router.touches.some(({ start }) => start.id === touch.id);
  if (router.mode === 'stylus' && !isRestart) return [];
  const tracked = { start: touch, current: touch };
  if (input.isStylus || isRestart || router.mode === 'idle') {
    const commands = abandonGesture(router);
    const fingerMode = input.canFingerDraw ? 'finger' : 'navigation';
    router.mode = input.isStylus ? 'stylus' : fingerMode;
    router.touches = [tracked];
    router.startTimeMs = input.timeMs;
    router.tapFingerCount = 1;
    return isDrawing(router) ? [...commands, { type: 'drawStart', point: touch }] : commands;
  }
  const commands: TouchCommand[] = isDrawing(router) ? [{ type: 'drawCancel' }] : [];
  router.mode = 'navigation';
  router.touches.push(tracked);
  if (router.tapFingerCount > 0) {
    router.tapFingerCount = Math.max(router.tapFingerCount, router.touches.length);
  }
  return commands;
}

export function routeTouchMove(router: TouchRouter, changed: readonly Touch[]): TouchCommand[] {
  const from = router.touches.map((tracked) => tracked.current);
  let isTrackedTouchMoved = false;
  for (const touch of changed) {
    const tracked = router.touches.find((candidate) => candidate.start.id === touch.id);
    if (!tracked) continue;
    tracked.current = touch;
    isTrackedTouchMoved = true;
    if (getDistance(tracked.start, touch) > MAX_TAP_DISTANCE) router.tapFingerCount = 0;
  }
  if (!isTrackedTouchMoved) return [];
  const to = router.touches.map((tracked) => tracked.current);
  return [isDrawing(router) ? { type: 'drawMove', point: to[0] } : { type: 'navigate', from, to }];
}

export function routeTouchUp(router: TouchRouter, touch: Touch, timeMs: number): TouchCommand[] {
  const remaining = router.touches.filter((tracked) => tracked.start.id !== touch.id);
  const isLastTouch = remaining.length === 0 && router.touches.length > 0;
  router.touches = remaining;
  if (!isLastTouch) return [];
  const wasDrawing = isDrawing(router);
  router.mode = 'idle';
  if (wasDrawing) return [{ type: 'drawEnd', point: touch }];
  if (timeMs - router.startTimeMs > MAX_TAP_DURATION_MS) return [];
  if (router.tapFingerCount === 2) return [{ type: 'undo' }];
  return router.tapFingerCount === 3 ? [{ type: 'redo' }] : [];
}
