import { POINT_STRIDE } from '@/constants/sheet';
import { getElementPrimitives } from '@/core/elements/elements';
import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { getPlacedSize } from '@/core/elements/stencil';
import { getBoundsCorners, getCoordinateBounds, uniteBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { flattenPoints } from '@/core/geometry/points';
import { getWindingNumber } from '@/core/geometry/polygon';
import { formatSheetLength } from '@/core/units/formatLength';
import type { SheetElement } from '@/types/elements';
import type { Bounds, SheetPoint, Size } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

/** The rectangle around a selection, in sheet pixels. */
export interface SelectionFrame extends Size {
  readonly center: SheetPoint;
  readonly angleRadians: number;
}

/** Lines are measured along their centers, so that the pen does not add to the real size. */
function getMeasuredBounds(element: SheetElement, scale: SheetScale): Bounds {
  if (element.kind === 'stroke') return getCoordinateBounds(element.points, POINT_STRIDE);
  return getPrimitivesBounds(
    getElementPrimitives(element, scale).map((primitive) =>
      primitive.type === 'line' ? { ...primitive, widthPx: 0 } : primitive,
    ),
  );
}

/** A single stencil's frame turns with it. `elements` must not be empty. */
export function getSelectionFrame(
  elements: readonly SheetElement[],
  scale: SheetScale,
): SelectionFrame {
  const [first] = elements;
  if (elements.length === 1 && first.kind === 'stencil') {
    const { x, y, angleRadians } = first;
    return { center: { x, y }, angleRadians, ...getPlacedSize(first, scale) };
  }
  const { minX, minY, maxX, maxY } = elements
    .map((element) => getMeasuredBounds(element, scale))
    .reduce(uniteBounds);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return { center, angleRadians: 0, width: maxX - minX, height: maxY - minY };
}

/** Clockwise from the top left. */
export function getFrameCorners(frame: SelectionFrame): SheetPoint[] {
  const { center, width, height, angleRadians } = frame;
  const matrix = getPlacementMatrix({ ...center, angleRadians, scale: 1 });
  const box = { minX: -width / 2, minY: -height / 2, maxX: width / 2, maxY: height / 2 };
  return getBoundsCorners(box).map((corner) => transformPoint(corner, matrix));
}

export function isInsideFrame(point: SheetPoint, frame: SelectionFrame): boolean {
  return getWindingNumber(flattenPoints(getFrameCorners(frame)), point) !== 0;
}

/** The real size, or null while the sheet is not to scale. */
export function formatSheetSize({ width, height }: Size, scale: SheetScale): string | null {
  const { scaleRatio, units } = scale;
  if (scaleRatio === null) return null;
  return [width, height].map((length) => formatSheetLength(length, scaleRatio, units)).join(' × ');
}
