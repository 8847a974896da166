'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { projectPolygon, type CameraPose, type Lens } from '@/core/camera/projection';
import { rotateVector, type Vector3 } from '@/core/camera/vectors';
import type { Coordinates } from '@/types/primitives';

import { drawPolylines } from './drawPolylines';

/** The grid lines a box around the user: its floor, and its four sides. In meters. */
const BOX_RADIUS = 12;
const BOX_HEIGHT = 24;
const FLOOR_SPACING = 1;
const SIDE_SPACING = 3;

/** Draws the horizon and a grid that is level and plumb in the world. */
export function drawGravityGrid(canvas: SkCanvas, pose: CameraPose, lens: Lens): void {
  const grid: Coordinates[] = [];
  const horizon: Coordinates[] = [];
  for (let sideIndex = 0; sideIndex < 4; sideIndex++) {
    const angleRadians = (sideIndex * Math.PI) / 2;
    const projectLine = (start: Vector3, end: Vector3): Coordinates =>
      projectPolygon(pose, lens, [
        rotateVector(start, 2, angleRadians),
        rotateVector(end, 2, angleRadians),
      ]);
    const projectLevelLine = (z: number): Coordinates =>
      projectLine([-BOX_RADIUS, BOX_RADIUS, z], [BOX_RADIUS, BOX_RADIUS, z]);

    for (let x = -BOX_RADIUS; x < BOX_RADIUS; x += FLOOR_SPACING) {
      if (sideIndex < 2) grid.push(projectLine([x, -BOX_RADIUS, 0], [x, BOX_RADIUS, 0]));
      if (x % SIDE_SPACING === 0)
        grid.push(projectLine([x, BOX_RADIUS, 0], [x, BOX_RADIUS, BOX_HEIGHT]));
    }
    for (let z = 0; z <= BOX_HEIGHT; z += SIDE_SPACING) grid.push(projectLevelLine(z));
    horizon.push(projectLevelLine(pose.position[2]));
  }
  drawPolylines(canvas, grid, { color: COLORS.onPrimary, opacity: 0.8, width: 1 });
  drawPolylines(canvas, horizon, { color: COLORS.measurement, opacity: 1, width: 2 });
}
