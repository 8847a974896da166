import {
  closePanel,
  drawCalibrationLine,
  getScaleChip,
  openLayers,
  runLayerAction,
  selectTool,
  typeLength,
  waitForCanvas,
} from '../support/canvas';
import { test } from '../support/fixtures';
import { createPlanImage } from '../support/planImage';
import {
  chooseMenuItem,
  continueOffline,
  createImageSheet,
  createProject,
  tapButton,
} from '../support/projects';
import { saveMenuScreenshots, saveScreenshots } from '../support/screenshots';
import { LONG_PROJECT_NAME, LONG_SHEET_NAME } from './longNames';

const WAVE = Array.from({ length: 16 }, (_, index) => ({
  x: 50 + index * 10,
  y: 380 + 24 * Math.sin(index / 2),
}));

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await continueOffline(page);
  await createProject(page, LONG_PROJECT_NAME);
  await createImageSheet(page, { ...createPlanImage(), name: `${LONG_SHEET_NAME}.png` });
  await waitForCanvas(page);
});

test('drawing', async ({ page, touch }) => {
  await saveScreenshots(page, 'canvas-first-use');
  await touch.dragThrough(WAVE);
  await tapButton(page, 'Pen settings');
  await saveScreenshots(page, 'canvas-pens');
  await closePanel(page);
  await tapButton(page, 'Color');
  await page.getByRole('radio', { name: 'Red', exact: true }).tap();
  await saveScreenshots(page, 'canvas-swatches');
  await page.getByRole('radio', { name: 'Picker' }).tap();
  await saveScreenshots(page, 'canvas-color-picker');
  await closePanel(page);
  await selectTool(page, 'Eraser');
  await saveScreenshots(page, 'canvas-eraser');
  await saveMenuScreenshots(page, 'canvas-menu', 'More');
  await selectTool(page, 'Measure');
  await saveScreenshots(page, 'canvas-calibrate-start');
  await closePanel(page);
  await saveScreenshots(page, 'canvas-scale-required');
  await selectTool(page, 'Magic lasso');
  await page.getByText(/is part of/).waitFor();
  await saveScreenshots(page, 'upgrade-locked-tool');
});

test('layers', async ({ page, touch }) => {
  await touch.dragThrough(WAVE);
  await openLayers(page);
  await runLayerAction(page, 'Layer 1', 'Duplicate');
  await tapButton(page, 'Hide Layer 1');
  await tapButton(page, 'Add layer');
  await saveScreenshots(page, 'canvas-layers');
  await saveMenuScreenshots(page, 'canvas-layer-menu', 'Actions for Layer 1');
  await runLayerAction(page, LONG_SHEET_NAME, 'Adjust position');
  await saveScreenshots(page, 'canvas-underlay');
});

test('scale', async ({ page, touch }) => {
  await drawCalibrationLine(page, touch, { x: 24, y: 500 }, { x: 366, y: 500 });
  await typeLength(page, `22'5"`);
  await saveScreenshots(page, 'canvas-calibrate');
  await tapButton(page, 'Set scale');
  await getScaleChip(page).tap();
  await saveScreenshots(page, 'canvas-instant-scale');
  await page.getByRole('radio', { name: 'ft', exact: true }).tap();
  await saveScreenshots(page, 'canvas-instant-scale-imperial');
  await page.getByRole('radio', { name: `3/16" = 1'-0"` }).tap();
  await selectTool(page, 'Measure', 'Scale pen');
  await tapButton(page, 'Reset view');
  await touch.drag({ x: 24, y: 240 }, { x: 366, y: 240 });
  await saveScreenshots(page, 'canvas-scale-pen');
});

test('left-handed layout', async ({ page }) => {
  await chooseMenuItem(page, 'More', 'Settings');
  await page.getByRole('switch', { name: 'Left-handed layout' }).first().tap();
  await tapButton(page, 'Back');
  await tapButton(page, 'Dismiss hints');
  await saveScreenshots(page, 'canvas-left-handed');
  await tapButton(page, 'Color');
  await tapButton(page, 'Eyedropper');
  await saveScreenshots(page, 'canvas-left-handed-eyedropper');
});
