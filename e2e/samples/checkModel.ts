import { expect } from '@playwright/test';

import { getReadout } from '../support/canvas';
import { openModel } from '../support/models';
import { chooseOption, tapButton } from '../support/projects';
import type { SampleCheck } from './SampleCheck';

interface ExpectedModel {
  m_per_unit: number | null;
  assumed_m_per_unit?: number;
  up_axis: 'Y' | 'Z';
  /** In the file's axes. */
  bounding_box_m: { size: [number, number, number] };
}

const UNIT_LABELS = { 1: 'm', 0.001: 'mm' };
/** Half of the last digit shown, plus the manifest's own rounding. */
const TOLERANCE_METERS = 0.0051;

/** Compares the size that the app shows with the manifest's bounding box. */
export const checkModel: SampleCheck<ExpectedModel> = async ({ path, expected }, { page }) => {
  await openModel(page, path);
  await expect(page.getByRole('img', { name: 'Model view' })).toBeVisible();
  if (expected.m_per_unit === null) {
    await chooseOption(page, UNIT_LABELS[expected.assumed_m_per_unit]);
    await chooseOption(page, `${expected.up_axis} is up`);
  } else {
    await tapButton(page, 'Units and size');
  }

  const [x, y, z] = expected.bounding_box_m.size;
  const expectedSize = expected.up_axis === 'Z' ? [x, y, z] : [x, z, y];
  const actualSize = (await getReadout(page).innerText()).match(/[\d.]+(?= m)/g).map(Number);
  expectedSize.forEach((length, index) =>
    expect(Math.abs(actualSize[index] - length)).toBeLessThan(TOLERANCE_METERS),
  );
};
