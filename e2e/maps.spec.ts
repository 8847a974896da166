import { dragRuler } from './support/camera';
import { getReadout, getScaleChip, openLayers } from './support/canvas';
import { expect, setPreviewControls, test } from './support/fixtures';
import { captureMap, getSearchField, openMapPicker } from './support/maps';
import { continueOffline, createProject, getButton, tapButton } from './support/projects';

test('acceptance 5: a captured area becomes an underlay with its scale set', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'pro', refusedPermissions: ['location'] });
  await openMapPicker(page);
  await getSearchField(page).fill('60°N 10°E');
  await page.getByRole('button', { name: /^60.00000° N, 10.00000° E/ }).tap();
  await tapButton(page, 'Zoom in');
  // The frame is 342 points wide, and a point is 0.29858 m at latitude 60° and zoom 18.
  await expect(getReadout(page)).toContainText('102 × 102 m');
  await touch.drag({ x: 300, y: 400 }, { x: 100, y: 400 });
  await expect(getReadout(page)).toContainText(/60.00000° N, 10.00(?!000)\d+° E/);
  await captureMap(page);
  await expect(getScaleChip(page)).toContainText('1:500');

  // The canvas fits the underlay to 342 points too.
  await dragRuler(page, touch, { x: 100, y: 392 }, { x: 200, y: 392 });
  await expect(getReadout(page)).toContainText('29.86 m');
  await openLayers(page);
  await expect(page.getByRole('dialog', { name: 'Layers' })).toContainText('Map');
});

test('an offline map says so, disables the capture, and recovers', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', isMapOffline: true });
  await openMapPicker(page);
  await expect(page.getByText('You may be offline')).toBeVisible();
  await expect(getButton(page, 'Capture map')).toBeDisabled();
  await setPreviewControls(page, { isMapOffline: false });
  await tapButton(page, 'Try again');
  await expect(page.getByRole('img', { name: 'Map' }).locator('img').first()).toBeAttached();
  await expect(page.getByText('You may be offline')).toBeHidden();
  await expect(getButton(page, 'Capture map')).toBeEnabled();
});

test('"My location" explains a refusal, and works once allowed', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', refusedPermissions: ['location'] });
  await openMapPicker(page);
  await tapButton(page, 'My location');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await tapButton(page, 'Not now');
  await setPreviewControls(page, { refusedPermissions: [] });
  await tapButton(page, 'My location');
  await expect(getReadout(page)).toContainText('59.91390° N, 10.75220° E');
});

test('an unconfigured map says so', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', isMapConfigured: false });
  await openMapPicker(page);
  await expect(page.getByText("Maps aren't set up")).toBeVisible();
});

for (const tier of ['free', 'plus'] as const) {
  test(`maps and 3D models open Upgrade on ${tier}`, async ({ page, openApp }) => {
    await openApp({ tier });
    await continueOffline(page);
    await createProject(page, 'Studio');
    await tapButton(page, 'New sheet');
    for (const name of [/^Map/, /^3D model/]) {
      await page.getByRole('button', { name }).tap();
      await expect(getButton(page, 'Restore')).toBeVisible();
      await tapButton(page, 'Close');
      await expect(getButton(page, 'Restore')).toBeHidden();
    }
  });
}
