import { areaD } from 'clipper2-ts';

import { getDistance, interpolatePoint } from '@/core/geometry/points';
import { getSegmentIntersection, getSegments, type LineSegment } from '@/core/geometry/segments';
import {
  addVector,
  getDotProduct,
  getNormal,
  getVector,
  resizeVector,
} from '@/core/geometry/vectors';
import type { Room } from '@/types/drafting';
import type { Point, SheetPoint } from '@/types/geometry';

import { getRoomOutline, type RoomOutline } from './outline';

/** Walls that are nearer than 20° to parallel meet without a mitre, which would be a long spike. */
const MAX_MITRE_COSINE = Math.cos(Math.PI / 9);

interface WallFace {
  /** The ends of the inside face. */
  readonly start: SheetPoint;
  readonly end: SheetPoint;
  /** A unit vector, away from the room. */
  readonly outward: Point;
  readonly thicknessPx: number;
}

export interface WallLayout extends WallFace {
  readonly outerStart: SheetPoint;
  readonly outerEnd: SheetPoint;
  /** Whether a corner at either end juts into the room, as the inner corner of an L does. */
  readonly isAtReflexCorner: boolean;
}

/** The two faces of a thin partition share it, so that neither grows through into the room. */
function limitThickness(face: WallFace, otherFaces: readonly LineSegment[]): WallFace {
  const middle = interpolatePoint(face.start, face.end, 0.5);
  const ray: LineSegment = [middle, addVector(middle, face.outward, 2 * face.thicknessPx)];
  const limits = otherFaces.map((other) => {
    const crossing = getSegmentIntersection(ray, other);
    return (crossing && getDistance(middle, crossing) / 2) || face.thicknessPx;
  });
  return { ...face, thicknessPx: Math.min(face.thicknessPx, ...limits) };
}

/** Where the outside of `face` meets the outside of `neighbor`, at their shared `corner`. */
function getOuterCorner(corner: SheetPoint, face: WallFace, neighbor?: WallFace): SheetPoint {
  const cosine = neighbor ? getDotProduct(face.outward, neighbor.outward) : 1;
  const isMitred = neighbor && Math.abs(cosine) < MAX_MITRE_COSINE;
  if (!isMitred) return addVector(corner, face.outward, face.thicknessPx);
  const getFactor = (own: WallFace, other: WallFace): number =>
    (own.thicknessPx - other.thicknessPx * cosine) / (1 - cosine ** 2);
  const alongOwn = addVector(corner, face.outward, getFactor(face, neighbor));
  return addVector(alongOwn, neighbor.outward, getFactor(neighbor, face));
}

function isReflexCorner(before?: WallFace, after?: WallFace): boolean {
  if (!before || !after) return false;
  return getDotProduct(before.outward, resizeVector(getVector(after.start, after.end), 1)) > 0.01;
}

/** Thickness grows outward, whichever way round the room was measured. */
export function layOutWalls(room: Room, { corners, state }: RoomOutline): WallLayout[] {
  // The area is positive for a clockwise outline. A straight one counts as clockwise.
  const outwardSign = areaD([...corners]) < -1e-3 ? 1 : -1;
  const segments = getSegments(corners);
  const faces = segments.map((segment) => {
    const [start, end] = segment;
    const outward = resizeVector(getNormal(getVector(start, end)), outwardSign);
    const otherFaces = segments.filter((other) => other !== segment);
    return limitThickness({ start, end, outward, thicknessPx: room.wallThicknessPx }, otherFaces);
  });
  const getFace = (index: number): WallFace | undefined =>
    faces[state === 'closed' ? (index + faces.length) % faces.length : index];

  return faces.map((face, index) => {
    const [previous, next] = [getFace(index - 1), getFace(index + 1)];
    return {
      ...face,
      outerStart: getOuterCorner(face.start, face, previous),
      outerEnd: getOuterCorner(face.end, face, next),
      isAtReflexCorner: isReflexCorner(previous, face) || isReflexCorner(face, next),
    };
  });
}

export function getWallLayouts(room: Room): WallLayout[] {
  return layOutWalls(room, getRoomOutline(room));
}
