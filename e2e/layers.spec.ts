import { getPanel, openBlankCanvas, openLayers, runLayerAction } from './support/canvas';
import { expect, test } from './support/fixtures';
import { isDark, readScreenPixels } from './support/pixels';
import { tapButton } from './support/projects';

const INK_REGION = { x: 60, y: 230, width: 200, height: 40 };

const countInkPixels = async (page) =>
  (await readScreenPixels(page)).countPixels(INK_REGION, isDark);
const getRows = (page) => getPanel(page, 'Layers').getByRole('radio');

async function getCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openBlankCanvas(page);
});

test('fades a layer with one opacity drag, which one undo reverts', async ({ page, touch }) => {
  await tapButton(page, 'Brush');
  await touch.drag({ x: 60, y: 250 }, { x: 260, y: 250 });
  await openLayers(page);
  const center = await getCenter(page.getByRole('slider', { name: 'Layer opacity' }));
  await touch.drag(center, { x: 20, y: center.y });
  await expect(getRows(page)).toHaveText([/Normal · 0%/]);
  await expect.poll(() => countInkPixels(page)).toBe(0);

  await tapButton(page, 'Undo');
  await expect(getRows(page)).toHaveText([/Normal · 100%/]);
  await expect.poll(() => countInkPixels(page)).toBeGreaterThan(100);
});

test('merges into the layer that a drag has put below', async ({ page, touch }) => {
  await openLayers(page);
  await tapButton(page, 'Add layer');
  await expect(getRows(page)).toHaveText([/Layer 2/, /Layer 1/]);
  const handle = page.getByLabel('Reorder Layer 1');
  const start = await getCenter(handle);
  const restingBox = await handle.boundingBox();
  await touch.pointerDown(start);
  // A held row grows slightly once it can be dragged.
  await expect.poll(() => handle.boundingBox()).not.toEqual(restingBox);
  for (let offset = 10; offset <= 120; offset += 10) {
    await touch.pointerMove({ x: start.x, y: start.y - offset });
  }
  await touch.pointerUp();
  await expect(getRows(page)).toHaveText([/Layer 1/, /Layer 2/]);

  await runLayerAction(page, 'Layer 1', 'Merge down');
  await expect(getRows(page)).toHaveText([/Layer 2/]);
});

test('closes the panel when its header is dragged down', async ({ page, touch }) => {
  await openLayers(page);
  const start = await getCenter(page.getByRole('heading', { name: 'Layers' }));
  await touch.drag(start, { x: start.x, y: start.y + 140 });
  await expect(getPanel(page, 'Layers')).toBeHidden();
});
