import { expect } from '@playwright/test';

import { createLens, TYPICAL_FOCAL_LENGTH_MM } from '@/core/camera/projection';
import { getDotProduct3D, normalizeVector } from '@/core/camera/vectors';

import { readSavedVanishingPoints } from '../support/camera';
import { openImageCanvas } from '../support/canvas';
import { chooseMenuItem } from '../support/projects';
import type { SampleCheck } from './SampleCheck';

const MAX_SIDE_PX = 8192;
const MAX_ERROR_DEGREES = 3;

interface Expected {
  displayed_size_px: [number, number];
  focal_length_35mm?: number;
  vanishing_points: { point_px: [number, number] }[];
}

/** Compares the directions from the camera to the detected points with those to the manifest's. */
export const checkVanishingPoints: SampleCheck<Expected> = async ({ path, expected }, { page }) => {
  await openImageCanvas(page, path);
  await chooseMenuItem(page, 'More', 'Find perspective');
  await expect(page.getByText(/^Found \d vanishing/)).toBeVisible({ timeout: 60_000 });
  const actualPoints = await readSavedVanishingPoints(page);

  const [width, height] = expected.displayed_size_px;
  const importScale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const lens = createLens({ width, height }, expected.focal_length_35mm ?? TYPICAL_FOCAL_LENGTH_MM);
  const getRay = (x, y) => normalizeVector([x - width / 2, y - height / 2, lens.focalLengthPx]);
  const actualRays = actualPoints.map(({ x, y }) => getRay(x / importScale, y / importScale));
  const errors = expected.vanishing_points.map(({ point_px: [x, y] }) => {
    const cosines = actualRays.map((ray) => Math.abs(getDotProduct3D(ray, getRay(x, y))));
    return (Math.acos(Math.min(1, Math.max(...cosines))) * 180) / Math.PI;
  });
  console.log(
    `Vanishing point errors: ${errors.map((error) => `${error.toFixed(2)}°`).join(', ')}`,
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_ERROR_DEGREES);
};
