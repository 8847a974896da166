import type { Page } from '@playwright/test';

import { waitForCanvas } from './canvas';
import { continueOffline, createProject, submitSheetForm, tapButton } from './projects';

type SheetForm = Parameters<typeof submitSheetForm>[1];

/** From Project to the Templates screen. */
export async function openTemplates(page: Page) {
  await tapButton(page, 'New sheet');
  await tapButton(page, 'Template');
}

/**
 * From Welcome to a sheet made from a built-in template, such as "Site survey", in a new project,
 * "Studio". With `{ units: 'ft' }` the survey is on Letter at 1/4" = 1'-0". The sheet is "Sheet 1".
 */
export async function openTemplateCanvas(page: Page, template: string, form?: SheetForm) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await openTemplates(page);
  await tapButton(page, template);
  await submitSheetForm(page, form);
  await waitForCanvas(page);
}
