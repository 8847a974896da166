import Joi from 'joi';

import { POINT_STEPS_PER_PX, POINT_STRIDE, PRESSURE_STEPS, PX_PER_MM } from '@/constants/sheet';
import { expandBounds, getCoordinateBounds, getLongSide } from '@/core/geometry/bounds';
import { cutPolyline } from '@/core/geometry/cutPolyline';
import { getMaxRadius } from '@/core/pens/outline';
import { getDashPx, getStrokePrimitives } from '@/core/pens/passes';
import { PENS } from '@/core/pens/pens';
import { assertPointCount } from '@/core/records/pointCodec';
import type { PenStyle, Stroke } from '@/types/elements';
import { createId } from '@/utils/createId';

import type { Capsule, ElementDefinition } from './ElementDefinition';
import { createElementSchema } from './schemas';

/** An erased stroke leaves no piece that is smaller than this in both directions. */
const MIN_PIECE_SIZE_PX = 0.25;

function quantizeCoordinate(valuePx: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(valuePx * POINT_STEPS_PER_PX) / POINT_STEPS_PER_PX + 0;
}

/** Rounds to the stored precision, so that a saved stroke equals the one in memory. */
function quantizePoints(values: ArrayLike<number>): Float32Array {
  const points = new Float32Array(values.length);
  for (let index = 0; index < values.length; index += POINT_STRIDE) {
    points[index] = quantizeCoordinate(values[index]);
    points[index + 1] = quantizeCoordinate(values[index + 1]);
    points[index + 2] = Math.round(values[index + 2] * PRESSURE_STEPS) / PRESSURE_STEPS;
    points[index + 3] = Math.round(values[index + 3]);
  }
  return points;
}

export function createStroke(style: PenStyle, values: ArrayLike<number>, order: number): Stroke {
  const { pen, widthMm, color, opacity, blend, dashOffsetPx } = style;
  const ink = { pen, widthMm, color, opacity, blend, ...(dashOffsetPx ? { dashOffsetPx } : {}) };
  const points = quantizePoints(values);
  return { kind: 'stroke', id: createId(), order, ...ink, points };
}

function validatePoints(points: Float32Array): Float32Array {
  assertPointCount(points);
  return points;
}

function isVisiblePiece(values: number[]): boolean {
  return getLongSide(getCoordinateBounds(values, POINT_STRIDE)) >= MIN_PIECE_SIZE_PX;
}

/** Appends to each point its distance into the dash pattern. */
function appendDashOffsets({ points, dashOffsetPx = 0 }: Stroke): number[] {
  const values: number[] = [];
  let offsetPx = dashOffsetPx;
  for (let index = 0; index < points.length; index += POINT_STRIDE) {
    const previous = Math.max(0, index - POINT_STRIDE);
    offsetPx += Math.hypot(
      points[index] - points[previous],
      points[index + 1] - points[previous + 1],
    );
    values.push(...points.subarray(index, index + POINT_STRIDE), offsetPx);
  }
  return values;
}

/** Each piece continues the pattern of `stroke`, so the dashes that remain do not move. */
function cutDashedStroke(stroke: Stroke, dashPx: number[], capsule: Capsule): Stroke[] | null {
  const { start, end, radius } = capsule;
  const stride = POINT_STRIDE + 1;
  const periodPx = dashPx.reduce((sum, length) => sum + length);
  const pieces = cutPolyline(appendDashOffsets(stroke), stride, start, end, radius);
  if (!pieces) return null;
  return pieces.flatMap((piece) => {
    const values = piece.filter((_, index) => index % stride < POINT_STRIDE);
    const dashOffsetPx = quantizeCoordinate(piece[POINT_STRIDE] % periodPx);
    return isVisiblePiece(values)
      ? [createStroke({ ...stroke, dashOffsetPx }, values, stroke.order)]
      : [];
  });
}

export const strokeDefinition: ElementDefinition<Stroke> = {
  schema: createElementSchema('stroke', {
    pen: Joi.valid(...Object.keys(PENS)),
    widthMm: Joi.number().positive(),
    dashOffsetPx: Joi.number().min(0).optional(),
    points: Joi.any().custom(validatePoints),
  }),

  getPrimitives: (stroke) => getStrokePrimitives(stroke, stroke.points),

  getBounds: (stroke) =>
    expandBounds(getCoordinateBounds(stroke.points, POINT_STRIDE), getMaxRadius(stroke)),

  getSnapPoints: ({ points }) =>
    [0, points.length - POINT_STRIDE].map((offset) => ({
      x: points[offset],
      y: points[offset + 1],
    })),

  transform(stroke, [a, b, c, d, e, f]) {
    const points = stroke.points.slice();
    for (let index = 0; index < points.length; index += POINT_STRIDE) {
      const x = points[index];
      const y = points[index + 1];
      points[index] = quantizeCoordinate(a * x + c * y + e);
      points[index + 1] = quantizeCoordinate(b * x + d * y + f);
    }
    return { ...stroke, points };
  },

  erase(stroke, { start, end, radius }) {
    // The pieces get round ends, which must not reach back into the erased area.
    const reach = radius + (stroke.widthMm * PX_PER_MM) / 2;
    const dashPx = getDashPx(stroke);
    if (dashPx) return cutDashedStroke(stroke, dashPx, { start, end, radius: reach });
    const pieces = cutPolyline(stroke.points, POINT_STRIDE, start, end, reach);
    return (
      pieces?.filter(isVisiblePiece).map((piece) => createStroke(stroke, piece, stroke.order)) ??
      null
    );
  },
};
