import { PointerType } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { CanvasController } from '@/hooks/canvas/CanvasController';
import { createCanvasGesture } from '@/hooks/canvas/createCanvasGesture';
import { getActiveGuides } from '@/hooks/canvas/guides/guideState';
import { DEFAULT_SETTINGS } from '@/storage/settings/Settings';

import { createTestSheet } from './createToolDriver';
import { createTestInkResources } from './skia';
import { copyToUiRuntime } from './uiRuntime';

const inkResources = createTestInkResources();

/**
 * Drives an open sheet through its gesture worklets, as compiled for a phone, with Jest's fake
 * timers. The screen is 800 × 800 and its points equal sheet pixels, so 100 points are 1 m at
 * the default 1:100.
 */
export function createCanvasDriver({ tier = 'pro', sheet = createTestSheet() } = {}) {
  const app = {
    inkResources,
    settingsStore: createStore(() => DEFAULT_SETTINGS),
    entitlementStore: createStore(() => ({ tier })),
    library: { scheduleSave: jest.fn() },
    services: { haptics: { play: jest.fn() } },
  };
  const session = new CanvasController(app, 'project', sheet);
  const viewport = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  session.setLayout({ width: 800, height: 800 }, { top: 0, right: 0, bottom: 0, left: 0 });
  session.viewport.set(viewport);
  session.trackViewport(viewport);
  const gesturesByPointerKind = Object.fromEntries(
    ['any', 'stylus', 'finger'].map((pointerKind) => [
      pointerKind,
      createCanvasGesture(session.frameState, session.handleEvent, pointerKind),
    ]),
  );

  const createSender =
    (handlerName) =>
    async (x, y, { id = 0, isStylus = false, pointerKind = 'any' } = {}) => {
      const pointerType = isStylus ? PointerType.STYLUS : PointerType.TOUCH;
      const handler = gesturesByPointerKind[pointerKind].handlers[handlerName];
      copyToUiRuntime(handler)({ pointerType, changedTouches: [{ id, x, y }] });
      await jest.advanceTimersByTimeAsync(10);
    };

  const driver = {
    app,
    session,
    pointerDown: createSender('onTouchesDown'),
    pointerMove: createSender('onTouchesMove'),
    pointerUp: createSender('onTouchesUp'),
    pointerCancel: createSender('onTouchesCancelled'),
    /** One point is a tap. */
    async drag(...points: [number, number][]) {
      await driver.pointerDown(...points[0]);
      for (const point of points.slice(1)) await driver.pointerMove(...point);
      await driver.pointerUp(...points.at(-1));
    },
    getGuides: () => getActiveGuides(session.frameState.guides),
    getReadout: () => session.store.getState().readout,
    getStrokes: () => session.editor.sheet.layers[0].elements.flat(),
    /** The last stroke's points as [x, y], to the nearest half pixel. */
    getLastPoints() {
      const { points } = driver.getStrokes().at(-1);
      return Array.from({ length: points.length / 4 }, (_, index) =>
        [0, 1].map((axis) => Math.round(points[index * 4 + axis] * 2) / 2),
      );
    },
  };
  return driver;
}
