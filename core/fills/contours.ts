import {
  areaPathsD,
  differenceD,
  EndType,
  FillRule,
  inflatePathsD,
  JoinType,
  unionD,
  type PathsD,
} from 'clipper2-ts';
import simplify from 'simplify-js';

import type { Capsule } from '@/core/elements/ElementDefinition';
import { flattenPoints, getAngle, offsetPoint, readPoints } from '@/core/geometry/points';
import { getWindingNumber } from '@/core/geometry/polygon';
import type { Point } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

/** Clipper rounds to a thousandth of a sheet pixel. */
const DECIMAL_COUNT = 3;

/** At up to 40 bytes a vertex, a fill stays within one stored chunk. */
const MAX_VERTEX_COUNT = 1500;

const CAP_SEGMENT_COUNT = 8;

/** Not Clipper's `makePathD`, whose points have a `z` that no element's schema allows. */
export function getContourPoints(contour: Coordinates): Point[] {
  return readPoints(contour, 2);
}

/** In square sheet pixels, less the holes. */
export function getContoursArea(contours: readonly Coordinates[]): number {
  return Math.abs(areaPathsD(contours.map(getContourPoints)));
}

export function isInsideContours(contours: readonly Coordinates[], point: Point): boolean {
  return contours.reduce((sum, contour) => sum + getWindingNumber(contour, point), 0) !== 0;
}

/** The first point is kept, so it should be a corner. */
export function simplifyRing(ring: readonly Point[], tolerance: number): Point[] {
  return simplify([...ring, ring[0]], tolerance, true).slice(0, -1);
}

function limitVertexCount(paths: PathsD): Coordinates[] {
  let rings = paths;
  for (let tolerance = 0.05; rings.flat().length > MAX_VERTEX_COUNT; tolerance *= 2) {
    const simplified = paths.map((path) => simplifyRing(path, tolerance));
    rings = unionD(simplified, [], FillRule.NonZero, DECIMAL_COUNT);
  }
  return rings.map(flattenPoints);
}

/** Resolves crossings. A ring inside another is a hole when it runs in the opposite direction. */
export function createContours(rings: readonly (readonly Point[])[]): Coordinates[] {
  const paths = rings.map((ring) => [...ring]);
  return limitVertexCount(unionD(paths, [], FillRule.NonZero, DECIMAL_COUNT));
}

export function getCapsuleRing({ start, end, radius }: Capsule): Point[] {
  const angle = getAngle(start, end) - Math.PI / 2;
  return [end, start].flatMap((center, side) =>
    Array.from({ length: CAP_SEGMENT_COUNT + 1 }, (_, index) =>
      offsetPoint(center, angle + Math.PI * (side + index / CAP_SEGMENT_COUNT), radius),
    ),
  );
}

export function subtractRing(contours: readonly Coordinates[], ring: Point[]): Coordinates[] {
  const paths = contours.map(getContourPoints);
  return limitVertexCount(differenceD(paths, [ring], FillRule.NonZero, DECIMAL_COUNT));
}

/** Grows the area by `distance`, or shrinks it when that is negative. Corners stay sharp. */
export function offsetContours(contours: readonly Coordinates[], distance: number): Coordinates[] {
  const paths = contours.map(getContourPoints);
  const miterLimit = 4;
  return inflatePathsD(
    paths,
    distance,
    JoinType.Miter,
    EndType.Polygon,
    miterLimit,
    DECIMAL_COUNT,
  ).map(flattenPoints);
}
