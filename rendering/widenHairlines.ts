import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { expandBounds } from '@/core/geometry/bounds';
import type { Coordinates, LinePrimitive, Primitive } from '@/types/primitives';

/** A thinner line would fade out of a small picture. */
export const MIN_LINE_WIDTH_PIXELS = 1.5;
/** The fraction of its area that a widened hatch or ruling may cover. */
const MAX_COVERAGE = 0.3;

function getPolylineLength(values: Coordinates): number {
  let length = 0;
  for (let index = 2; index < values.length; index += 2) {
    length += Math.hypot(values[index] - values[index - 2], values[index + 1] - values[index - 1]);
  }
  return length;
}

/** Lines that lie close together get less than `minWidthPx`, since they would merge into a solid. */
function getWidenedWidth(line: LinePrimitive, minWidthPx: number): number {
  if (line.polylines.length === 1 || line.dashPx) return minWidthPx;
  // The margin gives an area to lines that are collinear.
  const { minX, minY, maxX, maxY } = expandBounds(getPrimitivesBounds([line]), minWidthPx);
  const totalLength = line.polylines.reduce((sum, values) => sum + getPolylineLength(values), 0);
  const maxWidthPx = (MAX_COVERAGE * (maxX - minX) * (maxY - minY)) / totalLength;
  return Math.max(line.widthPx, Math.min(minWidthPx, maxWidthPx));
}

/** Makes thin lines visible at `pixelScale` image pixels per sheet pixel. */
export function widenHairlines(primitives: readonly Primitive[], pixelScale: number): Primitive[] {
  const minWidthPx = MIN_LINE_WIDTH_PIXELS / pixelScale;
  return primitives.map((primitive) =>
    primitive.type === 'line' && primitive.widthPx < minWidthPx
      ? { ...primitive, widthPx: getWidenedWidth(primitive, minWidthPx) }
      : primitive,
  );
}
