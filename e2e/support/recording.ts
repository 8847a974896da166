import type { Page } from '@playwright/test';

import { getButton, tapButton } from './projects';
import type { TouchDriver } from './touchDriver';

/** Records three horizontal lines, from the top down, and stops once they are stored. */
export async function recordLines(page: Page, touch: TouchDriver) {
  await tapButton(page, 'Record');
  for (const y of [220, 300, 380]) await touch.drag({ x: 60, y }, { x: 300, y });
  await tapButton(page, 'Stop recording');
  await page.getByText('Recording saved.').waitFor();
}

/** Needs the Playback screen open. Pauses at `fraction` of the recording. */
export async function seekPlayback(page: Page, fraction: number) {
  await getButton(page, 'Share video').tap({ trial: true });
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: 5 + (width - 10) * fraction, y: height / 2 } });
}
