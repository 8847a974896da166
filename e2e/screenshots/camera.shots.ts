import type { Page } from '@playwright/test';

import { captureSheet, drawRoom, openPerspectiveFinder, openSketchWalk } from '../support/camera';
import { closePanel, openBlankCanvas, typeLength, waitForCanvas } from '../support/canvas';
import { expect, setPreviewControls, test } from '../support/fixtures';
import { chooseMenuItem, getButton, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

/** Turning the device moves the view, so it is reset first. */
async function openRectifyPanel(page: Page) {
  await tapButton(page, 'Reset view');
  await chooseMenuItem(page, 'More', 'Rectify photo');
  await getButton(page, 'Close panel').tap({ trial: true });
}

test('perspective finder and rectification', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro' });
  await openPerspectiveFinder(page);
  await getButton(page, 'Capture').tap({ trial: true });
  await saveScreenshots(page, 'ar-finder');
  await captureSheet(page, 'Capture');
  await saveScreenshots(page, 'ar-finder-sheet');

  await saveScreenshots(page, 'rectify-corners', {
    enterState: () => openRectifyPanel(page),
    leaveState: () => closePanel(page),
  });
  await openRectifyPanel(page);
  await touch.drag({ x: 126, y: 242 }, { x: 320, y: 400 });
  await saveScreenshots(page, 'rectify-crossed');
  await closePanel(page);
  await openRectifyPanel(page);
  await tapButton(page, 'Enter size');
  await typeLength(page, '6');
  await tapButton(page, 'Next');
  await typeLength(page, '9');
  await saveScreenshots(page, 'rectify-height');
  await tapButton(page, 'Rectify');
  await expect(page.getByText(/^True to scale/)).toBeVisible({ timeout: 60_000 });
  await saveScreenshots(page, 'rectify-result');
});

test('sketch walk', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'pro', hasMotionSensors: false });
  await openBlankCanvas(page);
  await openSketchWalk(page);
  await saveScreenshots(page, 'ar-no-sensors');
  await tapButton(page, 'Close');

  await setPreviewControls(page, { hasMotionSensors: true, refusedPermissions: ['camera'] });
  await openSketchWalk(page);
  await saveScreenshots(page, 'ar-refused');
  await setPreviewControls(page, { refusedPermissions: [] });
  await tapButton(page, 'Try again');
  await saveScreenshots(page, 'ar-walk-empty');
  await tapButton(page, 'Back to sheet');
  await waitForCanvas(page);

  await drawRoom(touch);
  await openSketchWalk(page);
  await getButton(page, 'Snapshot').tap({ trial: true });
  await saveScreenshots(page, 'ar-walk');
  await tapButton(page, 'Walls');
  await saveScreenshots(page, 'ar-walk-walls');
  await tapButton(page, 'Walk settings');
  await saveScreenshots(page, 'ar-walk-settings');
  await captureSheet(page, 'Snapshot');
  await saveScreenshots(page, 'ar-walk-snapshot');
});
