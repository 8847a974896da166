import type { SkCanvas } from '@shopify/react-native-skia';

import { SheetIndex } from '@/core/document/SheetIndex';
import type { Sheet } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

import { drawLayers } from './drawLayers';
import { drawUnderlay } from './drawUnderlay';
import type { InkResources } from './InkResources';
import type { UnderlaySource } from './UnderlaySource';

export interface DrawSheetOptions {
  readonly resources: InkResources;
  /** Null leaves the underlay out. */
  readonly underlaySource: UnderlaySource | null;
  /** The part of the sheet that the canvas shows. */
  readonly bounds: Bounds;
  /** Image pixels per sheet pixel. */
  readonly pixelScale: number;
  /** Pass one when drawing the same sheet in several parts. */
  readonly index?: Pick<SheetIndex, 'findElements'>;
  readonly signal?: AbortSignal;
}

/**
 * Draws the visible underlay and layers on a canvas that is already in sheet coordinates. At most
 * one underlay tile is decoded at a time.
 */
export async function drawSheet(
  canvas: SkCanvas,
  sheet: Sheet,
  options: DrawSheetOptions,
): Promise<void> {
  const { resources, underlaySource, bounds, pixelScale, signal } = options;
  const { underlay } = sheet;
  if (underlay?.visible && underlaySource) {
    await drawUnderlay(canvas, underlay, underlaySource, options);
  }
  const index = options.index ?? new SheetIndex(sheet);
  const layers = sheet.layers
    .filter((layer) => layer.visible)
    .map((layer) => ({ ...layer, elements: index.findElements(layer.id, bounds) }));
  await runInSlices(drawLayers(canvas, layers, { resources, scale: sheet, pixelScale }), signal);
}
