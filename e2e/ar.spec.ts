import { createWalkSamples } from '@/testing/motionFixtures';

import {
  captureSheet,
  openPerspectiveFinder,
  openSketchWalk,
  readSavedVanishingPoints,
} from './support/camera';
import { getPanel, getScaleChip, openBlankCanvas, waitForCanvas } from './support/canvas';
import { expect, getPreviewEvents, setPreviewControls, test } from './support/fixtures';
import { chooseMenuItem, getButton, tapButton } from './support/projects';

test('a refused camera shows the message and the settings link', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', refusedPermissions: ['camera'] });
  await openBlankCanvas(page);
  await openSketchWalk(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await tapButton(page, 'Open Settings');
  expect(await getPreviewEvents(page)).toContain('permissions:openSystemSettings');
  await tapButton(page, 'Close');
  await waitForCanvas(page);
});

test('the user walks by steps and by the pad, and keeps a snapshot', async ({
  page,
  touch,
  openApp,
}) => {
  await openApp({ tier: 'pro' });
  await openBlankCanvas(page);
  await touch.drag({ x: 60, y: 300 }, { x: 330, y: 300 });
  await openSketchWalk(page);
  await expect(page.getByText('Position is estimated')).toBeVisible();

  await setPreviewControls(page, { motionSamples: createWalkSamples(20) });
  await expect(page.getByText('14.00 m from start')).toBeVisible();
  await tapButton(page, 'Move back');
  await expect(page.getByText('14.00 m from start')).toBeHidden();
  await tapButton(page, 'Re-center');
  await expect(page.getByText('0.00 m from start')).toBeVisible();

  await tapButton(page, 'Walls');
  await captureSheet(page, 'Snapshot');
  await expect(getScaleChip(page)).toContainText('Not to scale');
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Open Walk 1')).toBeVisible();
});

test('the finder creates a sheet whose guides match the photo', async ({ page, openApp }) => {
  await openApp({ tier: 'pro' });
  await openPerspectiveFinder(page);
  await captureSheet(page, 'Capture');
  const [streetPoint] = await readSavedVanishingPoints(page);
  // The stand-in's camera is turned 0.5 rad from the street and tipped down by 0.12 rad.
  expect(Math.hypot(streetPoint.x + 308, streetPoint.y - 690)).toBeLessThan(40);
});

test('a featureless capture says that it found no vanishing points', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', isCameraCovered: true });
  await openPerspectiveFinder(page);
  await tapButton(page, 'Capture');
  await expect(page.getByText(/^No vanishing points found/)).toBeVisible({ timeout: 60_000 });
  await waitForCanvas(page);

  await test.step('and its sheet needs a scale before a walk', async () => {
    await chooseMenuItem(page, 'More', 'AR sketch walk');
    await expect(getPanel(page, 'Scale setup')).toBeVisible();
  });
});
