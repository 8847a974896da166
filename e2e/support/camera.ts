import { expect, type Page } from '@playwright/test';

import { selectTool, typeLength, waitForCanvas } from './canvas';
import { chooseMenuItem, continueOffline, createProject, getButton, tapButton } from './projects';
import { readStoredValues } from './storage';
import type { ScreenPoint, TouchDriver } from './touchDriver';

const ROOM_LINES = [
  [60, 250, 330, 250],
  [330, 250, 330, 520],
  [330, 520, 230, 520],
  [160, 520, 60, 520],
  [60, 520, 60, 250],
  [60, 380, 200, 380],
];

/** From Welcome to the finder, in a new project, "Studio". */
export async function openPerspectiveFinder(page: Page) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await tapButton(page, 'New sheet');
  await tapButton(page, 'AR perspective finder');
}

/** Taps the shutter, and waits for the new sheet's canvas. */
export async function captureSheet(page: Page, shutterLabel: string) {
  await tapButton(page, shutterLabel);
  await expect(getButton(page, shutterLabel)).toBeHidden({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: /^AR / })).toBeHidden({ timeout: 60_000 });
  await waitForCanvas(page);
}

/** Draws a room with a door in its bottom wall. */
export async function drawRoom(touch: TouchDriver) {
  for (const [x1, y1, x2, y2] of ROOM_LINES) await touch.drag({ x: x1, y: y1 }, { x: x2, y: y2 });
}

export async function openSketchWalk(page: Page) {
  await chooseMenuItem(page, 'More', 'AR sketch walk');
  await getButton(page, 'Close').tap({ trial: true });
}

/** Needs the Rectify photo panel on its first step. */
export async function submitWallSize(page: Page, width: string, height: string) {
  await tapButton(page, 'Enter size');
  await typeLength(page, width);
  await tapButton(page, 'Next');
  await typeLength(page, height);
  await tapButton(page, 'Rectify');
  await expect(page.getByText(/^True to scale/)).toBeVisible({ timeout: 60_000 });
}

export async function dragRuler(
  page: Page,
  touch: TouchDriver,
  start: ScreenPoint,
  end: ScreenPoint,
) {
  await selectTool(page, 'Measure', 'Scale ruler');
  await touch.drag(start, end);
}

/** Waits until a sheet with a perspective guide is saved, and returns the guide's points. */
export async function readSavedVanishingPoints(page: Page): Promise<ScreenPoint[]> {
  const readPoints = async () =>
    /"vanishingPoints":(\[.*?\])/.exec((await readStoredValues(page)).join())?.[1];
  await expect.poll(readPoints).toBeDefined();
  return JSON.parse(await readPoints());
}
