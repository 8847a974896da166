import { expect, type Page } from '@playwright/test';

import { waitForCanvas } from './canvas';
import { pickFile } from './files';
import { continueOffline, createProject, getButton, tapButton } from './projects';

const BOX_FACES = [
  [0, 3, 2, 1],
  [4, 5, 6, 7],
  [0, 1, 5, 4],
  [1, 2, 6, 5],
  [2, 3, 7, 6],
  [3, 0, 4, 7],
];

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

/** Each box is its minimum and its maximum corner, with z up. */
export function createObjFile(name: string, boxes: number[][]) {
  const lines = boxes.flatMap(([x0, y0, z0, x1, y1, z1]) => [
    ...[z0, z1].flatMap((z) =>
      [`${x0} ${y0}`, `${x1} ${y0}`, `${x1} ${y1}`, `${x0} ${y1}`].map((xy) => `v ${xy} ${z}`),
    ),
    // A negative index counts back from the last vertex.
    ...BOX_FACES.map((face) => `f ${face.map((index) => index - 8).join(' ')}`),
  ]);
  return createTextFile(name, ['mtllib missing.mtl', ...lines].join('\n'));
}

/** A solid of 10 × 6 × 3 m, in millimeters. */
export const createBoxFile = () => createObjFile('Box.obj', [[0, 0, 0, 10_000, 6000, 3000]]);

/** In meters. */
export const createHouseFile = () =>
  createObjFile('Garden house.obj', [
    [0, 0, 0, 12, 8, 0.3],
    [0, 0, 3, 12, 8, 3.3],
    [0, 2, 0.3, 0.3, 8, 3],
    [0.3, 7.7, 0.3, 12, 8, 3],
    [0.3, 2, 0.3, 3, 2.3, 3],
    [7, 2, 0.3, 7.3, 7.7, 3],
    [11.5, 0.2, 0.3, 11.8, 0.5, 3],
    [0, 2, 3.3, 7.3, 8, 6],
  ]);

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
