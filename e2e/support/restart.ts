import { expect, type Page } from '@playwright/test';

import { getScaleChip } from './canvas';
import { chooseMenuItem, tapButton } from './projects';

/**
 * From a canvas to Projects in a new launch. Leaving the canvas starts a save, and changes are
 * stored in order, so a finished rename of the project shows that the sheet is stored.
 */
export async function leaveCanvasAndRestart(page: Page) {
  await tapButton(page, 'Back');
  await expect(getScaleChip(page)).toBeHidden();
  await chooseMenuItem(page, 'Project actions', 'Rename');
  await page.getByRole('textbox', { name: 'Project name' }).press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
}
