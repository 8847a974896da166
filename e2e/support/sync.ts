import { expect, type Page } from '@playwright/test';

import { getButton, tapButton } from './projects';

/** Waits for the status on the Project screen. */
export function waitForSyncStatus(page: Page, label: string) {
  return expect(getButton(page, `Sync status: ${label}`)).toBeVisible({ timeout: 90_000 });
}

/** The app syncs at once on reconnecting, which spares a test the polling interval. */
export function reportConnection(page: Page) {
  return page.evaluate(() => void window.dispatchEvent(new Event('online')));
}

/** Submits the open folder name dialog. */
export async function submitFolderName(page: Page, name: string, submitLabel = 'Create') {
  await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
  await tapButton(page, submitLabel);
  await expect(page.getByRole('dialog')).toBeHidden();
}
