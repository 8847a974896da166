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
} from '@shopify/react-native-skia';

import type { InkStyle } from '@/types/elements';
import type { FillPrimitive, LinePrimitive } from '@/types/primitives';

import type { GrainShaders } from './InkResources';
import { addPolylines } from './skiaGeometry';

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

/** Draws `primitive` as one path with what `builder` already holds, and empties the builder. */
export function drawPathPrimitive(
  canvas: SkCanvas,
  primitive: FillPrimitive | LinePrimitive,
  builder: SkPathBuilder,
  grainShaders: GrainShaders,
): void {
  const paint = createInkPaint(primitive);
  if (primitive.type === 'fill') {
    addPolylines(builder, primitive.contours, true);
    if (primitive.fillRule === 'evenodd') builder.setFillType(FillType.EvenOdd);
    if (primitive.grain) paint.setShader(grainShaders[primitive.grain]);
  } else {
    addPolylines(builder, primitive.polylines, primitive.isClosed ?? false);
    applyLineStyle(paint, primitive);
  }
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}
