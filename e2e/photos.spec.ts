import { dragRuler, submitWallSize } from './support/camera';
import { getReadout, getScaleChip, openImageCanvas, waitForCanvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { createPlanImage } from './support/planImage';
import { chooseMenuItem, getButton, tapButton } from './support/projects';

/** The image is fitted to 342 points around (195, 392), and the corners start at its quarters. */
const TOP_LEFT_CORNER = { x: 109.5, y: 327 };

async function openRectifyPanel(page) {
  await chooseMenuItem(page, 'More', 'Rectify photo');
  await getButton(page, 'Close panel').tap({ trial: true });
}

test('a rectified wall measures its typed width, and undo restores the photo', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await openImageCanvas(page, createPlanImage());
  await openRectifyPanel(page);
  await touch.drag(TOP_LEFT_CORNER, { x: 80, y: 290 });
  await submitWallSize(page, '6', '3');
  await expect(getScaleChip(page)).toContainText('1:25');

  // The wall is 1 / 1.3 of the elevation, which is fitted to 342 points.
  const halfWidth = 342 / 1.3 / 2;
  await dragRuler(page, touch, { x: 195 - halfWidth, y: 392 }, { x: 195 + halfWidth, y: 392 });
  await expect(getReadout(page)).toContainText('6.00 m');

  await getButton(page, 'Undo').first().tap();
  await expect(getScaleChip(page)).toContainText('Not to scale');
});

test('a photo with ink keeps it, and the elevation becomes a new sheet', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'plus' });
  await openImageCanvas(page, createPlanImage());
  await touch.drag({ x: 100, y: 300 }, { x: 200, y: 400 });
  await openRectifyPanel(page);
  await submitWallSize(page, '6', '3');
  await waitForCanvas(page);
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Open Survey')).toContainText('Not to scale');
  await expect(getButton(page, 'Open Elevation 1')).toContainText('1:25');
});

for (const [tier, lockedItems] of [
  ['free', ['Rectify photo', 'Find perspective', 'AR sketch walk']],
  ['plus', ['Find perspective', 'AR sketch walk']],
] as const) {
  test(`the locked camera features open Upgrade on ${tier}`, async ({ page, openApp }) => {
    await openApp({ tier });
    await openImageCanvas(page, createPlanImage());
    for (const item of lockedItems) {
      await chooseMenuItem(page, 'More', item);
      await expect(getButton(page, 'Restore')).toBeVisible();
      await tapButton(page, 'Close');
      await expect(getButton(page, 'Restore')).toBeHidden();
    }
    await tapButton(page, 'Back');
    await tapButton(page, 'New sheet');
    await page.getByRole('button', { name: /^AR perspective finder/ }).tap();
    await expect(getButton(page, 'Restore')).toBeVisible();
  });
}
