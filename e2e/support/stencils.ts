import type { Page } from '@playwright/test';

import { getPanel } from './canvas';
import { tapButton } from './projects';
import type { ScreenPoint, TouchDriver } from './touchDriver';

/** Needs the library open. The stencil is left selected. */
export async function placeStencil(
  page: Page,
  touch: TouchDriver,
  name: string,
  point: ScreenPoint,
) {
  await getPanel(page, 'Stencils').getByRole('textbox', { name: 'Search stencils' }).fill(name);
  await tapButton(page, name);
  await page.getByText(`to place “${name}”`).waitFor();
  await touch.tap(point);
}
