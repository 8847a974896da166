import { expect, type Page } from '@playwright/test';

import { waitForCanvas } from './canvas';
import { pickFile } from './files';
import { continueOffline, createProject, getButton, tapButton } from './projects';

const BOX_FACES = ['1 4 3 2', '5 6 7 8', '1 2 6 5', '2 3 7 6', '3 4 8 7', '4 1 5 8'];

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

/** A solid of 10 × 6 × 3 m, in millimeters with z up. */
export function createBoxFile() {
  const footprint = ['0 0', '10000 0', '10000 6000', '0 6000'];
  const vertices = [0, 3000].flatMap((z) => footprint.map((corner) => `v ${corner} ${z}`));
  const lines = ['mtllib box.mtl', ...vertices, ...BOX_FACES.map((face) => `f ${face}`)];
  return createTextFile('Box.obj', lines.join('\n'));
}

export const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).tap();

/** From Welcome to the 3D model view, in a new project, "Studio". */
export async function openModel(page: Page, file: Parameters<typeof pickFile>[1]) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await tapButton(page, 'New sheet');
  await pickFile(page, file, () => tapButton(page, '3D model'));
}

export async function freezeView(page: Page) {
  await tapButton(page, 'Freeze view');
  await expect(getButton(page, 'Fit model')).toBeHidden({ timeout: 90_000 });
  await waitForCanvas(page);
}
