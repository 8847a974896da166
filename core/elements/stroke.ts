import Joi from 'joi';

import {
  MAX_STROKE_POINT_COUNT,
  POINT_STEPS_PER_PX,
  POINT_STRIDE,
  PRESSURE_STEPS,
  PX_PER_MM,
} from '@/constants/sheet';
import { expandBounds, getCoordinateBounds } from '@/core/geometry/bounds';
import { cutPolyline } from '@/core/geometry/cutPolyline';
import { createInkFill, getMaxRadius, getStrokeContours } from '@/core/pens/outline';
import { PENS } from '@/core/pens/pens';
import type { PenStyle, Stroke } from '@/types/elements';
import { createId } from '@/utils/createId';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema } from './schemas';

/** An erased stroke leaves no piece that is smaller than this in both directions. */
const MIN_PIECE_SIZE_PX = 0.25;

/** Rounds to the stored precision, so that a saved stroke equals the one in memory. */
function quantizePoints(values: ArrayLike<number>): Float32Array {
  const points = new Float32Array(values.length);
  // Adding 0 turns -0 into 0.
  for (let index = 0; index < values.length; index += POINT_STRIDE) {
    points[index] = Math.round(values[index] * POINT_STEPS_PER_PX) / POINT_STEPS_PER_PX + 0;
    points[index + 1] = Math.round(values[index + 1] * POINT_STEPS_PER_PX) / POINT_STEPS_PER_PX + 0;
    points[index + 2] = Math.round(values[index + 2] * PRESSURE_STEPS) / PRESSURE_STEPS;
    points[index + 3] = Math.round(values[index + 3]);
  }
  return points;
}

export function createStroke(style: PenStyle, values: ArrayLike<number>, order: number): Stroke {
  const { pen, widthMm, color, opacity, blend } = style;
  const points = quantizePoints(values);
  return { kind: 'stroke', id: createId(), order, pen, widthMm, color, opacity, blend, points };
}

function validatePoints(points: Float32Array): Float32Array {
  const pointCount = points.length / POINT_STRIDE;
  if (!Number.isInteger(pointCount) || pointCount < 1 || pointCount > MAX_STROKE_POINT_COUNT) {
    throw new RangeError(`pointCount must be in 1..${MAX_STROKE_POINT_COUNT}, got ${pointCount}`);
  }
  return points;
}

function isVisiblePiece(values: number[]): boolean {
  const { minX, minY, maxX, maxY } = getCoordinateBounds(values, POINT_STRIDE);
  return Math.max(maxX - minX, maxY - minY) >= MIN_PIECE_SIZE_PX;
}

export const strokeDefinition: ElementDefinition<Stroke> = {
  schema: createElementSchema('stroke', {
    pen: Joi.valid(...Object.keys(PENS)),
    widthMm: Joi.number().positive(),
    points: Joi.any().custom(validatePoints),
  }),

  getPrimitives: (stroke) => [createInkFill(stroke, getStrokeContours(stroke, stroke.points))],

  getBounds: (stroke) =>
    expandBounds(getCoordinateBounds(stroke.points, POINT_STRIDE), getMaxRadius(stroke)),

  transform(stroke, [a, b, c, d, e, f]) {
    const values = Float64Array.from(stroke.points);
    for (let index = 0; index < values.length; index += POINT_STRIDE) {
      const x = values[index];
      const y = values[index + 1];
      values[index] = a * x + c * y + e;
      values[index + 1] = b * x + d * y + f;
    }
    return { ...stroke, points: quantizePoints(values) };
  },

  erase(stroke, { start, end, radius }) {
    // The pieces get round ends, which must not reach back into the erased area.
    const reach = radius + (stroke.widthMm * PX_PER_MM) / 2;
    const pieces = cutPolyline(stroke.points, POINT_STRIDE, start, end, reach);
    return (
      pieces?.filter(isVisiblePiece).map((piece) => createStroke(stroke, piece, stroke.order)) ??
      null
    );
  },
};
