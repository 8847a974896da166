'worklet';

import { PaintStyle, StrokeJoin, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { createInkPaint } from '@/rendering/drawPath';
import { createPath } from '@/rendering/skiaGeometry';
import type { Coordinates } from '@/types/primitives';

/** The caller disposes of the paint. */
export function createLinePaint(color: string, opacity: number, width: number): SkPaint {
  const paint = createInkPaint({ color, opacity, blend: 'normal' });
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width);
  return paint;
}

/** Draws open `polylines` with a dark outline, which keeps them visible against a bright sky. */
export function drawPolylines(
  canvas: SkCanvas,
  polylines: readonly Coordinates[],
  { color, opacity, width }: { color: string; opacity: number; width: number },
): void {
  const path = createPath(polylines, false);
  const outlinePaint = createLinePaint('#000000', opacity * 0.25, width + 1.5);
  for (const paint of [outlinePaint, createLinePaint(color, opacity, width)]) {
    canvas.drawPath(path, paint);
    paint.dispose();
  }
  path.dispose();
}
