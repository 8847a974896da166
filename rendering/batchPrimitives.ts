import { PX_PER_MM } from '@/constants/sheet';
import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';
import type { SheetElement } from '@/types/elements';
import type { Coordinates, LinePrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { hasSamePaint } from './hasSamePaint';

/** Keeps the drawing of one batch well within a frame's budget. */
const MAX_BATCH_VALUE_COUNT = 2000;
/** In image pixels. The cost of wider ink depends on its area, and not on its value count. */
const MAX_THIN_WIDTH = 8;

interface LineBatch extends LinePrimitive {
  readonly polylines: Coordinates[];
}

/** Skia blends each segment of a line thinner than a pixel by itself, in one path or in many. */
function isHairline(primitive: Primitive, pixelScale: number): primitive is LinePrimitive {
  if (primitive.type !== 'line' || primitive.dashPx || primitive.isClosed) return false;
  return primitive.widthPx * pixelScale < 1;
}

function isThinStroke(element: SheetElement, pixelScale: number): boolean {
  return element.kind === 'stroke' && element.widthMm * PX_PER_MM * pixelScale <= MAX_THIN_WIDTH;
}

function getValueCount(primitive: Primitive): number {
  if (primitive.type === 'text') return 0;
  const polylines = primitive.type === 'fill' ? primitive.contours : primitive.polylines;
  return polylines.reduce((sum, values) => sum + values.length, 0);
}

/**
 * Yields the visible primitives in paint order: thin strokes a few at a time, and other elements one
 * by one. Consecutive hairlines of one paint become one primitive, because a path costs more to
 * create than such a line to draw.
 */
export function* batchPrimitives(
  elements: readonly SheetElement[],
  scale: SheetScale,
  pixelScale: number,
): Generator<Primitive[], void> {
  let batch: Primitive[] = [];
  let lastLine: LineBatch | null = null;
  let valueCount = 0;
  for (const element of elements) {
    for (const primitive of getVisiblePrimitives(element, scale, pixelScale)) {
      valueCount += getValueCount(primitive);
      if (!isHairline(primitive, pixelScale)) {
        batch.push(primitive);
        lastLine = null;
      } else if (lastLine && hasSamePaint(lastLine, primitive)) {
        for (const values of primitive.polylines) lastLine.polylines.push(values);
      } else {
        lastLine = { ...primitive, polylines: [...primitive.polylines] };
        batch.push(lastLine);
      }
    }
    if (valueCount < MAX_BATCH_VALUE_COUNT && isThinStroke(element, pixelScale)) continue;
    yield batch;
    [batch, lastLine, valueCount] = [[], null, 0];
  }
  if (batch.length > 0) yield batch;
}
