import Joi from 'joi';
import svgpath from 'svgpath';

import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { decodeParts } from '@/core/stencils/stencilParts';
import { getSymbolPrimitives, PATH_STYLES } from '@/core/stencils/symbolPrimitives';
import type { SheetElement, StencilPlacement } from '@/types/elements';
import type { Matrix, Size } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import type { ElementDefinition } from './ElementDefinition';
import { coordinateSchema, createElementSchema } from './schemas';

type DefinitionGetter = (element: SheetElement) => ElementDefinition<SheetElement>;

/** Sheet pixels per artwork unit, before the placement's own `scale`. */
function getRatioFactor(placement: StencilPlacement, { scaleRatio }: SheetScale): number {
  const artworkRatio = placement.artwork.scaleRatio;
  return artworkRatio === null ? 1 : artworkRatio / (scaleRatio ?? placement.fallbackRatio);
}

/** In sheet pixels, along the placement's own axes. */
export function getPlacedSize(placement: StencilPlacement, scale: SheetScale): Size {
  const factor = placement.scale * getRatioFactor(placement, scale);
  return { width: placement.artwork.width * factor, height: placement.artwork.height * factor };
}

function getMirroredMatrix(placement: StencilPlacement, factor: number): Matrix {
  const [a, b, c, d, e, f] = getPlacementMatrix({ ...placement, scale: placement.scale * factor });
  return placement.isMirrored ? [-a, -b, c, d, e, f] : [a, b, c, d, e, f];
}

function transformPlacement(placement: StencilPlacement, matrix: Matrix): StencilPlacement {
  const [a, b, c, d] = matrix;
  const determinant = a * d - b * c;
  // Mirroring reverses the artwork's x axis, so its y axis gives the angle.
  const downX = -Math.sin(placement.angleRadians);
  const downY = Math.cos(placement.angleRadians);
  return {
    ...placement,
    ...transformPoint(placement, matrix),
    // Adding 0 turns -0, which JSON does not keep, into 0.
    angleRadians: Math.atan2(-(a * downX + c * downY), b * downX + d * downY) + 0,
    scale: placement.scale * Math.sqrt(Math.abs(determinant)),
    isMirrored: placement.isMirrored !== determinant < 0,
  };
}

function validatePathData(pathData: string): string {
  const { err } = svgpath(pathData) as { err?: string };
  if (err) throw new SyntaxError(err);
  return pathData;
}

/** `getDefinition` is a parameter because a custom stencil holds elements of every kind. */
export function createStencilDefinition(
  getDefinition: DefinitionGetter,
): ElementDefinition<StencilPlacement> {
  function validateParts(parts: object[]): object[] {
    decodeParts(parts).forEach((part) => Joi.assert(part, getDefinition(part).schema));
    return parts;
  }

  function getPartPrimitives(placement: StencilPlacement, scale: SheetScale): Primitive[] {
    const factor = getRatioFactor(placement, scale);
    const matrix = getMirroredMatrix(placement, 1);
    return decodeParts(placement.artwork.parts).flatMap((part) => {
      const { transform, rescale = transform, getPrimitives } = getDefinition(part);
      const placed = transform(rescale(part, [factor, 0, 0, factor, 0, 0]), matrix);
      const styled = {
        ...placed,
        ...(placement.keepsPartColors ? {} : { color: placement.color, keepsPartColors: false }),
        opacity: part.opacity * placement.opacity,
        blend: placement.blend,
      };
      return getPrimitives(styled, scale);
    });
  }

  const pathSchema = Joi.string().pattern(/^M/).custom(validatePathData).optional();
  return {
    schema: createElementSchema('stencil', {
      name: Joi.string(),
      artwork: Joi.object({
        scaleRatio: Joi.number().positive().allow(null),
        width: Joi.number().positive(),
        height: Joi.number().positive(),
        paths: Joi.object(Object.fromEntries(PATH_STYLES.map((style) => [style, pathSchema]))),
        parts: Joi.array().custom(validateParts),
      }),
      x: coordinateSchema,
      y: coordinateSchema,
      angleRadians: Joi.number(),
      scale: Joi.number().positive(),
      isMirrored: Joi.boolean(),
      fallbackRatio: Joi.number().positive(),
      keepsPartColors: Joi.boolean(),
    }),

    getPrimitives(placement, scale) {
      const matrix = getMirroredMatrix(placement, getRatioFactor(placement, scale));
      return [
        ...getSymbolPrimitives(placement.artwork, matrix, placement),
        ...getPartPrimitives(placement, scale),
      ];
    },

    transform: transformPlacement,

    // A drawing symbol, such as a north arrow, is not an item of the building.
    getScheduleEntry: ({ name, artwork }) =>
      artwork.scaleRatio === null ? null : { name, count: 1 },

    rescale: (placement, matrix) => ({
      ...placement,
      ...transformPoint(placement, matrix),
      fallbackRatio: placement.fallbackRatio / matrix[0],
    }),
  };
}
