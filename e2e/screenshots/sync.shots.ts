import type { Page } from '@playwright/test';

import { createLogin, EMULATOR_URLS } from '@/testing/server/logins';

import { signIn } from '../support/account';
import { waitForCanvas } from '../support/canvas';
import { expect, test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import {
  chooseMenuItem,
  continueOffline,
  createBlankSheet,
  createImageSheet,
  createProject,
  getButton,
  tapButton,
} from '../support/projects';
import { saveScreenshots } from '../support/screenshots';
import { reportConnection, submitFolderName, waitForSyncStatus } from '../support/sync';
import { createTouchDriver, type TouchDriver } from '../support/touchDriver';

async function createSyncedProject(page: Page, email: string) {
  await signIn(page, email);
  await createProject(page, 'Barn');
  await createBlankSheet(page);
  await tapButton(page, 'Back');
  await waitForSyncStatus(page, 'Synced');
}

/** Starts and ends on the Project screen. */
async function drawLine(page: Page, touch: TouchDriver, y: number) {
  await tapButton(page, 'Open Sheet 1');
  await waitForCanvas(page);
  await touch.drag({ x: 60, y }, { x: 300, y });
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await tapButton(page, 'Back');
}

test('folders and sync states', async ({ page, openApp }) => {
  await openApp({ tier: 'pro' });
  await continueOffline(page);
  await createProject(page, 'Garden studio');
  await createImageSheet(page, createPlanImage());
  await tapButton(page, 'Back');
  await chooseMenuItem(page, 'Project actions', 'Move to folder');
  await submitFolderName(page, 'Private clients in the north of the county');
  await saveScreenshots(page, 'project-in-folder');
  await tapButton(page, 'Back');
  await tapButton(page, 'New folder');
  await submitFolderName(page, 'Competitions');
  for (const name of ['Barn', 'Café fit-out', 'Mews', 'Library', 'Mill Lane park']) {
    await createProject(page, name);
    await tapButton(page, 'Back');
  }
  await saveScreenshots(page, 'projects-folders');
  await tapButton(page, 'Open Mill Lane park');
  await chooseMenuItem(page, 'Project actions', 'Move to folder');
  await saveScreenshots(page, 'move-to-folder');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open folder Competitions');
  await saveScreenshots(page, 'folder-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open folder Private clients in the north of the county');
  await saveScreenshots(page, 'folder');
  await tapButton(page, 'Back');

  await tapButton(page, 'Mill Lane park: Waiting to sync');
  await saveScreenshots(page, 'sync-signed-out');
  await openApp({ tier: 'free' });
  await tapButton(page, 'Settings');
  await signIn(page, await createLogin('free'));
  await expect(page.getByText('Last sync')).toBeVisible({ timeout: 90_000 });
  await saveScreenshots(page, 'settings-sync');
  await tapButton(page, 'Back');
  await page.route(`${EMULATOR_URLS.functions}/**`, (route) => route.abort());
  await chooseMenuItem(page, 'Actions for Library', 'Rename');
  await page.getByRole('textbox', { name: 'Project name' }).press('Enter');
  await expect(getButton(page, 'Library: Waiting to sync')).toBeVisible();
  await saveScreenshots(page, 'projects-sync');
});

test('two devices draw on one sheet', async ({ page, browser, openApp, touch }) => {
  const email = await createLogin();
  await openApp();
  await createSyncedProject(page, email);
  await page.route(`${EMULATOR_URLS.functions}/**`, (route) => route.abort());
  await drawLine(page, touch, 300);

  const tablet = await (await browser.newContext()).newPage();
  await tablet.goto('/');
  await signIn(tablet, email);
  await tapButton(tablet, 'Open Barn');
  await drawLine(tablet, await createTouchDriver(tablet), 400);

  await page.unrouteAll();
  await reportConnection(page);
  await tapButton(page, 'Back');
  const conflictStatus = getButton(page, 'Barn (conflict): Conflict copy');
  await conflictStatus.waitFor({ timeout: 60_000 });
  await tablet.context().close();
  await saveScreenshots(page, 'sync-conflict');
  await conflictStatus.tap();
  await saveScreenshots(page, 'sync-conflict-explained');
});

test('export while another device deletes the last sheet', async ({ page, browser, openApp }) => {
  const email = await createLogin();
  await openApp();
  await createSyncedProject(page, email);
  await tapButton(page, 'Export set');

  const tablet = await (await browser.newContext()).newPage();
  await tablet.goto('/');
  await signIn(tablet, email);
  await tapButton(tablet, 'Open Barn');
  await chooseMenuItem(tablet, 'Actions for Sheet 1', 'Delete');
  await waitForSyncStatus(tablet, 'Synced');
  await reportConnection(page);
  await page.getByText('Nothing to export yet').waitFor({ timeout: 90_000 });
  await tablet.context().close();
  await saveScreenshots(page, 'export-no-sheets');
});
