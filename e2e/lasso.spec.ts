import { getPanel, openBlankCanvas, selectTool, waitForCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { isDark, readScreenPixels } from './support/pixels';
import { chooseMenuItem, createBlankSheet, getButton, tapButton } from './support/projects';
import { placeStencil } from './support/stencils';

const countInkPixels = async (page, y) =>
  (await readScreenPixels(page)).countPixels({ x: 90, y: y - 15, width: 120, height: 30 }, isDark);

test('shows a free user the lock on the Magic lasso, and opens Upgrade', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await expect(getButton(page, 'Magic lasso').getByLabel('Locked')).toBeVisible();
  await tapButton(page, 'Magic lasso');
  await expect(page.getByText(/Magic lasso is part of Plus/)).toBeVisible();
});

test('moves looped ink, and places it again as a custom stencil', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ tier: 'plus' });
  await openBlankCanvas(page);
  await tapButton(page, 'Brush');
  await touch.drag({ x: 80, y: 250 }, { x: 220, y: 250 });
  await selectTool(page, 'Magic lasso');
  await touch.dragThrough([
    { x: 50, y: 200 },
    { x: 260, y: 200 },
    { x: 260, y: 300 },
    { x: 50, y: 300 },
  ]);
  await expect(page.getByText('1 item')).toBeVisible();
  await touch.drag({ x: 150, y: 250 }, { x: 150, y: 400 });
  await expect.poll(() => countInkPixels(page, 400)).toBeGreaterThan(50);
  await expect.poll(() => countInkPixels(page, 250)).toBe(0);

  await chooseMenuItem(page, 'Selection actions', 'Save as stencil');
  await page.getByRole('textbox', { name: 'Stencil name' }).fill('Bench');
  await tapButton(page, 'Save');
  await selectTool(page, 'Stencils');
  await placeStencil(page, touch, 'Bench', { x: 150, y: 250 });
  await expect.poll(() => countInkPixels(page, 250)).toBeGreaterThan(50);

  await tapButton(page, 'Library');
  await tapButton(page, 'My stencils');
  await chooseMenuItem(page, 'Actions for Bench', 'Delete');
  await expect(getPanel(page, 'Stencils')).toContainText('No stencils of your own yet');
  await tapButton(page, 'Close panel');
  await expect.poll(() => countInkPixels(page, 250)).toBeGreaterThan(50);
});

test('pastes a stencil at its real size on a sheet of another scale', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ tier: 'plus' });
  await openBlankCanvas(page, { units: 'm', scale: '1:100' });
  await selectTool(page, 'Stencils');
  await placeStencil(page, touch, 'Double bed', { x: 180, y: 350 });
  await chooseMenuItem(page, 'Selection actions', 'Copy');
  await tapButton(page, 'Back');
  await createBlankSheet(page, { units: 'm', scale: '1:20' });
  await waitForCanvas(page);
  await selectTool(page, 'Magic lasso');
  await tapButton(page, 'Paste');
  await expect(page.getByText('1.50 m × 2.06 m')).toBeVisible();
});
