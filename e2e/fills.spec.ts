import { expect } from '@playwright/test';

import { closePanel, openBlankCanvas, selectTool } from './support/canvas';
import { captureSharedFile } from './support/files';
import { createPalette, getBoxSides, nameFill } from './support/fills';
import { test } from './support/fixtures';
import {
  chooseMenuItem,
  chooseOption,
  createProject,
  getButton,
  tapButton,
} from './support/projects';
import { openTemplateCanvas, openTemplates } from './support/templates';

const SIDES = getBoxSides(80, 200, 280, 400);
const CENTER = { x: 180, y: 300 };

test('smart fill refuses an open room, and schedules it once closed', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ tier: 'pro' });
  await openBlankCanvas(page);
  for (const side of SIDES.slice(0, 3)) await touch.drag(...side);
  await selectTool(page, 'Fill', 'Smart fill');
  await touch.tap(CENTER);
  await expect(page.getByText('This area is open.')).toBeVisible();

  await selectTool(page, 'Pens');
  await touch.drag(...SIDES[3]);
  // A redo step, which the new fill discards: that shows when the search has finished.
  await touch.drag({ x: 80, y: 160 }, { x: 200, y: 160 });
  await tapButton(page, 'Undo');
  await selectTool(page, 'Fill');
  await touch.tap(CENTER);
  await expect(getButton(page, 'Redo')).toBeDisabled();
  await nameFill(page, touch, CENTER, '=Kitchen');
  await closePanel(page);
  await tapButton(page, 'Area schedule');
  const file = await captureSharedFile(page, () => tapButton(page, 'Share CSV'));

  expect(file.bytes.toString()).toMatch(/Area,"'=Kitchen",1,[\d.]+,m²/);
});

test('the free tier has no smart fill, hatches or schedule', async ({ page, openApp }) => {
  await openApp();
  await openBlankCanvas(page);
  await selectTool(page, 'Fill');
  for (const name of ['Smart fill', 'Area schedule']) {
    await expect(getButton(page, name).getByLabel('Locked')).toBeVisible();
  }
  await tapButton(page, 'Hatch');
  await chooseOption(page, 'Brick');

  await expect(page.getByText(/^Hatching/).first()).toBeVisible();
});

test('the eyedropper adds the color of ink to a palette', async ({ page, openApp, touch }) => {
  await openApp();
  await openBlankCanvas(page);
  await tapButton(page, 'Color');
  await chooseOption(page, 'Red');
  await touch.drag({ x: 80, y: 160 }, { x: 280, y: 160 });
  await chooseOption(page, 'Blue');
  await closePanel(page);
  await createPalette(page, 'Markup');
  await chooseOption(page, 'Sample');
  await touch.tap({ x: 180, y: 160 });
  await tapButton(page, 'Add #D9342B');

  await expect(
    page.getByRole('radiogroup', { name: 'Markup' }).getByRole('radio'),
  ).toHaveAccessibleName('#D9342B');
});

test('a saved template starts a sheet in another project', async ({ page, openApp }) => {
  await openApp();
  await openTemplateCanvas(page, 'Site survey', { units: 'ft' });
  await chooseMenuItem(page, 'More', 'Save as template');
  await page.getByRole('textbox', { name: 'Template name' }).fill('Office survey');
  await tapButton(page, 'Save template');
  await expect(getButton(page, 'Save template')).toBeHidden();
  await page.reload();
  await createProject(page, 'Annex');
  await openTemplates(page);
  await tapButton(page, 'Office survey');
  await tapButton(page, 'Layers');

  await expect(getButton(page, 'Actions for Template')).toBeVisible();
});
