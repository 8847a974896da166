'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS, SPACING } from '@/constants/theme';
import { createInkPaint } from '@/rendering/drawPath';
import type { Bounds, ScreenPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

export const READOUT_TEXT_SIZE = 14;

const PILL_HEIGHT = 30;
/** From the anchor to the pill's center, which clears a dimension's own label. */
const LIFT = 36;

/** Draws an empty pill above `anchor`, in screen coordinates and within `area`. Returns its center. */
export function drawReadoutPill(
  canvas: SkCanvas,
  textWidth: number,
  anchor: ScreenPoint,
  area: Bounds,
): ScreenPoint {
  const width = textWidth + 2 * SPACING.md;
  const x = clamp(anchor.x, area.minX + width / 2, area.maxX - width / 2);
  const y = clamp(anchor.y - LIFT, area.minY + PILL_HEIGHT / 2, area.maxY - PILL_HEIGHT / 2);
  const paint = createInkPaint({ color: COLORS.surface, opacity: 1, blend: 'normal' });
  const rect = { x: x - width / 2, y: y - PILL_HEIGHT / 2, width, height: PILL_HEIGHT };
  canvas.drawRRect({ rect, rx: PILL_HEIGHT / 2, ry: PILL_HEIGHT / 2 }, paint);
  paint.dispose();
  return { x, y };
}
