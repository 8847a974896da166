import type { SkCanvas } from '@shopify/react-native-skia';

import { getContentBounds } from '@/core/document/sheetBounds';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { getBoundaryPrimitives } from '@/core/fills/smart/boundaryPrimitives';
import { findJoinedContours } from '@/core/fills/smart/findJoinedContours';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { drawSheet, type DrawSheetOptions } from '@/rendering/drawSheet';
import type { Bounds, SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import { runInSlices } from '@/utils/runInSlices';

import { renderRaster } from './renderRaster';

type DrawOptions = Pick<DrawSheetOptions, 'resources' | 'underlaySource' | 'signal'>;

/** What visible ink and underlay lines enclose around `points`, or null if any of it is open. */
export async function findFillContours(
  editor: SheetEditor,
  points: readonly SheetPoint[],
  gapPx: number,
  options: DrawOptions,
): Promise<Coordinates[] | null> {
  const { sheet } = editor;
  const contentBounds = getContentBounds(sheet);
  if (!contentBounds) return null;
  // A faded underlay bounds a fill as well as an opaque one.
  const underlay = sheet.underlay && { ...sheet.underlay, opacity: 100 };

  function* drawInk(canvas: SkCanvas, bounds: Bounds, pixelScale: number): Generator<void, void> {
    for (const layer of sheet.layers.filter(({ visible, opacity }) => visible && opacity > 0)) {
      for (const element of editor.findElements(layer.id, bounds)) {
        drawPrimitives(
          canvas,
          getBoundaryPrimitives(element, sheet, pixelScale),
          options.resources,
        );
        yield;
      }
    }
  }

  return findJoinedContours(points, {
    gapPx,
    contentBounds,
    scaleRatio: sheet.scaleRatio,
    signal: options.signal,
    renderLines: (bounds, size, pixelScale) =>
      renderRaster(bounds, size, pixelScale, async (canvas) => {
        await drawSheet(
          canvas,
          { ...sheet, underlay, layers: [] },
          { ...options, bounds, pixelScale },
        );
        await runInSlices(drawInk(canvas, bounds, pixelScale), options.signal);
      }),
  });
}
