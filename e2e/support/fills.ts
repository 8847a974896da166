import { expect, type Page } from '@playwright/test';

import { chooseOption, getButton, tapButton } from './projects';
import type { ScreenPoint, TouchDriver } from './touchDriver';

/** Opens the panel of the fill at `point` once it exists, and names the fill. */
export async function nameFill(page: Page, touch: TouchDriver, point: ScreenPoint, name: string) {
  await expect(getButton(page, 'Area schedule')).toBeVisible();
  await touch.tap(point);
  await page.getByRole('button', { name: /^Name/ }).tap();
  await page.getByRole('textbox', { name: 'Area name' }).fill(name);
  await tapButton(page, 'Save name');
  await expect(getButton(page, 'Save name')).toBeHidden();
}

/** From the canvas to a new, empty palette that is ready for swatches. */
export async function createPalette(page: Page, name: string) {
  await tapButton(page, 'Color');
  await chooseOption(page, 'Palettes');
  await tapButton(page, 'New palette');
  await page.getByRole('textbox', { name: 'Palette name' }).fill(name);
  await tapButton(page, 'Create');
  await expect(getButton(page, 'Create')).toBeHidden();
}

/** The four sides of a box on the screen. */
export function getBoxSides(left: number, top: number, right: number, bottom: number) {
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return corners.map((corner, index) => [corner, corners[(index + 1) % 4]] as const);
}
