import { expect, type Page } from '@playwright/test';

import { waitForCanvas } from './canvas';
import { continueOffline, createProject, getButton, tapButton } from './projects';

export const getSearchField = (page: Page) =>
  page.getByRole('textbox', { name: 'Search for a place' });

/** From Welcome to the Map picker, in a new project, "Studio". */
export async function openMapPicker(page: Page) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await tapButton(page, 'New sheet');
  await tapButton(page, 'Map');
}

/** `buttonLabel` starts the capture. */
export async function captureMap(page: Page, buttonLabel = 'Capture map') {
  await tapButton(page, buttonLabel);
  await expect(page.getByText('Map picker')).toBeHidden({ timeout: 90_000 });
  await expect(getButton(page, 'Layers')).toBeVisible();
  await waitForCanvas(page);
}
