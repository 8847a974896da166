import { closePanel, selectTool, typeLength } from '../support/canvas';
import { enterReadings, getNoteField, L_ROOM_READINGS, startRoom } from '../support/drafting';
import { test } from '../support/fixtures';
import { tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';
import { openTemplateCanvas } from '../support/templates';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ tier: 'plus' });
  await openTemplateCanvas(page, 'Site survey', { units: 'ft' });
});

test('site measuring', async ({ page, touch }) => {
  await startRoom(page, touch, { x: 110, y: 280 });
  await saveScreenshots(page, 'room-start');
  await enterReadings(page, L_ROOM_READINGS.slice(0, 4));
  await typeLength(page, `10'3"`);
  await saveScreenshots(page, 'room-measuring');
  await tapButton(page, 'Other angle');
  await saveScreenshots(page, 'room-angle');
  await tapButton(page, 'Back to length');
  await tapButton(page, 'Left');
  await enterReadings(page, [[`14'2"`, 'Up']]);
  await saveScreenshots(page, 'room-closing-error');
  await tapButton(page, 'Close room');
  await saveScreenshots(page, 'room-closed');
  await tapButton(page, 'Correct wall 2');
  await saveScreenshots(page, 'room-correction');
  await closePanel(page);
  await saveScreenshots(page, 'room-tool');
});

test('shapes and notes', async ({ page, touch }) => {
  await selectTool(page, 'Shapes and notes', 'Rectangle');
  await touch.drag({ x: 60, y: 230 }, { x: 200, y: 320 });
  await tapButton(page, 'Exact size');
  await saveScreenshots(page, 'shape-size');
  await closePanel(page);
  await tapButton(page, 'Reset view');
  await tapButton(page, 'Circle');
  await touch.drag({ x: 270, y: 270 }, { x: 300, y: 270 });
  await tapButton(page, 'Line');
  await touch.pointerDown({ x: 60, y: 420 });
  await touch.pointerMove({ x: 150, y: 360 });
  await touch.pointerMove({ x: 204, y: 324 });
  await saveScreenshots(page, 'shape-snapping');
  await touch.pointerUp();
  await tapButton(page, 'Revision cloud');
  await touch.drag({ x: 228, y: 228 }, { x: 314, y: 314 });
  await tapButton(page, 'Arrow');
  await touch.drag({ x: 290, y: 400 }, { x: 275, y: 335 });
  await tapButton(page, 'Note');
  await touch.drag({ x: 90, y: 402 }, { x: 130, y: 440 });
  await getNoteField(page).fill('New oak handrail\nto match existing');
  await saveScreenshots(page, 'note-editor');
  await tapButton(page, 'Done');
  await tapButton(page, 'Stamp');
  await touch.tap({ x: 150, y: 510 });
  await saveScreenshots(page, 'markup');
  await tapButton(page, 'Change');
  await saveScreenshots(page, 'stamp-wording');
});
