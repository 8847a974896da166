import type { Page } from '@playwright/test';

import {
  chooseMenuItem,
  continueOffline,
  createBlankSheet,
  createImageSheet,
  createProject,
  getButton,
} from './projects';
import type { ScreenPoint, TouchDriver } from './touchDriver';

const KEY_LABELS = {
  '.': 'Decimal point',
  "'": 'Feet',
  '"': 'Inches',
  '/': 'Fraction bar',
  ' ': 'Space',
};
const UNIT_KEY_LABELS = { m: 'Meters', cm: 'Centimeters', mm: 'Millimeters' };

export const getScaleChip = (page: Page) => page.getByRole('button', { name: /^Scale: / });

export const getReadout = (page: Page) => page.getByRole('status');

export const getPanel = (page: Page, name: string) =>
  page.getByRole('dialog', { name, exact: true });

/** Resolves once the screen's transition has ended, so that touches land where they are aimed. */
export async function waitForCanvas(page: Page) {
  await getScaleChip(page).tap({ trial: true });
}

/** From Welcome to a blank sheet of a new project, "Studio". */
export async function openBlankCanvas(page: Page, sheet?: Parameters<typeof createBlankSheet>[1]) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await createBlankSheet(page, sheet);
  await waitForCanvas(page);
}

/** From Welcome to a sheet made from an image, in a new project, "Studio". */
export async function openImageCanvas(page: Page, file: Parameters<typeof createImageSheet>[1]) {
  await continueOffline(page);
  await createProject(page, 'Studio');
  await createImageSheet(page, file);
  await waitForCanvas(page);
}

/** `group` is a tool bar button, such as "Measure", and `tool` one of the buttons that it shows. */
export async function selectTool(page: Page, group: string, tool?: string) {
  const groupButton = getButton(page.getByRole('toolbar', { name: 'Tools', exact: true }), group);
  if ((await groupButton.getAttribute('aria-selected')) !== 'true') await groupButton.tap();
  if (tool) await getButton(page, tool).tap();
}

export async function openLayers(page: Page) {
  await getButton(page, 'Layers').tap();
  await getButton(page, 'Close panel').tap({ trial: true });
}

export async function closePanel(page: Page) {
  await getButton(page, 'Close panel').tap();
}

/** Needs the Layers panel open. */
export function runLayerAction(page: Page, layerName: string, action: string) {
  return chooseMenuItem(page, `Actions for ${layerName}`, action);
}

/** Types a length such as `2`, `345 cm` or `16'5 1/2"` on the open length keypad. */
export async function typeLength(page: Page, text: string) {
  const [, characters, units] = /^(.*?)(?: (m|cm|mm))?$/.exec(text);
  await getButton(page, 'Backspace').waitFor();
  const systemKey = getButton(page, /['"/]/.test(text) ? 'Feet and inches' : 'Metric');
  if ((units || /['"/]/.test(text)) && (await systemKey.isVisible())) await systemKey.tap();
  for (const character of characters)
    await getButton(page, KEY_LABELS[character] ?? character).tap();
  if (units) await getButton(page, UNIT_KEY_LABELS[units]).tap();
}

/** Opens Scale setup and draws the calibration line, which brings up the keypad. */
export async function drawCalibrationLine(
  page: Page,
  touch: TouchDriver,
  start: ScreenPoint,
  end: ScreenPoint,
) {
  await getScaleChip(page).tap();
  await page.getByRole('radio', { name: 'Calibrate' }).tap();
  await page.getByText('Drag across a known length').waitFor();
  await touch.drag(start, end);
}

/** The drawing keeps its zoom, but pans if the keypad would cover the line. */
export async function calibrate(
  page: Page,
  touch: TouchDriver,
  start: ScreenPoint,
  end: ScreenPoint,
  length: string,
) {
  await drawCalibrationLine(page, touch, start, end);
  await typeLength(page, length);
  await getButton(page, 'Set scale').tap();
}
