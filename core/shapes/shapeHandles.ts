import {
  addVector,
  getDotProduct,
  getNormal,
  getVector,
  resizeVector,
} from '@/core/geometry/vectors';
import type { Segment } from '@/core/tools/SegmentDrag';
import type { Shape, ShapeForm } from '@/types/drafting';

export function isBoxForm(form: ShapeForm): boolean {
  return form === 'rectangle' || form === 'cloud';
}

/** The two points that a drag positions: the ends of a line, a diagonal or a radius. */
export function getShapeHandles({ form, points }: Shape): Segment {
  return { start: points[0], end: points[isBoxForm(form) ? 2 : 1] };
}

/** A box keeps the angle of its first side, which is level until it has a length. */
export function setShapeHandles(shape: Shape, { start, end }: Segment): Shape {
  const span = getVector(start, end);
  if (shape.form === 'circle') {
    return { ...shape, points: [start, end, addVector(start, getNormal(span))] };
  }
  if (!isBoxForm(shape.form)) return { ...shape, points: [start, end] };
  const side = getVector(shape.points[0], shape.points[1]);
  const axis = side.x === 0 && side.y === 0 ? { x: 1, y: 0 } : resizeVector(side, 1);
  const widthPx = getDotProduct(span, axis);
  const points = [start, addVector(start, axis, widthPx), end, addVector(end, axis, -widthPx)];
  return { ...shape, points };
}
