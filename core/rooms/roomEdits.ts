import {
  getDirection,
  getDotProduct,
  getVectorLength,
  resizeVector,
  transformVector,
} from '@/core/geometry/vectors';
import type { Room, Wall } from '@/types/drafting';
import type { Point } from '@/types/geometry';
import { UserFacingError } from '@/utils/UserFacingError';

import { getClosingVector, getRoomOutline } from './outline';

/** New readings give a new closing error, which the user has not seen yet. */
function setWalls(room: Room, walls: readonly Wall[]): Room {
  return { ...room, walls, isErrorAccepted: false };
}

function isBackAlongLastWall({ walls }: Room, direction: Point): boolean {
  if (walls.length === 0) return false;
  const previous = resizeVector(walls[walls.length - 1].vector, 1);
  return getDotProduct(previous, resizeVector(direction, 1)) < -1 + 1e-9;
}

/** The unit vector that is `turnDegrees` clockwise of the wall before `index`, or of level. */
export function getTurnedDirection(room: Room, index: number, turnDegrees: number): Point {
  const previous = index > 0 ? resizeVector(room.walls[index - 1].vector, 1) : { x: 1, y: 0 };
  const { x, y } = getDirection((turnDegrees * Math.PI) / 180);
  return transformVector(previous, [x, y, -y, x, 0, 0]);
}

/** Sets the reading at `index`, or adds one after the last. The walls that follow move with it. */
export function setReading(room: Room, index: number, direction: Point, lengthPx: number): Room {
  const vector = resizeVector(direction, lengthPx);
  const isNew = index === room.walls.length;
  if (isNew && isBackAlongLastWall(room, direction)) {
    throw new UserFacingError('That goes back along the last wall. Choose another direction.');
  }
  const walls = [...room.walls];
  walls[index] = { vector, openings: isNew ? [] : walls[index].openings };
  return setWalls(room, walls);
}

export function deleteReading(room: Room, index: number): Room {
  const walls = room.walls.filter((_, wallIndex) => wallIndex !== index);
  return setWalls(room, walls);
}

/** False when that wall would have no length, or would lie on the last one. */
export function canAddClosingWall(room: Room): boolean {
  const { state, gapPx } = getRoomOutline(room);
  return state === 'open' && gapPx > 0 && !isBackAlongLastWall(room, getClosingVector(room));
}

/** Adds the wall that leads back to the start, for a side that cannot be measured. */
export function addClosingWall(room: Room): Room {
  const vector = getClosingVector(room);
  return setReading(room, room.walls.length, vector, getVectorLength(vector));
}
