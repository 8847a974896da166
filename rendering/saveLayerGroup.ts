'worklet';

import { SaveLayerFlag, type SkCanvas } from '@shopify/react-native-skia';

import type { LayerProperties } from '@/types/document';

import { createInkPaint } from './drawPath';

export type LayerAppearance = Pick<LayerProperties, 'opacity' | 'blend'>;

/**
 * Starts a layer's group; `canvas.restore()` ends it. A multiply layer is isolated and multiplied
 * as a whole. In a normal layer, multiply ink passes through to whatever lies below the layer.
 */
export function saveLayerGroup(
  canvas: SkCanvas,
  { opacity, blend }: LayerAppearance,
  hasMultiplyInk: boolean,
): void {
  if (opacity === 100 && blend === 'normal') {
    canvas.save();
    return;
  }
  const paint = createInkPaint({ color: '#000000', opacity: opacity / 100, blend });
  if (blend === 'normal' && hasMultiplyInk) {
    canvas.saveLayer(paint, null, null, SaveLayerFlag.SaveLayerInitWithPrevious);
  } else {
    canvas.saveLayer(paint);
  }
  paint.dispose();
}
