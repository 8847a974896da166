import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';
import {
  getCapsuleRing,
  getContourPoints,
  getContoursArea,
  subtractRing,
} from '@/core/fills/contours';
import { getFillPrimitives, HATCH_WIDTH_PX } from '@/core/fills/fillPrimitives';
import { HATCH_KINDS } from '@/core/fills/hatches/patterns';
import { transformCoordinates } from '@/core/geometry/transformCoordinates';
import { expandBounds, getCoordinateBounds } from '@/core/geometry/bounds';
import { getDirection, transformVector } from '@/core/geometry/vectors';
import type { Fill } from '@/types/fills';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema } from './schemas';

/** In square sheet pixels. A smaller change is Clipper's rounding along an edge. */
const MIN_ERASED_AREA_PX = 1;

/** Faster than a joi rule for each of thousands of numbers. */
function validateContour(values: unknown[]): unknown[] {
  if (values.length % 2 === 0 && values.every(Number.isFinite)) return values;
  throw new RangeError('A contour must hold pairs of finite numbers');
}

export const fillDefinition: ElementDefinition<Fill> = {
  schema: createElementSchema('fill', {
    contours: Joi.array().items(Joi.array().min(6).custom(validateContour)).min(1),
    name: Joi.string().allow('').max(MAX_NAME_LENGTHS.fill),
    hatch: Joi.valid(null, ...HATCH_KINDS),
    hatchAngleRadians: Joi.number(),
    isLabelVisible: Joi.boolean(),
    textSizeMm: Joi.number().positive(),
  }),

  getPrimitives: getFillPrimitives,

  getBounds: ({ contours }) => expandBounds(getCoordinateBounds(contours.flat()), HATCH_WIDTH_PX),

  getSnapPoints: ({ contours }) => contours.flatMap(getContourPoints),

  transform(fill, matrix) {
    const direction = transformVector(getDirection(fill.hatchAngleRadians), matrix);
    return {
      ...fill,
      contours: fill.contours.map((contour) => transformCoordinates(contour, matrix)),
      // Modulo a half turn, so that a mirrored lawn is not upside down.
      hatchAngleRadians: Math.atan(direction.y / direction.x) + 0,
    };
  },

  /** The pieces stay one fill, with one name and one total area. */
  erase(fill, capsule) {
    const contours = subtractRing(fill.contours, getCapsuleRing(capsule));
    if (contours.length === 0) return [];
    const erasedArea = getContoursArea(fill.contours) - getContoursArea(contours);
    return erasedArea < MIN_ERASED_AREA_PX ? null : [{ ...fill, contours }];
  },

  getScheduleEntry: ({ name, contours }) => ({
    name: name || 'Unnamed',
    areaPx: getContoursArea(contours),
  }),
};
