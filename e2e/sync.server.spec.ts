import type { Page } from '@playwright/test';

import { createLogin, EMULATOR_URLS } from '@/testing/server/logins';

import { signIn } from './support/account';
import { openImageCanvas, waitForCanvas } from './support/canvas';
import { expect, setPreviewControls, test } from './support/fixtures';
import { findScreenLines, readScreenPixels } from './support/pixels';
import { createPlanImage } from './support/planImage';
import {
  createBlankSheet,
  createProject,
  getButton,
  openSheet,
  tapButton,
} from './support/projects';
import { leaveCanvasAndRestart } from './support/restart';
import { reportConnection, waitForSyncStatus } from './support/sync';

test.setTimeout(300_000);

async function countLines(page: Page, top: number, bottom: number) {
  return (await findScreenLines(page, 150, top, bottom)).length;
}

test('acceptance check 7: ten strokes drawn offline wait to sync after a restart', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp();
  await signIn(page, await createLogin());
  await createProject(page, 'Barn');
  await createBlankSheet(page);
  await waitForCanvas(page);
  // Unlike `setOffline`, this still lets the browser load the app itself.
  for (const url of [EMULATOR_URLS.auth, EMULATOR_URLS.functions]) {
    await page.route(`${url}/**`, (route) => route.abort());
  }
  for (let y = 200; y < 400; y += 20) await touch.drag({ x: 60, y }, { x: 300, y }, 2);
  await expect.poll(() => countLines(page, 140, 540)).toBe(10);

  await leaveCanvasAndRestart(page);
  await expect(getButton(page, 'Barn: Waiting to sync')).toBeVisible();
  await openSheet(page, 'Barn', 'Sheet 1');
  await expect.poll(() => countLines(page, 140, 540)).toBe(10);

  await tapButton(page, 'Back');
  await page.unrouteAll();
  await reportConnection(page);
  await waitForSyncStatus(page, 'Synced');
});

test('a second device shows the same drawing, underlay and tier', async ({
  page: phone,
  browser,
  openApp,
  touch,
}) => {
  const email = await createLogin('plus');
  const countPlanLines = (page: Page) => countLines(page, 330, 480);
  async function isUnderlayShown(page: Page) {
    const [red, , blue] = (await readScreenPixels(page)).getPixel({ x: 40, y: 400 });
    return red - blue > 20;
  }
  await openApp();
  await openImageCanvas(phone, createPlanImage());
  await touch.drag({ x: 80, y: 360 }, { x: 200, y: 360 }, 2);
  await expect.poll(() => countPlanLines(phone)).toBe(1);
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Sync status: Waiting to sync');
  await signIn(phone, email);
  await waitForSyncStatus(phone, 'Synced');

  const tablet = await (await browser.newContext()).newPage();
  await tablet.goto('/');
  await getButton(tablet, 'Sign in').waitFor({ timeout: 90_000 });
  await setPreviewControls(tablet, { isMediaFailing: true });
  await signIn(tablet, email);
  await expect(tablet.getByText('1 of 20')).toBeVisible({ timeout: 90_000 });
  await openSheet(tablet, 'Studio', 'Survey');
  await expect(tablet.getByText("The underlay hasn't synced yet")).toBeVisible();
  await setPreviewControls(tablet, { isMediaFailing: false });
  await reportConnection(tablet);
  await expect.poll(() => isUnderlayShown(tablet), { timeout: 90_000 }).toBe(true);
  expect(await countPlanLines(tablet)).toBe(1);

  await tapButton(phone, 'Open Survey');
  await waitForCanvas(phone);
  await touch.drag({ x: 80, y: 440 }, { x: 200, y: 440 }, 2);
  await expect.poll(() => countPlanLines(tablet), { timeout: 90_000 }).toBe(2);
  await tablet.context().close();
});
