'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getAngle } from '@/core/geometry/points';
import { getHorizonAngle } from '@/core/guides/perspectiveAxes';
import { getPerspectiveGrid } from '@/core/guides/perspectiveGrid';
import { getPerspectiveHandles } from '@/core/guides/perspectiveHandles';
import { getScreenPoint } from '@/core/viewport/viewport';
import type { PerspectiveGuide } from '@/types/document';
import type { Bounds, Size, Viewport } from '@/types/geometry';

import { drawDisc, drawGuideLines, drawHandle } from './guidePainting';

/** One color per axis, shared by its lines and its handle. */
const AXIS_COLORS = [COLORS.primary, COLORS.measurementOnPaper, '#a8552f'];
const CROSS_ICON = [
  [-6, 0, 6, 0],
  [0, -6, 0, 6],
];
const ARROW_ICON = [
  [-5, 0, 6, 0],
  [1.5, -4.5, 6, 0, 1.5, 4.5],
];
const HORIZON_ICON = [
  [-4, -3, 0, -7, 4, -3],
  [-4, 3, 0, 7, 4, 3],
];

/** Draws the grid, the horizon and the vanishing points in screen coordinates. */
export function drawPerspectiveGrid(
  canvas: SkCanvas,
  guide: PerspectiveGuide,
  viewport: Viewport,
  size: Size,
): void {
  const { axes, horizon } = getPerspectiveGrid(guide, viewport, size);
  axes.forEach((lines, index) => drawGuideLines(canvas, lines, AXIS_COLORS[index], 0.28, 0.8));
  drawGuideLines(canvas, horizon, COLORS.control, 0.7, 1.4);
  guide.vanishingPoints.forEach((point, index) =>
    drawDisc(canvas, getScreenPoint(viewport, point), 4, AXIS_COLORS[index], 1),
  );
}

/** The handle of a vanishing point off screen is an arrow that points at it. */
export function drawPerspectiveHandles(
  canvas: SkCanvas,
  guide: PerspectiveGuide,
  viewport: Viewport,
  area: Bounds,
): void {
  for (const { target, point, gain } of getPerspectiveHandles(guide, viewport, area)) {
    if (target === 'horizon') {
      drawHandle(
        canvas,
        point,
        getHorizonAngle(guide) + viewport.angleRadians,
        COLORS.control,
        HORIZON_ICON,
      );
    } else if (gain === 1) {
      drawHandle(canvas, point, 0, AXIS_COLORS[target], CROSS_ICON);
    } else {
      const direction = getAngle(point, getScreenPoint(viewport, guide.vanishingPoints[target]));
      drawHandle(canvas, point, direction, AXIS_COLORS[target], ARROW_ICON);
    }
  }
}
