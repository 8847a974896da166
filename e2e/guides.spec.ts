import {
  closePanel,
  getReadout,
  openBlankCanvas,
  selectTool,
  waitForCanvas,
} from './support/canvas';
import { expect, test } from './support/fixtures';
import { readScreenPixels } from './support/pixels';
import { getButton, openSheet, tapButton } from './support/projects';
import { leaveCanvasAndRestart } from './support/restart';

/** Where a ruler's top edge first lies on a 390 × 844 screen. */
const RULER_EDGE_Y = 392;

/** Whether black ink, and not a guide's line, passes within two pixels above or below the point. */
async function hasInk(page, x, y) {
  const { countPixels } = await readScreenPixels(page);
  return countPixels({ x, y: y - 2, width: 1, height: 5 }, ([, , blue]) => blue < 110) > 0;
}

async function selectHeavyLineWeight(page) {
  await tapButton(page, 'Pen settings');
  await page.getByRole('radio', { name: '1 mm', exact: true }).tap();
  await closePanel(page);
}

test('the super ruler guides the pen, also after leaving its tool', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp({ tier: 'plus' });
  await openBlankCanvas(page);
  await selectTool(page, 'Measure', 'Super ruler');
  await selectTool(page, 'Pens');
  await selectHeavyLineWeight(page);
  await touch.drag({ x: 90, y: RULER_EDGE_Y - 14 }, { x: 300, y: RULER_EDGE_Y - 60 }, 3);
  await expect(getReadout(page)).toHaveText(/^\d+\.\d\d m · 0°$/);

  await touch.drag({ x: 200, y: RULER_EDGE_Y + 35 }, { x: 200, y: RULER_EDGE_Y + 135 }, 2);
  await expect.poll(() => hasInk(page, 280, RULER_EDGE_Y)).toBe(true);
});

test('a perspective guide still assists after a restart', async ({ page, openApp, touch }) => {
  await openApp({ tier: 'pro' });
  await openBlankCanvas(page);
  await selectHeavyLineWeight(page);
  await selectTool(page, 'Measure', 'Perspective');
  await tapButton(page, 'One-point');

  await leaveCanvasAndRestart(page);
  await openSheet(page, 'Studio', 'Sheet 1');
  await waitForCanvas(page);
  await touch.drag({ x: 60, y: 560 }, { x: 260, y: 590 }, 3);
  await expect.poll(() => hasInk(page, 240, 560)).toBe(true);
});

test('Free has the Plus pens and the instruments locked', async ({ page, openApp }) => {
  await openApp({ tier: 'free' });
  await openBlankCanvas(page);
  await selectTool(page, 'Measure');
  for (const label of ['Super ruler', 'Triangle', 'Protractor', 'Perspective']) {
    await expect(getButton(page, label).getByLabel('Locked')).toBeVisible();
  }
  await selectTool(page, 'Pens');
  await tapButton(page, 'Pen settings');
  await expect(
    page.getByRole('radiogroup', { name: 'Pen', exact: true }).getByLabel('Locked'),
  ).toHaveCount(6);
  await page.getByRole('radio', { name: 'Charcoal' }).tap();
  await expect(page.getByText(/The full pen set/).first()).toBeVisible();
});

test('Plus opens Upgrade for Perspective', async ({ page, openApp }) => {
  await openApp({ tier: 'plus' });
  await openBlankCanvas(page);
  await selectTool(page, 'Measure', 'Perspective');
  await expect(page.getByText(/Perspective drawing/).first()).toBeVisible();
});
