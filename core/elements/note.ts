import Joi from 'joi';

import { PX_PER_MM } from '@/constants/sheet';
import { wrapText } from '@/core/export/wrapText';
import { transformPoint } from '@/core/geometry/matrix';
import { flattenPoints, offsetPoint } from '@/core/geometry/points';
import type { Note } from '@/types/drafting';
import type { Primitive, TextPrimitive } from '@/types/primitives';

import type { ElementDefinition } from './ElementDefinition';
import { createElementSchema, pointSchema } from './schemas';
import { getArrowhead } from './shapePaths';
import { transformTextOrientation } from './textOrientation';

export const LINE_HEIGHT_EM = 1.35;
const HALF_CAP_HEIGHT_EM = 0.36;
const OPPOSITE_ALIGNS = { left: 'right', center: 'center', right: 'left' } as const;

function getLines({ text, maxLineLength = Infinity }: Note): string[] {
  const fitsLine = (line: string): boolean => line.length <= maxLineLength;
  const paragraphs = text.replace(/\t/g, ' ').split(/\r\n?|\n/);
  return paragraphs.flatMap((paragraph) => wrapText(paragraph, Infinity, fitsLine));
}

function getNoteLinePrimitives(note: Note): TextPrimitive[] {
  const { position, angleRadians, align, font, color, opacity, blend } = note;
  const sizePx = note.textSizeMm * PX_PER_MM;
  const style = { sizePx, angleRadians, align, font, color, opacity, blend };
  return getLines(note).map((text, index) => {
    const dropPx = (HALF_CAP_HEIGHT_EM + index * LINE_HEIGHT_EM) * sizePx;
    const origin = offsetPoint(position, angleRadians + Math.PI / 2, dropPx);
    return { type: 'text', text, ...origin, ...style };
  });
}

/** A level landing beside the first line, and an arrow from there to the tip. */
function getLeaderPrimitives(note: Note): Primitive[] {
  const { leaderTip, position, color, opacity, blend } = note;
  if (!leaderTip) return [];
  const sizePx = note.textSizeMm * PX_PER_MM;
  const outward = note.angleRadians + (note.align === 'right' ? 0 : Math.PI);
  const elbow = offsetPoint(position, outward, 1.2 * sizePx);
  const line = flattenPoints([offsetPoint(position, outward, 0.35 * sizePx), elbow, leaderTip]);
  const head = flattenPoints(getArrowhead(elbow, leaderTip, 0.9 * sizePx));
  return [
    { type: 'line', polylines: [line], widthPx: 0.07 * sizePx, color, opacity, blend },
    { type: 'fill', contours: [head], fillRule: 'nonzero', color, opacity, blend },
  ];
}

export const noteDefinition: ElementDefinition<Note> = {
  schema: createElementSchema('note', {
    text: Joi.string().allow(''),
    position: pointSchema,
    angleRadians: Joi.number().unsafe(),
    align: Joi.valid(...Object.keys(OPPOSITE_ALIGNS)),
    font: Joi.valid('regular', 'bold', 'mono'),
    textSizeMm: Joi.number().positive(),
    maxLineLength: Joi.number().integer().positive().optional(),
    leaderTip: pointSchema.optional(),
  }),

  getPrimitives: (note) => [...getLeaderPrimitives(note), ...getNoteLinePrimitives(note)],

  transform(note, matrix) {
    const orientation = transformTextOrientation(note.angleRadians, matrix);
    const { angleRadians, isReversed, isInverted } = orientation;
    const heightPx = (getLines(note).length - 1) * LINE_HEIGHT_EM * note.textSizeMm * PX_PER_MM;
    const position = transformPoint(note.position, matrix);
    return {
      ...note,
      angleRadians,
      align: isReversed ? OPPOSITE_ALIGNS[note.align] : note.align,
      position: isInverted ? offsetPoint(position, angleRadians - Math.PI / 2, heightPx) : position,
      ...(note.leaderTip && { leaderTip: transformPoint(note.leaderTip, matrix) }),
    };
  },
};
