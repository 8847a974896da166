import { closePanel, openLayers, selectTool, waitForCanvas } from '../support/canvas';
import { openExport } from '../support/export';
import { test } from '../support/fixtures';
import { continueOffline, getButton, tapButton } from '../support/projects';
import { DEVICES, saveScreenshots } from '../support/screenshots';

// Sharp enough for a store listing.
test.use({ deviceScaleFactor: 2 });

// A sheet is fitted to the screen when it opens, so each device has a run of its own.
for (const deviceName of ['phone', 'phone-landscape', 'tablet', 'tablet-landscape'] as const) {
  test(`sample projects on a ${deviceName}`, async ({ page, openApp }) => {
    const { width, height } = DEVICES[deviceName];
    const options = { deviceNames: [deviceName] };
    await page.setViewportSize({ width, height });
    await openApp({ tier: 'pro', hasSampleProjects: true });
    await continueOffline(page);
    await page.getByRole('img', { name: 'Preview of South elevation' }).waitFor();
    await saveScreenshots(page, 'sample-projects', options);
    await tapButton(page, 'Open Orchard House');
    await getButton(page, 'Open South elevation')
      .getByRole('img', { name: /^Preview of/ })
      .waitFor();
    await saveScreenshots(page, 'sample-project', options);
    await tapButton(page, 'Open Ground floor');
    await tapButton(page, 'Dismiss hints');
    await saveScreenshots(page, 'sample-house', options);
    await openLayers(page);
    await saveScreenshots(page, 'sample-layers', options);
    await closePanel(page);
    await tapButton(page, 'Next sheet');
    await waitForCanvas(page);
    await saveScreenshots(page, 'sample-garden', options);
    await tapButton(page, 'Next sheet');
    await selectTool(page, 'Measure');
    await saveScreenshots(page, 'sample-elevation', options);
    await openExport(page);
    await saveScreenshots(page, 'sample-export', options);
  });
}
