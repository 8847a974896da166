import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';
import { getWallContours } from '@/core/rooms/openings';
import { getWallLayouts } from '@/core/rooms/wallLayout';
import type { PenKind, SheetElement } from '@/types/elements';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

/** In raster pixels. A thinner line could have holes after thresholding. */
const MIN_LINE_WIDTH = 1.5;

/** Multiplies the paper to LINE_TONE_FRACTION where it covers half a pixel, so edges are unbiased. */
const BOUNDARY_INK = { color: '#999999', opacity: 1, blend: 'multiply' } as const;

const WASH_PENS: readonly PenKind[] = ['watercolor', 'highlighter'];

/** Fills, dimensions, notes, stencils and a template's background enclose nothing. */
const BOUNDARY_KINDS: readonly SheetElement['kind'][] = ['stroke', 'shape'];

/** The element as smart fill sees it: solid, unbroken lines of one tone, whatever their ink. */
export function getBoundaryPrimitives(
  element: SheetElement,
  scale: SheetScale,
  pixelScale: number,
): Primitive[] {
  if (element.kind === 'room') {
    const contours = getWallContours(element.walls, getWallLayouts(element));
    return [{ ...BOUNDARY_INK, type: 'fill', contours, fillRule: 'nonzero' }];
  }
  if (!BOUNDARY_KINDS.includes(element.kind)) return [];
  if (element.kind === 'stroke' && WASH_PENS.includes(element.pen)) return [];
  return getVisiblePrimitives(element, scale, pixelScale / MIN_LINE_WIDTH).flatMap(
    (primitive): Primitive[] => {
      if (primitive.type === 'text') return [];
      if (primitive.type === 'fill') return [{ ...primitive, ...BOUNDARY_INK, grain: undefined }];
      const widthPx = Math.max(primitive.widthPx, MIN_LINE_WIDTH / pixelScale);
      return [{ ...primitive, ...BOUNDARY_INK, widthPx, dashPx: undefined }];
    },
  );
}
