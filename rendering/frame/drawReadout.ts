import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS, SPACING } from '@/constants/theme';
import { createInkPaint } from '@/rendering/drawPath';
import { drawText, measureTextWidth } from '@/rendering/drawText';
import type { InkResources } from '@/rendering/InkResources';
import type { Bounds, ScreenPoint } from '@/types/geometry';
import type { TextPrimitive } from '@/types/primitives';
import { clamp } from '@/utils/clamp';

const PILL_HEIGHT = 30;
const TEXT_SIZE = 14;
/** From the anchor to the pill's center, which clears a dimension's own label. */
const LIFT = 36;

/** Draws a pill above `anchor`, in screen coordinates and within `area`. */
export function drawReadout(
  canvas: SkCanvas,
  text: string,
  anchor: ScreenPoint,
  area: Bounds,
  resources: InkResources,
): void {
  const style = { font: 'mono', sizePx: TEXT_SIZE, color: COLORS.measurement } as const;
  const width = measureTextWidth({ ...style, text }, resources) + 2 * SPACING.md;
  const x = clamp(anchor.x, area.minX + width / 2, area.maxX - width / 2);
  const y = clamp(anchor.y - LIFT, area.minY + PILL_HEIGHT / 2, area.maxY - PILL_HEIGHT / 2);
  const paint = createInkPaint({ color: COLORS.surface, opacity: 1, blend: 'normal' });
  const rect = { x: x - width / 2, y: y - PILL_HEIGHT / 2, width, height: PILL_HEIGHT };
  canvas.drawRRect({ rect, rx: PILL_HEIGHT / 2, ry: PILL_HEIGHT / 2 }, paint);
  paint.dispose();
  const label: TextPrimitive = {
    ...style,
    type: 'text',
    text,
    x,
    y: y + TEXT_SIZE * 0.35,
    angleRadians: 0,
    align: 'center',
    opacity: 1,
    blend: 'normal',
  };
  drawText(canvas, label, resources);
}
