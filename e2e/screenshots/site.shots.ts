import { expect, setPreviewControls, test } from '../support/fixtures';
import { pickFile } from '../support/files';
import { captureMap, getSearchField, openMapPicker } from '../support/maps';
import {
  chooseOption,
  createHouseFile,
  createTextFile,
  freezeView,
  openModel,
} from '../support/models';
import { tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

test('map picker', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro' });
  await openMapPicker(page);
  await tapButton(page, 'My location');
  await saveScreenshots(page, 'map-picker');
  await getSearchField(page).fill('sao paulo');
  await page.getByText(/GeoNames|Couldn't reach/).waitFor();
  await saveScreenshots(page, 'map-search', ['phone']);
  await getSearchField(page).fill(`48°51'30"N 2°17'40"E`);
  await saveScreenshots(page, 'map-coordinates', ['phone']);
  await setPreviewControls(page, { isMapOffline: true });
  await getSearchField(page).press('Enter');
  await page.getByText('You may be offline').waitFor();
  await saveScreenshots(page, 'map-offline', ['small-phone']);
  await setPreviewControls(page, { isMapOffline: false });
  await tapButton(page, 'Retry');
  await touch.pinch({ center: { x: 195, y: 400 }, startDistance: 60, endDistance: 300 });
  await captureMap(page);
  await saveScreenshots(page, 'map-sheet', ['phone']);
});

test('unconfigured map', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', isMapConfigured: false });
  await openMapPicker(page);
  await page.getByRole('button', { name: 'Choose another source' }).tap({ trial: true });
  await saveScreenshots(page, 'map-unconfigured', ['phone']);
});

test('3D model view', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro' });
  await openModel(page, createTextFile('House.skp', 'SketchUp'));
  await page.getByRole('button', { name: 'Choose another file' }).tap({ trial: true });
  await saveScreenshots(page, 'model-unsupported', ['phone']);
  await pickFile(page, createHouseFile(), () => tapButton(page, 'Choose another file'));
  await chooseOption(page, 'Z is up');
  await expect(page.getByRole('img', { name: 'Model view' })).toBeVisible();
  await saveScreenshots(page, 'model-units', ['small-phone', 'phone']);
  await tapButton(page, 'Use this size');
  await saveScreenshots(page, 'model-perspective');
  await chooseOption(page, 'Elevation');
  await chooseOption(page, 'Lines');
  await page.getByRole('slider', { name: 'Section cut' }).tap();
  await saveScreenshots(page, 'model-section', ['phone']);
  await chooseOption(page, 'Perspective');
  await touch.drag({ x: 250, y: 350 }, { x: 220, y: 360 });
  await freezeView(page);
  await saveScreenshots(page, 'model-sheet', ['phone']);
});
