import { cutPolyline } from '@/core/geometry/cutPolyline';
import { flattenPoints } from '@/core/geometry/points';
import { getWindingNumber } from '@/core/geometry/polygon';
import type { SheetElement } from '@/types/elements';
import type { Coordinates, FillPrimitive, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import type { Capsule } from './ElementDefinition';
import { getElementPrimitives } from './elements';
import { getTextCorners } from './primitiveBounds';

function isPolylineTouched(values: Coordinates, isClosed: boolean, capsule: Capsule): boolean {
  const path = isClosed ? [...values, values[0], values[1]] : values;
  return cutPolyline(path, 2, capsule.start, capsule.end, capsule.radius) !== null;
}

function isAreaTouched(
  { contours, fillRule }: Pick<FillPrimitive, 'contours' | 'fillRule'>,
  capsule: Capsule,
): boolean {
  const winding = contours.reduce((sum, ring) => sum + getWindingNumber(ring, capsule.start), 0);
  const isInside = fillRule === 'evenodd' ? winding % 2 !== 0 : winding !== 0;
  return isInside || contours.some((contour) => isPolylineTouched(contour, true, capsule));
}

export function isPrimitiveTouched(primitive: Primitive, capsule: Capsule): boolean {
  switch (primitive.type) {
    case 'fill':
      return isAreaTouched(primitive, capsule);
    case 'text': {
      const contours = [flattenPoints(getTextCorners(primitive))];
      return isAreaTouched({ contours, fillRule: 'nonzero' }, capsule);
    }
    case 'line': {
      const widened = { ...capsule, radius: capsule.radius + primitive.widthPx / 2 };
      const isClosed = primitive.isClosed ?? false;
      return primitive.polylines.some((values) => isPolylineTouched(values, isClosed, widened));
    }
  }
}

export function isElementTouched(
  element: SheetElement,
  scale: SheetScale,
  capsule: Capsule,
): boolean {
  const primitives = getElementPrimitives(element, scale);
  return primitives.some((primitive) => isPrimitiveTouched(primitive, capsule));
}
