'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS, SPACING } from '@/constants/theme';
import { doBoundsIntersect } from '@/core/geometry/bounds';
import { createInkPaint } from '@/rendering/drawPath';
import type { Bounds, ScreenPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

export const READOUT_TEXT_SIZE = 14;

const PILL_HEIGHT = 30;
/** From the anchor to the pill's center, which clears a dimension's own label. */
const LIFT = 36;

/**
 * Draws an empty pill above `anchor`, in screen coordinates and within `area`, or below `obstacle`
 * where that would cover it. Returns its center.
 */
export function drawReadoutPill(
  canvas: SkCanvas,
  textWidth: number,
  anchor: ScreenPoint,
  area: Bounds,
  obstacle?: Bounds,
): ScreenPoint {
  const width = textWidth + 2 * SPACING.md;
  const x = clamp(anchor.x, area.minX + width / 2, area.maxX - width / 2);
  const top = clamp(anchor.y - LIFT - PILL_HEIGHT / 2, area.minY, area.maxY - PILL_HEIGHT);
  const bounds = { minX: x - width / 2, minY: top, maxX: x + width / 2, maxY: top + PILL_HEIGHT };
  const isCovered = obstacle && doBoundsIntersect(bounds, obstacle);
  const y = (isCovered ? obstacle.maxY + SPACING.xs : top) + PILL_HEIGHT / 2;
  const paint = createInkPaint({ color: COLORS.surface, opacity: 1, blend: 'normal' });
  const rect = { x: x - width / 2, y: y - PILL_HEIGHT / 2, width, height: PILL_HEIGHT };
  canvas.drawRRect({ rect, rx: PILL_HEIGHT / 2, ry: PILL_HEIGHT / 2 }, paint);
  paint.dispose();
  return { x, y };
}
