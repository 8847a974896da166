import Joi from 'joi';

import { PX_PER_MM } from '@/constants/sheet';
import { expandBounds, getBoundsCorners } from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { flattenPoints } from '@/core/geometry/points';
import type { Stamp } from '@/types/drafting';
import type { Primitive } from '@/types/primitives';

import type { ElementDefinition } from './ElementDefinition';
import { estimateTextWidth } from './primitiveBounds';
import { createElementSchema, pointSchema } from './schemas';
import { transformTextOrientation } from './textOrientation';

/** A title above a date, in a double frame. Lengths here are in ems of the title. */
function getStampPrimitives(stamp: Stamp): Primitive[] {
  const { center, angleRadians, color, opacity, blend } = stamp;
  const emPx = stamp.textSizeMm * PX_PER_MM;
  const matrix = getPlacementMatrix({ ...center, scale: emPx, angleRadians });
  const lines = [
    { text: stamp.title, font: 'bold', sizePx: 1, baseline: -0.05 },
    { text: stamp.date, font: 'regular', sizePx: 0.65, baseline: 0.85 },
  ] as const;
  const halfWidth = Math.max(...lines.map(estimateTextWidth)) / 2 + 0.4;
  const innerFrame = { minX: -halfWidth, maxX: halfWidth, minY: -1.2, maxY: 1.25 };

  const getFrame = (margin: number, width: number): Primitive => {
    const corners = getBoundsCorners(expandBounds(innerFrame, margin));
    const polylines = [flattenPoints(corners.map((corner) => transformPoint(corner, matrix)))];
    const widthPx = width * emPx;
    return { type: 'line', polylines, isClosed: true, widthPx, color, opacity, blend };
  };
  const texts = lines.map(({ text, font, sizePx, baseline }): Primitive => {
    const origin = transformPoint({ x: 0, y: baseline }, matrix);
    const style = { font, sizePx: sizePx * emPx, color, opacity, blend };
    return { type: 'text', text, ...origin, angleRadians, align: 'center', ...style };
  });
  return [getFrame(0.2, 0.12), getFrame(0, 0.04), ...texts];
}

export const stampDefinition: ElementDefinition<Stamp> = {
  schema: createElementSchema('stamp', {
    title: Joi.string(),
    date: Joi.string(),
    center: pointSchema,
    angleRadians: Joi.number().unsafe(),
    textSizeMm: Joi.number().positive(),
  }),
  getPrimitives: getStampPrimitives,
  transform: (stamp, matrix) => ({
    ...stamp,
    center: transformPoint(stamp.center, matrix),
    angleRadians: transformTextOrientation(stamp.angleRadians, matrix).angleRadians,
  }),
};
