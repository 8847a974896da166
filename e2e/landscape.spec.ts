import { openBlankCanvas, selectTool } from './support/canvas';
import { expect, test } from './support/fixtures';
import { continueOffline, getButton, tapButton } from './support/projects';

test.use({ viewport: { width: 640, height: 360 } });

test.beforeEach(({ openApp }) => openApp());

test('a first project can be created without scrolling', async ({ page }) => {
  await continueOffline(page);
  await expect(getButton(page, 'New project')).toBeInViewport({ ratio: 1 });
});

test("a keypad's submit keys are on the screen", async ({ page, touch }) => {
  await openBlankCanvas(page);
  await selectTool(page, 'Measure', 'Measure a room');
  await touch.tap({ x: 450, y: 150 });
  await expect(getButton(page, 'Right')).toBeInViewport({ ratio: 1 });
});

test("a long menu's last item is on the screen", async ({ page }) => {
  await openBlankCanvas(page);
  await tapButton(page, 'More');
  await expect(page.getByRole('menuitem').last()).toBeInViewport({ ratio: 1 });
});
