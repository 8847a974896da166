import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import type { Primitive } from '@/types/primitives';

import { createPathPaint, drawPathPrimitive, type PathPrimitive } from './drawPath';
import { drawText } from './drawText';
import { hasSamePaint } from './hasSamePaint';
import type { InkResources } from './InkResources';

/** Consecutive paths of one paint share it, since a paint takes several native calls to create. */
export function drawPrimitives(
  canvas: SkCanvas,
  primitives: readonly Primitive[],
  resources: InkResources,
): void {
  const builder = Skia.PathBuilder.Make();
  let shared: { readonly primitive: PathPrimitive; readonly paint: SkPaint } | null = null;
  for (const primitive of primitives) {
    if (primitive.type === 'text') {
      drawText(canvas, primitive, resources);
      continue;
    }
    if (!shared || !hasSamePaint(shared.primitive, primitive)) {
      shared?.paint.dispose();
      const grain = primitive.type === 'fill' ? primitive.grain : undefined;
      const paint = createPathPaint(primitive, grain ? resources.getGrainShader(grain) : null);
      shared = { primitive, paint };
    }
    drawPathPrimitive(canvas, primitive, builder, shared.paint);
  }
  shared?.paint.dispose();
  builder.dispose();
}
