import Joi from 'joi';

import { transformPoint } from '@/core/geometry/matrix';
import { flattenPoints } from '@/core/geometry/points';
import { addVector, getVectorLength, transformVector } from '@/core/geometry/vectors';
import { cutOpening, getWallContours } from '@/core/rooms/openings';
import { getRoomOutline } from '@/core/rooms/outline';
import { getRoomPrimitives } from '@/core/rooms/roomPrimitives';
import { getWallLayouts } from '@/core/rooms/wallLayout';
import type { Room, Wall } from '@/types/drafting';
import type { Matrix } from '@/types/geometry';

import type { ElementDefinition } from './ElementDefinition';
import { coordinateSchema, createElementSchema, pointSchema } from './schemas';

const wallSchema = Joi.object({
  vector: pointSchema,
  openings: Joi.array().items(Joi.array().items(coordinateSchema.optional()).length(2).optional()),
});

function transformWall(wall: Wall, matrix: Matrix): Wall {
  const vector = transformVector(wall.vector, matrix);
  const factor = getVectorLength(vector) / getVectorLength(wall.vector);
  return { vector, openings: wall.openings.map(([from, to]) => [from * factor, to * factor]) };
}

export const roomDefinition: ElementDefinition<Room> = {
  schema: createElementSchema('room', {
    name: Joi.string(),
    start: pointSchema,
    walls: Joi.array().items(wallSchema).min(1),
    wallThicknessPx: Joi.number().unsafe().positive(),
    textSizeMm: Joi.number().positive(),
    isErrorAccepted: Joi.boolean(),
  }),

  getPrimitives: getRoomPrimitives,

  transform(room, matrix) {
    const [a, b, c, d] = matrix;
    return {
      ...room,
      start: transformPoint(room.start, matrix),
      walls: room.walls.map((wall) => transformWall(wall, matrix)),
      wallThicknessPx: room.wallThicknessPx * Math.sqrt(Math.abs(a * d - b * c)),
    };
  },

  /** Cuts openings, and keeps the readings for as long as any wall is left. */
  erase(room, capsule) {
    const layouts = getWallLayouts(room);
    const walls = room.walls.map((wall, index) => cutOpening(wall, layouts[index], capsule));
    if (walls.every((wall, index) => wall === room.walls[index])) return null;
    return getWallContours(walls, layouts).length > 0 ? [{ ...room, walls }] : [];
  },

  /** A corner projected through its wall is where the next room's inside face starts. */
  getSnapPoints: (room) =>
    getWallLayouts(room).flatMap(({ start, end, outerStart, outerEnd, outward, thicknessPx }) => [
      ...[start, end, outerStart, outerEnd],
      ...[start, end].map((corner) => addVector(corner, outward, thicknessPx)),
    ]),

  getSnapPaths: (room) =>
    getWallLayouts(room).flatMap(({ start, end, outerStart, outerEnd }) => [
      flattenPoints([start, end]),
      flattenPoints([outerStart, outerEnd]),
    ]),

  getScheduleEntry(room) {
    const { areaPx } = getRoomOutline(room);
    return areaPx === null ? null : { name: room.name, areaPx };
  },
};
