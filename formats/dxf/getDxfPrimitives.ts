import simplify from 'simplify-js';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { COLORS } from '@/constants/theme';
import { getElementPrimitives } from '@/core/elements/elements';
import { flattenPoints } from '@/core/geometry/points';
import { getDashPx } from '@/core/pens/passes';
import type { SheetElement, Stroke } from '@/types/elements';
import type { LinePrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

/** 0.025 mm of paper. */
const TOLERANCE_PX = 0.25;

function getCenterLine(stroke: Stroke): LinePrimitive {
  const { points, color, opacity, blend, widthMm } = stroke;
  const samples = Array.from({ length: points.length / POINT_STRIDE }, (_, index) => ({
    x: points[index * POINT_STRIDE],
    y: points[index * POINT_STRIDE + 1],
  }));
  const polylines = [flattenPoints(simplify(samples, TOLERANCE_PX))];
  const line = { polylines, widthPx: widthMm * PX_PER_MM, dashPx: getDashPx(stroke) };
  return { type: 'line', ...line, color, opacity, blend };
}

/** A symbol's paper-colored fill, which covers the wall or the floor below it. */
function isMask({ type, color }: Primitive): boolean {
  return type === 'fill' && color === COLORS.exportPaper;
}

/** In CAD a freehand stroke is the line that the pen followed, and not the outline of its ink. */
export function getDxfPrimitives(element: SheetElement, scale: SheetScale): Primitive[] {
  if (element.kind === 'stroke') return [getCenterLine(element)];
  return getElementPrimitives(element, scale).filter((primitive) => !isMask(primitive));
}
