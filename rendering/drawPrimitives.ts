import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Primitive } from '@/types/primitives';

import { drawPathPrimitive } from './drawPath';
import { drawText } from './drawText';
import type { InkResources } from './InkResources';

export function drawPrimitives(
  canvas: SkCanvas,
  primitives: readonly Primitive[],
  resources: InkResources,
): void {
  const builder = Skia.PathBuilder.Make();
  for (const primitive of primitives) {
    if (primitive.type === 'text') drawText(canvas, primitive, resources);
    else drawPathPrimitive(canvas, primitive, builder, resources.grainShaders);
  }
  builder.dispose();
}
