import { readPdfText } from '@/testing/poppler';

import {
  closePanel,
  getPanel,
  getReadout,
  openBlankCanvas,
  selectTool,
  typeLength,
  waitForCanvas,
} from './support/canvas';
import { enterReadings, getNoteField, L_ROOM_READINGS, startRoom } from './support/drafting';
import { openExport, shareAs } from './support/export';
import { expect, test } from './support/fixtures';
import { openSheet, tapButton } from './support/projects';
import { leaveCanvasAndRestart } from './support/restart';
import { placeStencil } from './support/stencils';
import { openTemplateCanvas } from './support/templates';

const FIRST_CORNER = { x: 110, y: 280 };
/** Closing the panel leaves the view in which the room fills the space above it. */
const ROOM_CENTER = { x: 195, y: 230 };

test('measures an L-shaped room and shares its exact area', async ({ page, touch, openApp }) => {
  await openApp({ tier: 'plus' });
  await openTemplateCanvas(page, 'Site survey', { units: 'ft' });
  await startRoom(page, touch, FIRST_CORNER);
  await enterReadings(page, L_ROOM_READINGS);
  await expect(getPanel(page, 'Measure a room')).toContainText('Area 199.19 ft²');
  await closePanel(page);

  await selectTool(page, 'Stencils');
  await placeStencil(page, touch, 'Single door', { x: 150, y: 290 });
  await selectTool(page, 'Shapes and notes', 'Note');
  await touch.drag(ROOM_CENTER, { x: 150, y: 400 });
  await getNoteField(page).fill('Oak floor\nto be kept');
  await tapButton(page, 'Done');

  await openExport(page);
  const actual = readPdfText((await shareAs(page, 'PDF')).bytes);
  for (const expected of ['199.19 ft²', `16'-6"`, `14'-3"`, 'Oak floor', 'to be kept']) {
    expect(actual).toContain(expected);
  }
});

test('continues a half-measured room after a restart', async ({ page, touch, openApp }) => {
  await openApp();
  await openBlankCanvas(page);
  await startRoom(page, touch, FIRST_CORNER);
  await enterReadings(page, [
    ['4', 'Right'],
    ['3', 'Down'],
    ['5', 'Left'],
  ]);
  await leaveCanvasAndRestart(page);
  await openSheet(page, 'Studio', 'Sheet 1');
  await waitForCanvas(page);

  await selectTool(page, 'Measure', 'Measure a room');
  await touch.tap({ x: 220, y: 380 });
  await enterReadings(page, [['3', 'Up']]);
  await tapButton(page, 'Readings');
  await tapButton(page, 'Correct wall 1');
  await typeLength(page, '5');
  await tapButton(page, 'Save');
  await expect(getPanel(page, 'Measure a room')).toContainText('Area 15.00 m²');
});

test('gives a rectangle typed sizes', async ({ page, touch, openApp }) => {
  await openApp();
  await openBlankCanvas(page);
  await selectTool(page, 'Shapes and notes', 'Rectangle');
  await touch.drag({ x: 80, y: 220 }, { x: 240, y: 330 });
  await tapButton(page, 'Exact size');
  await typeLength(page, '4');
  await tapButton(page, 'Set width');
  await typeLength(page, '275 cm');
  await tapButton(page, 'Set height');
  await expect(getReadout(page)).toHaveText('4.00 m × 2.75 m');
});
