import { PX_PER_MM } from '@/constants/sheet';
import { getAngle, getDistance, interpolatePoint, offsetPoint } from '@/core/geometry/points';
import { getSegments } from '@/core/geometry/segments';
import { addVector, getCrossProduct, getDirection, getVector } from '@/core/geometry/vectors';
import type { Shape } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

/** How far a flattened circle may lie inside the true one. */
const CIRCLE_TOLERANCE_PX = 0.02;
const MAX_QUARTER_SEGMENT_COUNT = 256;
const ARROWHEAD_HALF_ANGLE = Math.PI / 9;
/** Half of the angle that each arc of a cloud spans. */
const CLOUD_HALF_SWEEP = 1.25;
const CLOUD_ARC_SEGMENT_COUNT = 12;

function getCirclePath([center, first, second]: readonly SheetPoint[]): SheetPoint[] {
  const radius = Math.max(getDistance(center, first), getDistance(center, second));
  const neededCount = Math.ceil((Math.PI / 2) * Math.sqrt(radius / (8 * CIRCLE_TOLERANCE_PX)));
  const segmentCount = 4 * clamp(neededCount, 4, MAX_QUARTER_SEGMENT_COUNT);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = getDirection((2 * Math.PI * index) / segmentCount);
    return addVector(addVector(center, getVector(center, first), x), getVector(center, second), y);
  });
}

/** `winding` is 1 for a clockwise outline and -1 for a counterclockwise one. */
function getCloudArc(from: SheetPoint, to: SheetPoint, winding: number): SheetPoint[] {
  const radius = getDistance(from, to) / 2 / Math.sin(CLOUD_HALF_SWEEP);
  const outward = getAngle(from, to) - (winding * Math.PI) / 2;
  const middle = interpolatePoint(from, to, 0.5);
  const center = offsetPoint(middle, outward, -radius * Math.cos(CLOUD_HALF_SWEEP));
  return Array.from({ length: CLOUD_ARC_SEGMENT_COUNT }, (_, index) => {
    const turn = ((2 * (index + 1)) / CLOUD_ARC_SEGMENT_COUNT - 1) * CLOUD_HALF_SWEEP;
    return offsetPoint(center, outward + winding * turn, radius);
  });
}

function getCloudPath(corners: readonly SheetPoint[]): SheetPoint[] {
  const [first, second, third] = corners;
  const winding = getCrossProduct(getVector(first, second), getVector(second, third)) < 0 ? -1 : 1;
  const halfPerimeter = getDistance(first, second) + getDistance(second, third);
  const chordPx = Math.max(clamp(halfPerimeter / 10, 30, 120), halfPerimeter / 100);
  const arcs = getSegments([...corners, first]).flatMap(([from, to]) => {
    const arcCount = Math.max(1, Math.round(getDistance(from, to) / chordPx));
    const getCusp = (index: number): SheetPoint => interpolatePoint(from, to, index / arcCount);
    return Array.from({ length: arcCount }, (_, index) =>
      getCloudArc(getCusp(index), getCusp(index + 1), winding),
    );
  });
  return [first, ...arcs.flat()];
}

/** One barb, the tip and the other barb of an arrow that points from `tail` to `tip`. */
export function getArrowhead(tail: SheetPoint, tip: SheetPoint, lengthPx: number): SheetPoint[] {
  const barbLength = Math.min(lengthPx, getDistance(tail, tip) / 2);
  const getBarb = (side: number): SheetPoint =>
    offsetPoint(tip, getAngle(tip, tail) + side * ARROWHEAD_HALF_ANGLE, barbLength);
  return [getBarb(-1), tip, getBarb(1)];
}

/** The center lines of a shape. A closed one ends at its first point. */
export function getShapePaths({ form, points, widthMm }: Shape): (readonly SheetPoint[])[] {
  switch (form) {
    case 'line':
    case 'polyline':
      return [points];
    case 'arrow':
      return [points, getArrowhead(points[0], points[1], (2.5 + 4 * widthMm) * PX_PER_MM)];
    case 'rectangle':
      return [[...points, points[0]]];
    case 'cloud':
      return [getCloudPath(points)];
    case 'circle':
      return [getCirclePath(points)];
  }
}
