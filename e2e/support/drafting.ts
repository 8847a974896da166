import type { Page } from '@playwright/test';

import { selectTool, typeLength } from './canvas';
import { tapButton } from './projects';
import type { ScreenPoint, TouchDriver } from './touchDriver';

/** 16'-6" × 14'-3" less a corner of 6'-3" × 5'-9": 199.1875 ft². */
export const L_ROOM_READINGS = [
  [`16'6"`, 'Right'],
  [`8'6"`, 'Down'],
  [`6'3"`, 'Left'],
  [`5'9"`, 'Down'],
  [`10'3"`, 'Left'],
  [`14'3"`, 'Up'],
];

export async function startRoom(page: Page, touch: TouchDriver, firstCorner: ScreenPoint) {
  await selectTool(page, 'Measure', 'Measure a room');
  await touch.tap(firstCorner);
}

export async function enterReadings(page: Page, readings: string[][]) {
  for (const [length, direction] of readings) {
    await typeLength(page, length);
    await tapButton(page, direction);
  }
}

export const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Note text' });
