import type { Page } from '@playwright/test';

/** CSS pixels from the top left of the screen. */
export interface ScreenPoint {
  x: number;
  y: number;
}

interface Pinch {
  center: ScreenPoint;
  startDistance: number;
  endDistance: number;
  /** Positive is clockwise. */
  twistRadians?: number;
  /** Where the center ends, for a two-finger pan. */
  endCenter?: ScreenPoint;
  stepCount?: number;
}

const DEFAULT_STEP_COUNT = 8;
const FINGER_SPACING = 50;
const LIFT_DELAY_MS = 100;

function interpolate(start: ScreenPoint, end: ScreenPoint, fraction: number) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns `stepCount + 1` evenly spaced points from `start` to `end`. */
export function getLinePoints(
  start: ScreenPoint,
  end: ScreenPoint,
  stepCount = DEFAULT_STEP_COUNT,
) {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolate(start, end, index / stepCount),
  );
}

function getPinchFingers(pinch: Pinch, fraction: number) {
  const { startDistance, endDistance, twistRadians = 0, endCenter = pinch.center } = pinch;
  const center = interpolate(pinch.center, endCenter, fraction);
  const radius = (startDistance + (endDistance - startDistance) * fraction) / 2;
  return [-1, 1].map((side, id) => ({
    id,
    x: center.x + side * radius * Math.cos(twistRadians * fraction),
    y: center.y + side * radius * Math.sin(twistRadians * fraction),
  }));
}

/** Sends real touch and pen input through the DevTools protocol. */
export async function createTouchDriver(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map<number, ScreenPoint & { id: number }>();

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: (ScreenPoint & { id: number })[],
  ) {
    // Chromium treats a finger that lifts while moving as a fling, and drops the next tap's click.
    const timestamp = type === 'touchEnd' ? (Date.now() + LIFT_DELAY_MS) / 1000 : undefined;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  async function dispatchPen(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    { x, y }: ScreenPoint,
    force: number,
  ) {
    const buttons = type === 'mouseReleased' ? 0 : 1;
    const pen = { pointerType: 'pen', button: 'left', clickCount: 1 } as const;
    await session.send('Input.dispatchMouseEvent', { ...pen, type, x, y, force, buttons });
  }

  async function pointerDown({ x, y }: ScreenPoint, id = 0) {
    fingers.set(id, { id, x, y });
    await dispatchTouch('touchStart', [...fingers.values()]);
  }

  async function pointerMove({ x, y }: ScreenPoint, id = 0) {
    fingers.set(id, { id, x, y });
    await dispatchTouch('touchMove', [...fingers.values()]);
  }

  async function pointerUp(id = 0) {
    const finger = fingers.get(id);
    if (!finger) throw new Error(`Finger ${id} is not down`);
    fingers.delete(id);
    await dispatchTouch('touchEnd', [finger]);
  }

  async function dragThrough([first, ...rest]: ScreenPoint[]) {
    await pointerDown(first);
    for (const point of rest) await pointerMove(point);
    await pointerUp();
  }

  const stylusDown = (point: ScreenPoint, pressure = 0.5) =>
    dispatchPen('mousePressed', point, pressure);
  const stylusMove = (point: ScreenPoint, pressure = 0.5) =>
    dispatchPen('mouseMoved', point, pressure);
  const stylusUp = (point: ScreenPoint) => dispatchPen('mouseReleased', point, 0);

  return {
    pointerDown,
    pointerMove,
    pointerUp,
    dragThrough,
    stylusDown,
    stylusMove,
    stylusUp,

    drag: (start: ScreenPoint, end: ScreenPoint, stepCount?: number) =>
      dragThrough(getLinePoints(start, end, stepCount)),

    /** Sends both events at once, so that a slow machine cannot turn the tap into a long press. */
    async tap({ x, y }: ScreenPoint, fingerCount = 1) {
      const touchPoints = Array.from({ length: fingerCount }, (_, id) => ({
        id,
        x: x + id * FINGER_SPACING,
        y,
      }));
      await Promise.all([dispatchTouch('touchStart', touchPoints), dispatchTouch('touchEnd', [])]);
    },

    async pinch(pinch: Pinch) {
      const stepCount = pinch.stepCount ?? DEFAULT_STEP_COUNT;
      await dispatchTouch('touchStart', getPinchFingers(pinch, 0));
      for (let step = 1; step <= stepCount; step++) {
        await dispatchTouch('touchMove', getPinchFingers(pinch, step / stepCount));
      }
      await dispatchTouch('touchEnd', []);
    },
  };
}

export type TouchDriver = Awaited<ReturnType<typeof createTouchDriver>>;
