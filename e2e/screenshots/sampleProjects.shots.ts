import { closePanel, openLayers, selectTool, waitForCanvas } from '../support/canvas';
import { openExport } from '../support/export';
import { test } from '../support/fixtures';
import { continueOffline, getButton, tapButton } from '../support/projects';
import { DEVICES, emulateDevice, saveScreenshot } from '../support/screenshots';

// Sharp enough for a store listing.
test.use({ deviceScaleFactor: 2 });

// A sheet is fitted to the screen when it opens, so each device has a run of its own.
for (const deviceName of ['phone', 'phone-landscape', 'tablet', 'tablet-landscape'] as const) {
  test(`sample projects on a ${deviceName}`, async ({ page, openApp }) => {
    await openApp({ tier: 'pro', hasSampleProjects: true });
    await emulateDevice(page, DEVICES[deviceName]);
    await continueOffline(page);
    await page.getByRole('img', { name: 'Preview of South elevation' }).waitFor();
    await saveScreenshot(page, 'sample-projects', deviceName);
    await tapButton(page, 'Open Orchard House');
    await getButton(page, 'Open South elevation')
      .getByRole('img', { name: /^Preview of/ })
      .waitFor();
    await saveScreenshot(page, 'sample-project', deviceName);
    await tapButton(page, 'Open Ground floor');
    await tapButton(page, 'Dismiss hints');
    await saveScreenshot(page, 'sample-house', deviceName);
    await openLayers(page);
    await saveScreenshot(page, 'sample-layers', deviceName);
    await closePanel(page);
    await tapButton(page, 'Next sheet');
    await waitForCanvas(page);
    await saveScreenshot(page, 'sample-garden', deviceName);
    await tapButton(page, 'Next sheet');
    await selectTool(page, 'Measure');
    await saveScreenshot(page, 'sample-elevation', deviceName);
    await openExport(page);
    await saveScreenshot(page, 'sample-export', deviceName);
  });
}
