import { expect, type Page } from '@playwright/test';

import { captureSharedFile } from './files';
import { tapButton } from './projects';

export function getPreviewImage(page: Page) {
  return page.getByRole('img', { name: /^Preview of / });
}

/** From the canvas to the Export screen, once its preview is drawn. */
export async function openExport(page: Page) {
  await tapButton(page, 'Export');
  await expect(getPreviewImage(page)).toBeVisible({ timeout: 90_000 });
}

export function selectFormat(page: Page, format: string) {
  return page.getByRole('radio', { name: format, exact: true }).tap();
}

/** `row` is "Paper", "Scale" or "Resolution". */
export async function chooseExportOption(page: Page, row: string, choice: string) {
  await tapButton(page, row);
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Needs the Export screen open. */
export async function shareAs(page: Page, format: string) {
  await selectFormat(page, format);
  return captureSharedFile(page, () => tapButton(page, `Share ${format}`));
}
