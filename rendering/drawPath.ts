'worklet';

import {
  BlendMode,
  FillType,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPathBuilder,
  type SkShader,
} from '@shopify/react-native-skia';

import type { InkStyle } from '@/types/elements';
import type { FillPrimitive, LinePrimitive } from '@/types/primitives';

import { addPolylines } from './skiaGeometry';

export type PathPrimitive = FillPrimitive | LinePrimitive;

/** The caller disposes of the paint. */
export function createInkPaint({ color, opacity, blend }: InkStyle): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  if (blend === 'multiply') paint.setBlendMode(BlendMode.Multiply);
  return paint;
}

function applyLineStyle(paint: SkPaint, line: LinePrimitive): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(line.widthPx);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(line.cap === 'butt' ? StrokeCap.Butt : StrokeCap.Round);
  if (line.dashPx) {
    const effect = Skia.PathEffect.MakeDash([...line.dashPx], line.dashOffsetPx ?? 0);
    paint.setPathEffect(effect);
    effect.dispose();
  }
}

/** `grainShader` is that of the primitive's grain. The caller disposes of the paint. */
export function createPathPaint(primitive: PathPrimitive, grainShader: SkShader | null): SkPaint {
  const paint = createInkPaint(primitive);
  if (primitive.type === 'line') applyLineStyle(paint, primitive);
  if (grainShader) paint.setShader(grainShader);
  return paint;
}

/** Draws `primitive` as one path with what `builder` already holds, and empties the builder. */
export function drawPathPrimitive(
  canvas: SkCanvas,
  primitive: PathPrimitive,
  builder: SkPathBuilder,
  paint: SkPaint,
): void {
  if (primitive.type === 'fill') {
    addPolylines(builder, primitive.contours, true);
    if (primitive.fillRule === 'evenodd') builder.setFillType(FillType.EvenOdd);
  } else {
    addPolylines(builder, primitive.polylines, primitive.isClosed ?? false);
  }
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
}
