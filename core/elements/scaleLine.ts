import Joi from 'joi';

import { PX_PER_MM } from '@/constants/sheet';
import { transformPoint } from '@/core/geometry/matrix';
import {
  flattenPoints,
  getAngle,
  getDistance,
  interpolatePoint,
  offsetPoint,
} from '@/core/geometry/points';
import { formatSheetLength } from '@/core/units/formatLength';
import type { InkStyle, ScaleLine } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive, TextPrimitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema, pointSchema } from './schemas';

export type Dimension = InkStyle & Pick<ScaleLine, 'start' | 'end' | 'textSizeMm'>;

/** Text on a drawing reads from the bottom or from the right. */
export function getReadingAngle(start: SheetPoint, end: SheetPoint): number {
  const angle = getAngle(start, end);
  const isUpright = angle >= -Math.PI / 2 - 0.01 && angle < Math.PI / 2 - 0.01;
  return isUpright ? angle : getAngle(end, start);
}

/** Null while the sheet is not to scale. */
export function getDimensionLabel(dimension: Dimension, scale: SheetScale): TextPrimitive | null {
  if (scale.scaleRatio === null) return null;
  const { start, end, color, opacity, blend } = dimension;
  const sizePx = dimension.textSizeMm * PX_PER_MM;
  const angleRadians = getReadingAngle(start, end);
  const middle = interpolatePoint(start, end, 0.5);
  return {
    type: 'text',
    text: formatSheetLength(getDistance(start, end), scale.scaleRatio, scale.units),
    ...offsetPoint(middle, angleRadians - Math.PI / 2, sizePx * 0.45),
    sizePx,
    angleRadians,
    align: 'center',
    font: 'regular',
    color,
    opacity,
    blend,
  };
}

/** A line with an architect's tick at each end, labelled with its real length. */
export function getDimensionPrimitives(dimension: Dimension, scale: SheetScale): Primitive[] {
  const { start, end, color, opacity, blend } = dimension;
  const sizePx = dimension.textSizeMm * PX_PER_MM;
  const tickAngle = getAngle(start, end) - Math.PI / 4;
  const ticks = [start, end].map((point) =>
    flattenPoints([-0.5, 0.5].map((side) => offsetPoint(point, tickAngle, side * sizePx))),
  );
  const line = { type: 'line', color, opacity, blend } as const;
  const label = getDimensionLabel(dimension, scale);
  return [
    { ...line, polylines: [flattenPoints([start, end])], widthPx: sizePx * 0.06, cap: 'butt' },
    { ...line, polylines: ticks, widthPx: sizePx * 0.12 },
    ...(label ? [label] : []),
  ];
}

export const scaleLineDefinition: ElementDefinition<ScaleLine> = {
  schema: createElementSchema('scaleLine', {
    start: pointSchema,
    end: pointSchema,
    textSizeMm: Joi.number().positive(),
  }),
  getPrimitives: getDimensionPrimitives,
  getSnapPoints: ({ start, end }) => [start, end],
  transform: (line, matrix) => ({
    ...line,
    start: transformPoint(line.start, matrix),
    end: transformPoint(line.end, matrix),
  }),
};
