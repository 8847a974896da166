import { test as base, expect, type Page } from '@playwright/test';

import type { PreviewControls } from '@/dev/browser/previewControls';

import { createTouchDriver, type TouchDriver } from './touchDriver';

interface Fixtures {
  /** Opens the app with empty storage. `controls`, such as the tier, also apply after a reload. */
  openApp: (controls?: Partial<PreviewControls>) => Promise<void>;
  touch: TouchDriver;
  failOnPageError: void;
}

export const test = base.extend<Fixtures>({
  failOnPageError: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await runTest();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
  openApp: async ({ page }, runTest) => {
    await runTest(async (controls = {}) => {
      await page.addInitScript((plumbleafPreview) => {
        Object.assign(window, { plumbleafPreview });
      }, controls);
      await page.goto('/');
      await page.getByRole('button').first().waitFor({ timeout: 90_000 });
    });
  },
  touch: async ({ page }, runTest) => {
    await runTest(await createTouchDriver(page));
  },
});

/** Changes the stand-ins' behavior until the next reload. */
export async function setPreviewControls(page: Page, controls: Partial<PreviewControls>) {
  await page.evaluate((changes) => void Object.assign(window.plumbleafPreview, changes), controls);
}

export function getPreviewEvents(page: Page) {
  return page.evaluate(() => window.plumbleafPreview.events);
}

export { expect };
