import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { thinPolyline } from '@/core/geometry/thinPolyline';
import { getDashPx } from '@/core/pens/passes';
import { PENS } from '@/core/pens/pens';
import type { SheetElement, Stroke } from '@/types/elements';
import type { LinePrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { getElementPrimitives } from './elements';

/** The mean alpha of the grain texture. */
const GRAIN_COVERAGE = 0.62;

/** In image pixels: how far a drawn center line and a drawn outline may be from the exact ones. */
const CENTER_LINE_TOLERANCE = 0.25;
const OUTLINE_TOLERANCE = 0.1;
/** In image pixels. A smaller gap between dashes would close up. */
const MIN_DASH_GAP = 2;

function getCenterLine(stroke: Stroke, pixelScale: number): LinePrimitive {
  const { points, color, blend, dashOffsetPx } = stroke;
  const values = thinPolyline(points, POINT_STRIDE, CENTER_LINE_TOLERANCE / pixelScale);
  const opacity = stroke.opacity * (PENS[stroke.pen].passes[0].grain ? GRAIN_COVERAGE : 1);
  const widthPx = stroke.widthMm * PX_PER_MM;
  const line: LinePrimitive = { type: 'line', polylines: [values], widthPx, color, opacity, blend };
  const dashPx = getDashPx(stroke);
  if (!dashPx || points.length === POINT_STRIDE) return line;
  const stretch = Math.max(1, MIN_DASH_GAP / pixelScale / dashPx[1]);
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
  if (element.kind !== 'stroke') return getElementPrimitives(element, scale);
  const widthPx = element.widthMm * PX_PER_MM;
  if (widthPx * pixelScale < 1) return [getCenterLine(element, pixelScale)];
  const tolerancePx = OUTLINE_TOLERANCE / pixelScale;
  return getElementPrimitives(element, scale).map((primitive) =>
    primitive.type === 'fill'
      ? {
          ...primitive,
          contours: primitive.contours.map((values) => thinPolyline(values, 2, tolerancePx)),
        }
      : primitive,
  );
}
