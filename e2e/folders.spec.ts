import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  continueOffline,
  createProject,
  getButton,
  tapButton,
} from './support/projects';
import { DEVICES, emulateDevice } from './support/screenshots';
import { submitFolderName } from './support/sync';

async function fileProject(page, openApp) {
  await openApp({ tier: 'pro' });
  await continueOffline(page);
  await createProject(page, 'Barn');
  await tapButton(page, 'Back');
  await tapButton(page, 'New folder');
  await submitFolderName(page, 'Clients');
  await chooseMenuItem(page, 'Actions for Barn', 'Move to folder');
  await tapButton(page, 'Clients');
  await expect(getButton(page, 'Open Barn')).toBeHidden();
}

test('deleting a renamed folder keeps its project', async ({ page, openApp }) => {
  await fileProject(page, openApp);
  await chooseMenuItem(page, 'Actions for folder Clients', 'Rename');
  await submitFolderName(page, 'Archive', 'Rename');
  await tapButton(page, 'Open folder Archive');
  await chooseMenuItem(page, 'Folder actions', 'Delete');
  await tapButton(page, 'Delete folder');
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await expect(getButton(page, 'Open Barn')).toBeVisible();
});

test('"Move to folder" stays open when the device turns', async ({ page, openApp }) => {
  await fileProject(page, openApp);
  await createProject(page, 'Mews');
  await tapButton(page, 'Back');
  await chooseMenuItem(page, 'Actions for Mews', 'Move to folder');
  await emulateDevice(page, DEVICES['phone-landscape']);
  await tapButton(page, 'Clients');
  await expect(page.getByText('Moved “Mews” to “Clients”.')).toBeVisible();
});

test('after a downgrade a folder opens, and its project can move out', async ({
  page,
  openApp,
}) => {
  await fileProject(page, openApp);
  await openApp({ tier: 'free' });
  await expect(getButton(page, 'New folder').getByLabel('Locked')).toBeVisible();
  await tapButton(page, 'Open folder Clients');
  await chooseMenuItem(page, 'Actions for Barn', 'Remove from folder');
  await expect(page.getByText('This folder is empty')).toBeVisible();
});
