import { closePanel, openImageCanvas, selectTool } from '../support/canvas';
import { createPalette, getBoxSides, nameFill } from '../support/fills';
import { test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import { chooseMenuItem, chooseOption, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';
import { openTemplateCanvas, openTemplates } from '../support/templates';

test('fills and templates', async ({ page, openApp, touch }) => {
  await openApp({ tier: 'pro' });
  await openTemplateCanvas(page, 'Site survey', { units: 'ft' });
  await tapButton(page, 'Color');
  await chooseOption(page, 'Oak');
  await closePanel(page);
  await selectTool(page, 'Fill');
  const sides = getBoxSides(70, 200, 270, 340);
  for (const [corner] of [...sides, sides[0]]) await touch.tap(corner);
  await nameFill(page, touch, { x: 170, y: 270 }, 'Living room');
  await chooseOption(page, 'Timber');
  await saveScreenshots(page, 'fill-panel');
  await closePanel(page);
  await selectTool(page, 'Fill', 'Smart fill');
  await saveScreenshots(page, 'fill-smart');
  await tapButton(page, 'Gap tolerance');
  await saveScreenshots(page, 'fill-gap');
  await closePanel(page);
  await tapButton(page, 'Area schedule');
  await saveScreenshots(page, 'fill-schedule');
  await closePanel(page);

  await chooseMenuItem(page, 'More', 'Save as template');
  await tapButton(page, 'Save template');
  await tapButton(page, 'Back');
  await openTemplates(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshots(page, 'templates');
});

test('palettes', async ({ page, openApp }) => {
  await openApp();
  await openImageCanvas(page, createPlanImage());
  await tapButton(page, 'Color');
  await chooseOption(page, 'Terracotta');
  await chooseOption(page, 'Palettes');
  await saveScreenshots(page, 'palettes');
  await closePanel(page);
  await createPalette(page, 'Courtyard house');
  await chooseOption(page, 'Harmony');
  await tapButton(page, 'Analogous');
  await saveScreenshots(page, 'palette-harmony');
  await chooseOption(page, 'Sample');
  await tapButton(page, 'Add underlay colors');
  await saveScreenshots(page, 'palette-sample');
});
