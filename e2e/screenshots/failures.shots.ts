import { openPerspectiveFinder } from '../support/camera';
import { openImageCanvas, waitForCanvas } from '../support/canvas';
import { setPreviewControls, test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import { openSheet, tapButton } from '../support/projects';
import { leaveCanvasAndRestart } from '../support/restart';
import { saveScreenshots } from '../support/screenshots';

test.describe('a stored sheet', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openImageCanvas(page, createPlanImage());
    await leaveCanvasAndRestart(page);
    await page.getByRole('img', { name: /^Preview of/ }).waitFor();
  });

  test('on the canvas', async ({ page }) => {
    await setPreviewControls(page, { isStalled: true });
    await openSheet(page, 'Studio', 'Survey');
    await page.getByLabel('Opening sheet').waitFor();
    await saveScreenshots(page, 'canvas-loading');
    await setPreviewControls(page, { isStalled: false, unreadableStore: 'keyValue' });
    await page.getByText('Sheet unavailable').waitFor();
    await saveScreenshots(page, 'canvas-unavailable');
    await setPreviewControls(page, { unreadableStore: 'files' });
    await tapButton(page, 'Try again');
    await waitForCanvas(page);
    // Each attempt fails again, which renews the message.
    await saveScreenshots(page, 'canvas-underlay-unreadable', {
      enterState: () => tapButton(page, 'Try again'),
    });
  });

  test('in an export', async ({ page }) => {
    await tapButton(page, 'Open Studio');
    await setPreviewControls(page, { isStalled: true });
    await tapButton(page, 'Export set');
    await saveScreenshots(page, 'export-loading');
    await setPreviewControls(page, { isStalled: false, unreadableStore: 'keyValue' });
    await page.getByText("A sheet didn't open").waitFor();
    await saveScreenshots(page, 'export-load-error');
    await setPreviewControls(page, { unreadableStore: 'files' });
    await tapButton(page, 'Try again');
    await page.getByText('No preview').waitFor();
    await saveScreenshots(page, 'export-preview-error');
  });
});

test('failed launch', async ({ page, openApp }) => {
  await openApp({ unreadableStore: 'files' });
  await saveScreenshots(page, 'startup-failure');
});

test('failed camera start', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', isCameraBusy: true });
  await openPerspectiveFinder(page);
  await page.getByText("Couldn't start the camera").waitFor();
  await saveScreenshots(page, 'ar-camera-failed');
});

test('error boundary', async ({ page, openApp }) => {
  // The preview reports a caught error to the page, which would fail the test.
  await page.addInitScript('window.reportError = () => {}');
  await openApp({ tier: 'pro', isCameraCrashing: true });
  await openPerspectiveFinder(page);
  await page.getByText('Something went wrong').waitFor();
  await saveScreenshots(page, 'error-boundary');
});
