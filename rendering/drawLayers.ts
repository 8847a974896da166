import type { SkCanvas } from '@shopify/react-native-skia';

import type { SheetElement } from '@/types/elements';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { batchPrimitives } from './batchPrimitives';
import { drawPrimitives } from './drawPrimitives';
import type { InkResources } from './InkResources';
import { saveLayerGroup, type LayerAppearance } from './saveLayerGroup';

export interface LayerContent extends LayerAppearance {
  /** In paint order. */
  readonly elements: readonly SheetElement[];
}

export interface DrawOptions {
  readonly resources: InkResources;
  readonly scale: SheetScale;
  /** Image pixels per sheet pixel. */
  readonly pixelScale: number;
  /** Draws what covers the backdrop in black. See rendering/tiles/renderTile.ts. */
  readonly isMultiplierPass?: boolean;
}

function blackenCoveringInk(primitive: Primitive): Primitive {
  return primitive.blend === 'normal' ? { ...primitive, color: '#000000' } : primitive;
}

export function hasMultiplyInk(elements: readonly SheetElement[]): boolean {
  return elements.some((element) => element.blend === 'multiply');
}

/** Draws in sheet coordinates, and yields after each batch so that the caller can pause. */
export function* drawLayers(
  canvas: SkCanvas,
  layers: readonly LayerContent[],
  { resources, scale, pixelScale, isMultiplierPass }: DrawOptions,
): Generator<void, void> {
  for (const layer of layers) {
    if (layer.elements.length === 0) continue;
    const isBlackened = isMultiplierPass && layer.blend === 'normal';
    saveLayerGroup(canvas, layer, hasMultiplyInk(layer.elements));
    for (const primitives of batchPrimitives(layer.elements, scale, pixelScale)) {
      drawPrimitives(
        canvas,
        isBlackened ? primitives.map(blackenCoveringInk) : primitives,
        resources,
      );
      yield;
    }
    canvas.restore();
  }
}
