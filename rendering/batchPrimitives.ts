import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';
import type { SheetElement } from '@/types/elements';
import type { Coordinates, LinePrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

/** Keeps the drawing of one batch well within a frame's budget. */
const MAX_BATCH_VALUE_COUNT = 2000;

interface LineBatch extends LinePrimitive {
  readonly polylines: Coordinates[];
}

/** Skia blends each segment of a line thinner than a pixel by itself, in one path or in many. */
function isHairline(primitive: Primitive, pixelScale: number): primitive is LinePrimitive {
  if (primitive.type !== 'line' || primitive.dashPx || primitive.isClosed) return false;
  return primitive.widthPx * pixelScale < 1;
}

function hasSamePaint(first: LinePrimitive, second: LinePrimitive): boolean {
  return (
    first.color === second.color &&
    first.opacity === second.opacity &&
    first.blend === second.blend &&
    first.widthPx === second.widthPx &&
    first.cap === second.cap
  );
}

/**
 * Yields the visible primitives of each element, in paint order. Consecutive hairlines of one
 * paint become one primitive, because a path and a paint cost more to create than such a line to draw.
 */
export function* batchPrimitives(
  elements: readonly SheetElement[],
  scale: SheetScale,
  pixelScale: number,
): Generator<Primitive[], void> {
  let batch: LineBatch | null = null;
  let valueCount = 0;
  for (const element of elements) {
    const primitives = getVisiblePrimitives(element, scale, pixelScale);
    const first = primitives[0];
    const line = primitives.length === 1 && isHairline(first, pixelScale) ? first : null;
    if (batch && !(line && valueCount < MAX_BATCH_VALUE_COUNT && hasSamePaint(batch, line))) {
      yield [batch];
      batch = null;
      valueCount = 0;
    }
    if (!line) {
      yield primitives;
      continue;
    }
    batch ??= { ...line, polylines: [] };
    for (const values of line.polylines) {
      batch.polylines.push(values);
      valueCount += values.length;
    }
  }
  if (batch) yield [batch];
}
