import { closePanel, openLayers, selectTool, waitForCanvas } from '../support/canvas';
import { openExport } from '../support/export';
import { test } from '../support/fixtures';
import { continueOffline, getButton, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

// A sheet is fitted to the screen when it opens, so each size has a run of its own.
for (const size of ['phone', 'tablet'] as const) {
  test(`sample projects on a ${size}`, async ({ page, openApp }) => {
    await page.setViewportSize(VIEWPORTS[size]);
    await openApp({ tier: 'pro', hasSampleProjects: true });
    await continueOffline(page);
    await page.getByRole('img', { name: 'Preview of South elevation' }).waitFor();
    await saveScreenshots(page, 'sample-projects', [size]);
    await tapButton(page, 'Open Orchard House');
    await getButton(page, 'Open South elevation')
      .getByRole('img', { name: /^Preview of/ })
      .waitFor();
    await saveScreenshots(page, 'sample-project', [size]);
    await tapButton(page, 'Open Ground floor');
    await tapButton(page, 'Dismiss hints');
    await saveScreenshots(page, 'sample-house', [size]);
    await openLayers(page);
    await saveScreenshots(page, 'sample-layers', [size]);
    await closePanel(page);
    await tapButton(page, 'Next sheet');
    await waitForCanvas(page);
    await saveScreenshots(page, 'sample-garden', [size]);
    await tapButton(page, 'Next sheet');
    await selectTool(page, 'Measure');
    await saveScreenshots(page, 'sample-elevation', [size]);
    await openExport(page);
    await saveScreenshots(page, 'sample-export', [size]);
  });
}
