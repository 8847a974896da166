import { dragRuler } from './support/camera';
import { getReadout, getScaleChip } from './support/canvas';
import { expect, test } from './support/fixtures';
import { createBoxFile, freezeView, openModel } from './support/models';
import { isDark, readScreenPixels } from './support/pixels';
import { chooseMenuItem, chooseOption, tapButton } from './support/projects';

/** The underlay is fitted to 342 points around (195, 392), and the box takes 80% of its width. */
const POINTS_PER_METER = (342 * 0.8) / 10;

const getScreenPoint = (xMeters, yMeters) => ({
  x: 195 + xMeters * POINTS_PER_METER,
  y: 392 + yMeters * POINTS_PER_METER,
});

test('a 10 × 6 m box frozen in plan measures 10.00 m by 6.00 m, and reopens', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'pro' });
  await openModel(page, createBoxFile());
  await chooseOption(page, 'mm');
  await chooseOption(page, 'Z is up');
  await expect(getReadout(page)).toHaveText(/Width10.00 mDepth6.00 mHeight3.00 m/);
  await tapButton(page, 'Use this size');
  await chooseOption(page, 'Plan');
  await page.getByRole('slider', { name: 'Section cut' }).tap();
  await freezeView(page);
  await expect(getScaleChip(page)).toContainText('1:50');

  // The section fills the box, so it is dark just inside each corner and light just outside.
  const readDarkness = async () => {
    const pixels = await readScreenPixels(page);
    const corners = [-4.9, 4.9, -5.1, 5.1].map((x) => getScreenPoint(x, x - 2 * Math.sign(x)));
    return corners.map((corner) => isDark(pixels.getPixel(corner)));
  };
  await expect.poll(readDarkness).toEqual([true, true, false, false]);
  await dragRuler(page, touch, getScreenPoint(-5, -3), getScreenPoint(5, -3));
  await expect(getReadout(page)).toContainText('10.00 m');
  await touch.drag(getScreenPoint(0, 3), getScreenPoint(0, -3));
  await expect(getReadout(page)).toContainText('6.00 m');

  await chooseMenuItem(page, 'More', 'Reopen 3D view');
  await expect(page.getByRole('radio', { name: 'Plan', exact: true })).toBeChecked();
  await expect(page.getByText('Freezes at 1:50')).toBeVisible();
});
