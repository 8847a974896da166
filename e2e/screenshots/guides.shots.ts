import { closePanel, openBlankCanvas, selectTool } from '../support/canvas';
import { test } from '../support/fixtures';
import { tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ tier: 'pro' });
  await openBlankCanvas(page);
});

test('pens and instruments', async ({ page, touch }) => {
  await tapButton(page, 'Pen settings');
  await saveScreenshots(page, 'guides-pens');
  await closePanel(page);

  await selectTool(page, 'Measure', 'Super ruler');
  await touch.drag({ x: 342, y: 439 }, { x: 344, y: 360 }, 2);
  await touch.pointerDown({ x: 42, y: 382 });
  await touch.pointerMove({ x: 230, y: 330 });
  await saveScreenshots(page, 'guides-ruler');
  await touch.pointerUp();

  await tapButton(page, 'Triangle');
  await saveScreenshots(page, 'guides-triangle');

  await tapButton(page, 'Protractor');
  await touch.pointerDown({ x: 355, y: 392 });
  await touch.pointerMove({ x: 350, y: 350 });
  await touch.pointerMove({ x: 115, y: 253 });
  await saveScreenshots(page, 'guides-protractor');
  await touch.pointerUp();
});

test('perspective', async ({ page, touch }) => {
  await selectTool(page, 'Measure', 'Perspective');
  await touch.drag({ x: 195, y: 400 }, { x: 195, y: 540 }, 2);
  for (const y of [400, 540]) {
    for (const x of [90, 300]) await touch.drag({ x: 195, y }, { x, y: 320 + (y - 320) * 0.6 }, 2);
  }
  await saveScreenshots(page, 'guides-two-point');
  await tapButton(page, 'Three-point');
  await saveScreenshots(page, 'guides-three-point');
  await tapButton(page, 'Isometric');
  await saveScreenshots(page, 'guides-isometric');
});
