import { pickFile } from '../support/files';
import { expect, setPreviewControls, test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import {
  chooseMenuItem,
  continueOffline,
  createBlankSheet,
  createImageSheet,
  createProject,
  getButton,
  tapButton,
} from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

test('first run', async ({ page, openApp }) => {
  await openApp({ refusedPermissions: ['camera'] });
  await saveScreenshots(page, 'welcome');
  await continueOffline(page);
  await saveScreenshots(page, 'projects-empty');
  await createProject(page, 'Garden studio');
  await saveScreenshots(page, 'project-empty', ['phone']);
  await tapButton(page, 'New sheet');
  await saveScreenshots(page, 'new-sheet', ['phone', 'tablet']);
  await tapButton(page, 'Camera');
  await saveScreenshots(page, 'new-sheet-camera-refused', ['phone']);
  await tapButton(page, 'Not now');
  const file = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };
  await pickFile(page, file, () => tapButton(page, 'Image file'));
  await expect(getButton(page, 'OK')).toBeVisible();
  await saveScreenshots(page, 'new-sheet-unreadable', ['phone']);
  await tapButton(page, 'OK');
  await tapButton(page, 'Blank paper');
  await page.getByRole('radio', { name: 'A3' }).tap();
  await saveScreenshots(page, 'blank-paper');
});

test('projects and sheets', async ({ page, openApp }) => {
  await openApp();
  await continueOffline(page);
  await createProject(page, 'Mill Lane park and the old waterworks, phase two');
  await createImageSheet(page, {
    ...createPlanImage(),
    name: 'Survey of the ground floor and the yard.png',
  });
  await tapButton(page, 'Back');
  await createBlankSheet(page, { name: 'Site plan', paper: 'A3', scale: '1:200' });
  await tapButton(page, 'Back');
  await chooseMenuItem(page, 'Actions for Site plan', 'Duplicate');
  await saveScreenshots(page, 'project');
  await tapButton(page, 'Back');
  for (const name of ['Garden studio', 'Café fit-out']) {
    await createProject(page, name);
    await tapButton(page, 'Back');
  }
  await saveScreenshots(page, 'projects');
  await chooseMenuItem(page, 'Actions for Garden studio', 'Delete');
  await saveScreenshots(page, 'projects-undo', ['phone']);
  await tapButton(page, 'Recently deleted');
  await saveScreenshots(page, 'recently-deleted', ['small-phone', 'tablet']);
  await tapButton(page, 'Back');
  await tapButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search projects' }).fill('tower');
  await saveScreenshots(page, 'projects-no-match', ['phone']);
});

test('settings and upgrade', async ({ page, openApp }) => {
  await openApp({ isReachable: false });
  await continueOffline(page);
  await tapButton(page, 'Settings');
  await saveScreenshots(page, 'settings', ['phone', 'tablet']);
  await tapButton(page, 'Plan');
  await saveScreenshots(page, 'upgrade-offline', ['phone']);
  await setPreviewControls(page, { isReachable: true });
  await tapButton(page, 'Try again');
  await saveScreenshots(page, 'upgrade');
});

test('failed save', async ({ page, openApp, touch }) => {
  await openApp();
  await continueOffline(page);
  await createProject(page, 'Garden studio');
  await createBlankSheet(page);
  await getButton(page, 'Undo').waitFor();
  await setPreviewControls(page, { isStorageFull: true });
  await touch.drag({ x: 100, y: 300 }, { x: 300, y: 420 });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshots(page, 'save-error', ['phone']);
});
