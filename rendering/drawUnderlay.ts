import type { SkCanvas } from '@shopify/react-native-skia';

import type { Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { throwIfAborted } from '@/utils/runInSlices';

import type { UnderlaySource } from './UnderlaySource';
import { drawUnderlayTile, getUnderlayTileAddresses } from './underlayTiles';

/** Draws `bounds` of the underlay on a canvas in sheet coordinates, one decoded tile at a time. */
export async function drawUnderlay(
  canvas: SkCanvas,
  underlay: Underlay,
  source: UnderlaySource,
  { bounds, pixelScale, signal }: { bounds: Bounds; pixelScale: number; signal?: AbortSignal },
): Promise<void> {
  for (const address of getUnderlayTileAddresses(underlay, source, bounds, pixelScale)) {
    throwIfAborted(signal);
    const image = await source.loadTile(address.level, address.column, address.row);
    drawUnderlayTile(canvas, underlay, address, image);
    image.dispose();
  }
}
