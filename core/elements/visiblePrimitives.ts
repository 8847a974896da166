import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { getDashPx } from '@/core/pens/passes';
import { PENS } from '@/core/pens/pens';
import type { SheetElement, Stroke } from '@/types/elements';
import type { LinePrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { getElementPrimitives } from './elements';

/** The mean alpha of the grain texture. */
const GRAIN_COVERAGE = 0.62;

/** Keeps only the points that are at least `spacingPx` from the last one kept, and both ends. */
function getCenterLine(stroke: Stroke, spacingPx: number): LinePrimitive {
  const { points, color, blend, dashOffsetPx } = stroke;
  const lastOffset = points.length - POINT_STRIDE;
  let [keptX, keptY] = points;
  const values = [keptX, keptY];
  for (let offset = POINT_STRIDE; offset < lastOffset; offset += POINT_STRIDE) {
    if (Math.abs(points[offset] - keptX) + Math.abs(points[offset + 1] - keptY) < spacingPx)
      continue;
    keptX = points[offset];
    keptY = points[offset + 1];
    values.push(keptX, keptY);
  }
  values.push(points[lastOffset], points[lastOffset + 1]);
  const opacity = stroke.opacity * (PENS[stroke.pen].passes[0].grain ? GRAIN_COVERAGE : 1);
  const widthPx = stroke.widthMm * PX_PER_MM;
  const line: LinePrimitive = { type: 'line', polylines: [values], widthPx, color, opacity, blend };
  const dashPx = getDashPx(stroke);
  if (!dashPx || lastOffset === 0) return line;
  // A gap below `spacingPx` would close up, so the whole pattern is stretched.
  const stretch = Math.max(1, spacingPx / dashPx[1]);
  return { ...line, dashPx: dashPx.map((length) => length * stretch), dashOffsetPx };
}

/**
 * The element's primitives in the detail that shows at `pixelScale` image pixels per sheet pixel.
 * A stroke thinner than an image pixel is its center line.
 */
export function getVisiblePrimitives(
  element: SheetElement,
  scale: SheetScale,
  pixelScale: number,
): Primitive[] {
  if (element.kind === 'stroke' && element.widthMm * PX_PER_MM * pixelScale < 1) {
    return [getCenterLine(element, 2 / pixelScale)];
  }
  return getElementPrimitives(element, scale);
}
