import type { Page } from '@playwright/test';
import { resolve } from 'node:path';

import { setFontScale } from './fontScale';

/** `insets` is the safe area: a status bar, a camera cutout or a home indicator. */
export const DEVICES = {
  'small-phone': { width: 360, height: 640, insets: { top: 24 }, fontScale: 1 },
  'small-phone-landscape': { width: 640, height: 360, insets: { top: 24 }, fontScale: 1 },
  'small-phone-large-text': { width: 360, height: 640, insets: { top: 24 }, fontScale: 1.3 },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  'phone-landscape': {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    fontScale: 1,
  },
  tablet: { width: 768, height: 1024, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'tablet-landscape': { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, fontScale: 1 },
};

type DeviceName = keyof typeof DEVICES;

interface Device {
  width: number;
  height: number;
  insets: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
  fontScale: number;
}

interface ScreenshotOptions {
  /** Runs before each capture, for a state that a resize or a timeout ends, such as a menu. */
  enterState?: () => Promise<unknown>;
  /** Runs after each capture. */
  leaveState?: () => Promise<unknown>;
}

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 12;
const IDLE_TIMEOUT_MS = 1000;

/** The safe area reaches the app at the end of a CSS transition. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
  });
}

export async function emulateDevice(page: Page, { width, height, insets, fontScale }: Device) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The browser's `onLayout` reports only a new size, so the insets must be in effect before it.
  await waitForLayout(page);
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  await setFontScale(page, fontScale);
  await waitForLayout(page);
}

/** Captures until two frames are equal, which lets transitions and tile rendering finish. */
export async function saveScreenshot(page: Page, name: string, deviceName: DeviceName) {
  const path = resolve(OUTPUT_DIRECTORY, `${name}.${deviceName}.png`);
  let previousFrame: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
    await page.evaluate(
      (timeout) => new Promise((done) => requestIdleCallback(done, { timeout })),
      IDLE_TIMEOUT_MS,
    );
  }
}

/** Writes `screenshots/<name>.<device>.png` for each device, then restores the viewport. */
export async function saveScreenshots(page: Page, name: string, options: ScreenshotOptions = {}) {
  const originalViewport = page.viewportSize();
  for (const deviceName of Object.keys(DEVICES) as DeviceName[]) {
    await emulateDevice(page, DEVICES[deviceName]);
    await options.enterState?.();
    await saveScreenshot(page, name, deviceName);
    await options.leaveState?.();
  }
  await emulateDevice(page, { ...originalViewport, insets: {}, fontScale: 1 });
}

/** Captures the menu that the button `menuLabel` opens. */
export function saveMenuScreenshots(page: Page, name: string, menuLabel: string) {
  const firstItem = page.getByRole('menuitem').first();
  return saveScreenshots(page, name, {
    async enterState() {
      await page.getByRole('button', { name: menuLabel, exact: true }).tap();
      await firstItem.waitFor();
    },
    async leaveState() {
      await page.keyboard.press('Escape');
      await firstItem.waitFor({ state: 'hidden' });
    },
  });
}
