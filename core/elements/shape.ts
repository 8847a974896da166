import Joi from 'joi';

import { PX_PER_MM } from '@/constants/sheet';
import { cutPolyline } from '@/core/geometry/cutPolyline';
import { transformPoint } from '@/core/geometry/matrix';
import { flattenPoints, readPoints } from '@/core/geometry/points';
import { addVector, getVector } from '@/core/geometry/vectors';
import type { Shape, ShapeForm } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import { createId } from '@/utils/createId';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema, pointSchema } from './schemas';
import { getShapePaths } from './shapePaths';

const MIN_POINT_COUNTS: Readonly<Record<ShapeForm, number>> = {
  line: 2,
  arrow: 2,
  polyline: 2,
  circle: 3,
  rectangle: 4,
  cloud: 4,
};

function getPolylines(shape: Shape): Coordinates[] {
  return getShapePaths(shape).map(flattenPoints);
}

function createPiece(shape: Shape, values: Coordinates): Shape {
  const points = readPoints(values, 2);
  return { ...shape, id: createId(), form: points.length === 2 ? 'line' : 'polyline', points };
}

function getSnapPoints({ form, points }: Shape): readonly SheetPoint[] {
  if (form === 'cloud') return [];
  if (form !== 'circle') return points;
  const [center, ...radiusEnds] = points;
  return [...points, ...radiusEnds.map((end) => addVector(center, getVector(end, center)))];
}

export const shapeDefinition: ElementDefinition<Shape> = {
  schema: createElementSchema('shape', {
    form: Joi.valid(...Object.keys(MIN_POINT_COUNTS)),
    points: Joi.array()
      .items(pointSchema)
      .min(Joi.ref('form', { adjust: (form: ShapeForm) => MIN_POINT_COUNTS[form] })),
    widthMm: Joi.number().positive(),
    dashPx: Joi.array().items(Joi.number().min(0)).min(2).optional(),
  }),

  getPrimitives(shape) {
    const { dashPx, color, opacity, blend } = shape;
    const widthPx = shape.widthMm * PX_PER_MM;
    return [
      { type: 'line', polylines: getPolylines(shape), widthPx, dashPx, color, opacity, blend },
    ];
  },

  transform: (shape, matrix) => ({
    ...shape,
    points: shape.points.map((point) => transformPoint(point, matrix)),
  }),

  erase(shape, { start, end, radius }) {
    // The pieces get round ends, which must not reach back into the erased area.
    const reach = radius + (shape.widthMm * PX_PER_MM) / 2;
    const polylines = getPolylines(shape);
    const cuts = polylines.map((values) => cutPolyline(values, 2, start, end, reach));
    if (cuts.every((pieces) => pieces === null)) return null;
    return cuts
      .flatMap((pieces, index) => pieces ?? [polylines[index]])
      .map((values) => createPiece(shape, values));
  },

  getSnapPoints,
  getSnapPaths: (shape) => (shape.form === 'cloud' ? [] : getPolylines(shape)),
};
