import { areaD } from 'clipper2-ts';

import { getSegmentIntersection, getSegments } from '@/core/geometry/segments';
import {
  addVector,
  getDotProduct,
  getNormal,
  getVectorLength,
  resizeVector,
} from '@/core/geometry/vectors';
import type { Room } from '@/types/drafting';
import type { Point, SheetPoint } from '@/types/geometry';

// Both are fractions of the perimeter: 0.5 mm and 40 cm in 20 m.
const MAX_ROUNDING_ERROR = 2.5e-5;
const MAX_CLOSING_ERROR = 0.02;

export interface RoomOutline {
  /** "returned" is near enough to the start that the gap is a closing error, not a missing wall. */
  readonly state: 'open' | 'returned' | 'closed';
  /** On the inside faces: one more than there are walls. A closed outline ends at its start. */
  readonly corners: readonly SheetPoint[];
  /** From the start to where the readings end. Zero when that is only rounding. */
  readonly gapPx: number;
  readonly perimeterPx: number;
  /** Null while the room is open, or when its walls cross. */
  readonly areaPx: number | null;
}

function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * The surveyor's transit rule, along and across the first wall: each wall takes a share of the
 * error in proportion to its extent on that axis, so right angles stay right angles.
 */
function distributeError(vectors: readonly Point[]): readonly Point[] {
  const firstAxis = resizeVector(vectors[0], 1);
  return [firstAxis, getNormal(firstAxis)].reduce((adjusted, axis) => {
    const extents = vectors.map((vector) => getDotProduct(vector, axis));
    const errorRate = getSum(extents) / (getSum(extents.map(Math.abs)) || 1);
    return adjusted.map((vector, index) =>
      addVector(vector, axis, -errorRate * Math.abs(extents[index])),
    );
  }, vectors);
}

function chainVectors(start: SheetPoint, vectors: readonly Point[]): SheetPoint[] {
  const corners = [start];
  vectors.forEach((vector, index) => corners.push(addVector(corners[index], vector)));
  return corners;
}

function doWallsCross(closedCorners: readonly SheetPoint[]): boolean {
  const faces = getSegments(closedCorners);
  return faces.some((face, index) => {
    const unconnectedFaces = faces.slice(index + 2, index === 0 ? -1 : undefined);
    return unconnectedFaces.some((other) => getSegmentIntersection(face, other) !== null);
  });
}

/** From the end of the last reading back to the start. */
export function getClosingVector({ walls }: Room): Point {
  return walls.reduce((sum, { vector }) => addVector(sum, vector, -1), { x: 0, y: 0 });
}

export function getRoomOutline(room: Room): RoomOutline {
  const vectors = room.walls.map((wall) => wall.vector);
  const perimeterPx = getSum(vectors.map(getVectorLength));
  const errorPx = getVectorLength(getClosingVector(room));
  const gapPx = errorPx > perimeterPx * MAX_ROUNDING_ERROR ? errorPx : 0;
  const hasReturned = vectors.length >= 3 && gapPx <= perimeterPx * MAX_CLOSING_ERROR;
  if (!hasReturned || (gapPx > 0 && !room.isErrorAccepted)) {
    const corners = chainVectors(room.start, vectors);
    return { state: hasReturned ? 'returned' : 'open', corners, gapPx, perimeterPx, areaPx: null };
  }
  const corners = [...chainVectors(room.start, distributeError(vectors).slice(0, -1)), room.start];
  const areaPx = doWallsCross(corners) ? null : Math.abs(areaD(corners));
  return { state: 'closed', corners, gapPx, perimeterPx, areaPx };
}
