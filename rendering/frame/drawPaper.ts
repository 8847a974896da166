'worklet';

import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { intersectBounds } from '@/core/geometry/bounds';
import { getGridGraduation } from '@/core/units/graduation';
import { createInkPaint } from '@/rendering/drawPath';
import { getSkiaRect } from '@/rendering/skiaGeometry';
import type { Bounds } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

export function fillBounds(canvas: SkCanvas, bounds: Bounds, color: string, opacity = 1): void {
  const paint = createInkPaint({ color, opacity, blend: 'normal' });
  canvas.drawRect(getSkiaRect(bounds), paint);
  paint.dispose();
}

/** Fills the canvas, which is in sheet coordinates. Null bounds are unbounded paper. */
export function drawPaper(canvas: SkCanvas, paperBounds: Bounds | null, color: string): void {
  canvas.drawColor(Skia.Color(paperBounds ? COLORS.pasteboard : color));
  if (paperBounds) fillBounds(canvas, paperBounds, color);
}

function drawGridLines(canvas: SkCanvas, area: Bounds, stepPx: number, opacity: number): void {
  const paint = createInkPaint({ color: COLORS.grid, opacity, blend: 'normal' });
  for (let x = Math.ceil(area.minX / stepPx) * stepPx; x <= area.maxX; x += stepPx) {
    canvas.drawLine(x, area.minY, x, area.maxY, paint);
  }
  for (let y = Math.ceil(area.minY / stepPx) * stepPx; y <= area.maxY; y += stepPx) {
    canvas.drawLine(area.minX, y, area.maxX, y, paint);
  }
  paint.dispose();
}

/** Hairlines at round real lengths. A sheet that is not to scale has no grid. */
export function drawGrid(
  canvas: SkCanvas,
  visibleBounds: Bounds,
  zoom: number,
  { paperBounds, scale }: { paperBounds: Bounds | null; scale: SheetScale },
): void {
  const area = paperBounds ? intersectBounds(visibleBounds, paperBounds) : visibleBounds;
  if (scale.scaleRatio === null || area.minX >= area.maxX || area.minY >= area.maxY) return;
  const { stepPx, subdivisionCount } = getGridGraduation(zoom, scale.scaleRatio, scale.units);
  drawGridLines(canvas, area, stepPx / subdivisionCount, 0.2);
  drawGridLines(canvas, area, stepPx, 0.4);
}
