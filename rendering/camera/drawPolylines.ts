'worklet';

import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';

import { createInkPaint } from '@/rendering/drawPath';
import { addPolylines } from '@/rendering/skiaGeometry';
import type { Coordinates } from '@/types/primitives';

/** Leaves out the empty `polylines`, which are behind the camera. The caller disposes of the path. */
export function createPath(polylines: readonly Coordinates[], isClosed: boolean): SkPath {
  const builder = Skia.PathBuilder.Make();
  addPolylines(
    builder,
    polylines.filter((values) => values.length > 0),
    isClosed,
  );
  const path = builder.detach();
  builder.dispose();
  return path;
}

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
