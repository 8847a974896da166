import { getDistance } from '@/core/geometry/points';
import { addVector, getVector, resizeVector } from '@/core/geometry/vectors';
import { formatSheetLength } from '@/core/units/formatLength';
import type { Shape } from '@/types/drafting';
import type { SheetScale } from '@/types/units';

export type SizeName = 'Length' | 'Width' | 'Height' | 'Diameter';

export interface ShapeSize {
  readonly name: SizeName;
  readonly lengthPx: number;
}

/** The sizes that can be read and typed. Markup, such as an arrow, has none. */
export function getShapeSizes({ form, points: [first, second, third] }: Shape): ShapeSize[] {
  const lengthPx = getDistance(first, second);
  if (form === 'line') return [{ name: 'Length', lengthPx }];
  if (form === 'rectangle') {
    return [
      { name: 'Width', lengthPx },
      { name: 'Height', lengthPx: getDistance(second, third) },
    ];
  }
  if (form !== 'circle') return [];
  const otherRadiusPx = getDistance(first, third);
  if (Math.abs(otherRadiusPx - lengthPx) < 1e-6) {
    return [{ name: 'Diameter', lengthPx: 2 * lengthPx }];
  }
  return [
    { name: 'Width', lengthPx: 2 * lengthPx },
    { name: 'Height', lengthPx: 2 * otherRadiusPx },
  ];
}

/** Keeps the first point, which is the center of a circle, and every direction. */
export function setShapeSize(shape: Shape, name: SizeName, lengthPx: number): Shape {
  const [origin, second] = shape.points;
  const distancePx = shape.form === 'circle' ? lengthPx / 2 : lengthPx;
  let along = getVector(origin, second);
  let across = getVector(origin, shape.points[shape.points.length - 1]);
  if (name !== 'Height') along = resizeVector(along, distancePx);
  if (name === 'Height' || name === 'Diameter') across = resizeVector(across, distancePx);

  const [alongEnd, acrossEnd] = [addVector(origin, along), addVector(origin, across)];
  if (shape.form === 'line') return { ...shape, points: [origin, alongEnd] };
  if (shape.form === 'circle') return { ...shape, points: [origin, alongEnd, acrossEnd] };
  return { ...shape, points: [origin, alongEnd, addVector(alongEnd, across), acrossEnd] };
}

/** Such as `4.00 m × 3.00 m` or `Ø 1.20 m`. Null without sizes, or while not to scale. */
export function formatShapeSizes(shape: Shape, { scaleRatio, units }: SheetScale): string | null {
  const sizes = getShapeSizes(shape);
  if (scaleRatio === null || sizes.length === 0) return null;
  const lengths = sizes.map(({ lengthPx }) => formatSheetLength(lengthPx, scaleRatio, units));
  return (sizes[0].name === 'Diameter' ? 'Ø ' : '') + lengths.join(' × ');
}
