import { openBlankCanvas, selectTool } from '../support/canvas';
import { test } from '../support/fixtures';
import { chooseMenuItem, tapButton } from '../support/projects';
import { saveScreenshots } from '../support/screenshots';
import { placeStencil } from '../support/stencils';

test('stencils and the lasso', async ({ page, openApp, touch }) => {
  await openApp({ tier: 'plus' });
  await openBlankCanvas(page, { units: 'm', scale: '1:50' });
  await selectTool(page, 'Stencils');
  await saveScreenshots(page, 'stencil-categories');
  await tapButton(page, 'Furniture');
  await saveScreenshots(page, 'stencil-furniture');
  await page.getByRole('textbox', { name: 'Search stencils' }).fill('zeppelin');
  await saveScreenshots(page, 'stencil-no-match');
  await placeStencil(page, touch, 'Double bed', { x: 110, y: 330 });
  await tapButton(page, 'Library');
  await placeStencil(page, touch, 'Single door', { x: 230, y: 330 });
  await saveScreenshots(page, 'stencil-placed');

  await selectTool(page, 'Magic lasso');
  await touch.dragThrough([
    { x: 20, y: 200 },
    { x: 310, y: 200 },
    { x: 310, y: 460 },
    { x: 20, y: 460 },
  ]);
  await touch.pointerDown({ x: 150, y: 330 });
  await touch.pointerMove({ x: 160, y: 360 });
  await touch.pointerMove({ x: 170, y: 400 });
  await saveScreenshots(page, 'lasso-drag');
  await touch.pointerUp();
  await saveScreenshots(page, 'lasso-selection');
  await chooseMenuItem(page, 'Selection actions', 'Move to layer');
  await saveScreenshots(page, 'lasso-layers');
  await tapButton(page, 'Cancel');
  await chooseMenuItem(page, 'Selection actions', 'Save as stencil');
  await page.getByRole('textbox', { name: 'Stencil name' }).fill('Guest room with a long name');
  await tapButton(page, 'Save');
  await selectTool(page, 'Stencils');
  await tapButton(page, 'My stencils');
  await saveScreenshots(page, 'stencil-custom');
});
