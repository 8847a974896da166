import { calibrate, openBlankCanvas, openImageCanvas, selectTool } from '../support/canvas';
import { chooseExportOption, getPreviewImage, openExport, selectFormat } from '../support/export';
import { setPreviewControls, test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import { createBlankSheet, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';
import { LONG_SHEET_NAME } from './longNames';

test.beforeEach(({ openApp }) => openApp());

test('export of a set', async ({ page, touch }) => {
  await openImageCanvas(page, createPlanImage());
  await calibrate(page, touch, { x: 24, y: 265 }, { x: 366, y: 265 }, '9');
  await selectTool(page, 'Measure', 'Scale pen');
  await touch.drag({ x: 24, y: 245 }, { x: 366, y: 245 });
  await openExport(page);
  await saveScreenshots(page, 'export-odd-scale');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await createBlankSheet(page, { name: LONG_SHEET_NAME, paper: 'A1' });
  await tapButton(page, 'Back');
  await tapButton(page, 'Export set');
  await chooseExportOption(page, 'Paper', 'A4');
  await chooseExportOption(page, 'Scale', '1:50');
  await getPreviewImage(page).waitFor();
  await saveScreenshots(page, 'export');

  for (const row of ['Sheets', 'Paper', 'Scale']) {
    await tapButton(page, row);
    await saveScreenshots(page, `export-${row.toLowerCase()}`);
    await tapButton(page, 'Done');
  }
  await chooseExportOption(page, 'Scale', '1:20');
  await saveScreenshots(page, 'export-does-not-fit');
  await chooseExportOption(page, 'Paper', 'A0');
  await selectFormat(page, 'JPEG');
  await getPreviewImage(page).waitFor();
  await saveScreenshots(page, 'export-resolution-refused');
  await tapButton(page, 'Resolution');
  await saveScreenshots(page, 'export-resolution');
  await tapButton(page, 'Done');

  await selectFormat(page, 'PNG');
  await setPreviewControls(page, { isStalled: true });
  await tapButton(page, 'Share PNG');
  await saveScreenshots(page, 'export-progress');
  await tapButton(page, 'Cancel');
  await setPreviewControls(page, { isStalled: false, isStorageFull: true });
  await tapButton(page, 'Share PNG');
  await page.getByText("Couldn't export").waitFor();
  await saveScreenshots(page, 'export-failed');
});

test('export of an empty sheet', async ({ page }) => {
  await openBlankCanvas(page);
  await tapButton(page, 'Export');
  await page.getByText('This sheet is empty').waitFor();
  await saveScreenshots(page, 'export-empty');
});
