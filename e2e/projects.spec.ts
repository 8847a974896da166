import type { Page } from '@playwright/test';

import { pickFile } from './support/files';
import { expect, getPreviewEvents, test } from './support/fixtures';
import { createPlanImage } from './support/planImage';
import {
  chooseMenuItem,
  continueOffline,
  createImageSheet,
  createProject,
  getButton,
  tapButton,
} from './support/projects';

/** Sorted by position, because dragging moves rows without reordering the document. */
function getSheetNames(page: Page) {
  return page
    .getByRole('img', { name: /^Reorder / })
    .evaluateAll((handles) =>
      handles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((handle) => handle.ariaLabel.replace('Reorder ', '')),
    );
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ refusedPermissions: ['camera'] });
  await continueOffline(page);
  await createProject(page, 'Barn');
});

test('the sixth project on the free tier opens Upgrade', async ({ page }) => {
  for (const name of ['Two', 'Three', 'Four', 'Five']) {
    await tapButton(page, 'Back');
    await createProject(page, name);
  }
  await tapButton(page, 'Back');
  await tapButton(page, 'New project');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByText('5 of 5', { exact: true })).toBeVisible();
});

test('a deleted project is restored from Recently deleted after a restart', async ({ page }) => {
  await chooseMenuItem(page, 'Project actions', 'Delete');
  await expect(page.getByText('Create your first project')).toBeVisible();
  await page.reload();
  await tapButton(page, 'Recently deleted');
  await tapButton(page, 'Restore Barn');
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Open Barn')).toBeVisible();
});

test('sheets keep their dragged order and thumbnails after a restart', async ({ page, touch }) => {
  await createImageSheet(page, { ...createPlanImage(), name: 'Survey.jpg' });
  await page.reload();
  await tapButton(page, 'Open Barn');
  await chooseMenuItem(page, 'Actions for Survey', 'Duplicate');
  await expect.poll(() => getSheetNames(page)).toEqual(['Survey', 'Survey copy']);

  const handle = page.getByRole('img', { name: 'Reorder Survey', exact: true });
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await touch.pointerDown({ x: x + 22, y: y + 22 });
  // The row grows once the drag is active.
  await expect.poll(async () => (await handle.boundingBox()).x).toBeGreaterThan(x + 1);
  for (const offset of [60, 110, 170]) await touch.pointerMove({ x: x + 22, y: y + offset });
  const otherHandle = page.getByRole('img', { name: 'Reorder Survey copy' });
  await expect.poll(async () => (await otherHandle.boundingBox()).y).toBeLessThan(y + 10);
  await touch.pointerUp();
  await expect.poll(() => getPreviewEvents(page)).toContain('haptics:reorder');
  // Changes are stored in order, so the finished copy shows that the reorder is stored.
  await chooseMenuItem(page, 'Project actions', 'Duplicate');
  await expect(page.getByText('Created “Barn copy”.')).toBeVisible();

  await page.reload();
  await tapButton(page, 'Open Barn');
  await expect.poll(() => getSheetNames(page)).toEqual(['Survey copy', 'Survey']);
  await expect(page.getByRole('img', { name: 'Preview of Survey', exact: true })).toBeVisible();
});

test('a refused camera links to the system settings', async ({ page }) => {
  await tapButton(page, 'New sheet');
  await tapButton(page, 'Camera');
  await expect(page.getByRole('dialog', { name: 'Camera access is off' })).toBeVisible();
  await tapButton(page, 'Open Settings');
  await expect.poll(() => getPreviewEvents(page)).toContain('permissions:openSystemSettings');
});

test('an unreadable image is refused with its cause', async ({ page }) => {
  const file = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') };
  await tapButton(page, 'New sheet');
  await pickFile(page, file, () => tapButton(page, 'Image file'));
  await expect(page.getByText("isn't a JPEG, PNG, WebP or HEIC image")).toBeVisible();
  await tapButton(page, 'OK');
  await tapButton(page, 'Close');
  await expect(page.getByText('Add your first sheet')).toBeVisible();
});
