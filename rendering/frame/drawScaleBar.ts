'worklet';

import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { expandBounds } from '@/core/geometry/bounds';
import { formatRoundLength, getGridGraduation } from '@/core/units/graduation';
import { createInkPaint } from '@/rendering/drawPath';
import { REFERENCE_FONT_SIZE } from '@/rendering/InkResources';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { ScreenPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import { fillBounds } from './drawPaper';

const BAR_HEIGHT = 5;
const TEXT_SIZE = 11;
/** Space Mono's advance. */
const CHARACTER_WIDTH_EM = 0.612;

/** Draws one major grid step in screen coordinates, with its bottom left at `origin`. */
export function drawScaleBar(
  canvas: SkCanvas,
  origin: ScreenPoint,
  zoom: number,
  { scaleRatio, units }: SheetScale,
  monoFont: SkFont,
): void {
  if (scaleRatio === null) return;
  const { step, stepPx } = getGridGraduation(zoom, scaleRatio, units);
  const width = stepPx * zoom;
  const label = formatRoundLength(step, units);
  const bar = { minX: 0, minY: -BAR_HEIGHT, maxX: width, maxY: 0 };
  canvas.save();
  canvas.translate(origin.x, origin.y);

  const backdrop = createInkPaint({ color: COLORS.paper, opacity: 0.85, blend: 'normal' });
  const rect = getSkiaRect(expandBounds({ ...bar, minY: -BAR_HEIGHT - TEXT_SIZE - 2 }, 5));
  canvas.drawRRect({ rect, rx: 6, ry: 6 }, backdrop);
  backdrop.dispose();
  fillBounds(canvas, bar, COLORS.control);
  fillBounds(canvas, expandBounds({ ...bar, minX: width / 2 }, -1), COLORS.paper);

  const paint = createInkPaint({ color: COLORS.control, opacity: 1, blend: 'normal' });
  const textScale = TEXT_SIZE / REFERENCE_FONT_SIZE;
  const labelX = width - label.length * CHARACTER_WIDTH_EM * TEXT_SIZE;
  canvas.translate(0, -BAR_HEIGHT - 4);
  canvas.scale(textScale, textScale);
  canvas.drawText('0', 0, 0, paint, monoFont);
  canvas.drawText(label, labelX / textScale, 0, paint, monoFont);
  paint.dispose();
  canvas.restore();
}
