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
import { saveMenuScreenshots, saveScreenshots } from '../support/screenshots';
import { LONG_PROJECT_NAME, LONG_SHEET_NAME } from './longNames';

test('first run', async ({ page, openApp }) => {
  await openApp({ refusedPermissions: ['camera'] });
  await saveScreenshots(page, 'welcome');
  await continueOffline(page);
  await saveScreenshots(page, 'projects-empty');
  await tapButton(page, 'New project');
  await saveScreenshots(page, 'new-project');
  await tapButton(page, 'Cancel');
  await createProject(page, 'Garden studio');
  await saveScreenshots(page, 'project-empty');
  await tapButton(page, 'New sheet');
  await saveScreenshots(page, 'new-sheet');
  await tapButton(page, 'Camera');
  await saveScreenshots(page, 'new-sheet-camera-refused');
  await tapButton(page, 'Not now');
  const file = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };
  await pickFile(page, file, () => tapButton(page, 'Image file'));
  await expect(getButton(page, 'OK')).toBeVisible();
  await saveScreenshots(page, 'new-sheet-unreadable');
  await tapButton(page, 'OK');
  await tapButton(page, 'Blank paper');
  await page.getByRole('radio', { name: 'A3' }).tap();
  await saveScreenshots(page, 'blank-paper');
});

test('projects and sheets', async ({ page, openApp }) => {
  await openApp();
  await continueOffline(page);
  await createProject(page, LONG_PROJECT_NAME);
  await createImageSheet(page, {
    ...createPlanImage(),
    name: `${LONG_SHEET_NAME}.png`,
  });
  await tapButton(page, 'Back');
  await createBlankSheet(page, { name: 'Site plan', paper: 'A3', scale: '1:200' });
  await tapButton(page, 'Back');
  await chooseMenuItem(page, 'Actions for Site plan', 'Duplicate');
  await saveScreenshots(page, 'project');
  await saveMenuScreenshots(page, 'sheet-menu', 'Actions for Site plan');
  await tapButton(page, 'Back');
  for (const name of ['Garden studio', 'Café fit-out']) {
    await createProject(page, name);
    await tapButton(page, 'Back');
  }
  await saveScreenshots(page, 'projects');
  const deleteProject = () => chooseMenuItem(page, `Actions for ${LONG_PROJECT_NAME}`, 'Delete');
  await saveScreenshots(page, 'projects-undo', {
    enterState: deleteProject,
    leaveState: () => tapButton(page, 'Undo'),
  });
  await deleteProject();
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await tapButton(page, 'Recently deleted');
  await saveScreenshots(page, 'recently-deleted');
  await tapButton(page, 'Back');
  await tapButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search projects' }).fill('tower');
  await saveScreenshots(page, 'projects-no-match');
});

test('settings and upgrade', async ({ page, openApp }) => {
  await openApp({ isReachable: false });
  await continueOffline(page);
  await tapButton(page, 'Settings');
  await saveScreenshots(page, 'settings');
  await tapButton(page, 'Recently deleted');
  await saveScreenshots(page, 'recently-deleted-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Plan');
  await saveScreenshots(page, 'upgrade-offline');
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
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshots(page, 'save-error');
});
