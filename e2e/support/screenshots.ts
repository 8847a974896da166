import type { Page } from '@playwright/test';
import { resolve } from 'node:path';

const SCREEN_SIZES = {
  'small-phone': { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

type ScreenSize = keyof typeof SCREEN_SIZES;

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 6;

/** Captures until two frames are equal, which lets transitions and tile rendering finish. */
async function captureStableFrame(page: Page, path: string) {
  let previousFrame: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const frame = await page.screenshot({ path });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

/** Writes `screenshots/<name>.<size>.png` for each size, then restores the viewport. */
export async function saveScreenshots(
  page: Page,
  name: string,
  sizes = Object.keys(SCREEN_SIZES) as ScreenSize[],
) {
  const originalViewport = page.viewportSize() ?? SCREEN_SIZES.phone;
  for (const size of sizes) {
    await page.setViewportSize(SCREEN_SIZES[size]);
    await captureStableFrame(page, resolve(OUTPUT_DIRECTORY, `${name}.${size}.png`));
  }
  await page.setViewportSize(originalViewport);
  // The resize event arrives with the next frame, and would close a menu that opens before it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}
