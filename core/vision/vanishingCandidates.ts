import {
  getCrossProduct3D,
  getDotProduct3D,
  normalizeVector,
  offsetVector,
  type Vector3,
} from '@/core/camera/vectors';
import { createRandom } from '@/utils/createRandom';

import type { ImageSegment } from './lineSegments';

/** Homogeneous (x, y, w) in the coordinates of `ImageSegment`, so that it can be at infinity. */
export type VanishingPoint = Vector3;

const TOLERANCE_RADIANS = (2 * Math.PI) / 180;
const MAX_CANDIDATE_COUNT = 5;
const TRIAL_COUNT = 150;
const REFINEMENT_COUNT = 6;

/** 1 when `segment` points exactly at `point`, falling to 0 at the tolerance. */
export function getAgreement(segment: ImageSegment, point: VanishingPoint): number {
  const x = point[0] - segment.centerX * point[2];
  const y = point[1] - segment.centerY * point[2];
  const cross = segment.unitX * y - segment.unitY * x;
  const error = (cross * cross) / ((x * x + y * y) * TOLERANCE_RADIANS * TOLERANCE_RADIANS);
  return error < 1 ? 1 - error : 0;
}

function getSupport(segments: readonly ImageSegment[], point: VanishingPoint): number {
  let support = 0;
  for (let index = 0; index < segments.length; index++) {
    support += segments[index].length * getAgreement(segments[index], point);
  }
  return support;
}

function getLine({ centerX, centerY, unitX, unitY }: ImageSegment): Vector3 {
  return [-unitY, unitX, unitY * centerX - unitX * centerY];
}

/** Whether more segments agree with `point` than would with some point by chance. */
export function isSignificant(segments: readonly ImageSegment[], point: VanishingPoint): boolean {
  const inlierCount = segments.filter((segment) => getAgreement(segment, point) > 0).length;
  const chanceCount = (segments.length * 2 * TOLERANCE_RADIANS) / Math.PI;
  return inlierCount >= chanceCount + 4 * Math.sqrt(chanceCount) + 3;
}

/** Minimizes the angles between the segments and `initial`, by reweighted least squares. */
export function refinePoint(
  segments: readonly ImageSegment[],
  initial: VanishingPoint,
): VanishingPoint {
  let point = initial;
  for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration++) {
    const rows: [Vector3, Vector3, Vector3] = [
      [0, 0, 0],
      [0, 0, 0],
      [0, 0, 0],
    ];
    for (const segment of segments) {
      const agreement = getAgreement(segment, point);
      if (agreement === 0) continue;
      const x = point[0] - segment.centerX * point[2];
      const y = point[1] - segment.centerY * point[2];
      const weight = (agreement * segment.length) ** 2 / (x * x + y * y);
      const line = getLine(segment);
      for (let row = 0; row < 3; row++)
        rows[row] = offsetVector(rows[row], line, weight * line[row]);
    }
    // Multiplying by the adjugate is one inverse iteration towards the smallest eigenvector.
    const next = normalizeVector([
      getDotProduct3D(getCrossProduct3D(rows[1], rows[2]), point),
      getDotProduct3D(getCrossProduct3D(rows[2], rows[0]), point),
      getDotProduct3D(getCrossProduct3D(rows[0], rows[1]), point),
    ]);
    if (!next.every(Number.isFinite)) break;
    point = next;
  }
  return point;
}

/** RANSAC over the intersections of two segments. `segments` must be sorted longest first. */
function* findStrongestPoint(
  segments: readonly ImageSegment[],
  getRandom: () => number,
): Generator<void, VanishingPoint | null> {
  // Squaring favors the long segments, whose direction is the most exact.
  const pickLine = (): Vector3 => getLine(segments[Math.floor(getRandom() ** 2 * segments.length)]);
  let best: { point: VanishingPoint; support: number } | null = null;
  for (let trial = 0; trial < TRIAL_COUNT; trial++) {
    const point = getCrossProduct3D(pickLine(), pickLine());
    const support = getSupport(segments, point);
    if (support > (best?.support ?? 0)) best = { point, support };
    yield;
  }
  return best && refinePoint(segments, normalizeVector(best.point));
}

/** Returns the points at which significant groups of segments converge. */
export function* findVanishingCandidates(
  segments: readonly ImageSegment[],
): Generator<void, VanishingPoint[]> {
  const getRandom = createRandom(1);
  const candidates: VanishingPoint[] = [];
  let remaining = segments;
  for (let round = 0; round < MAX_CANDIDATE_COUNT && remaining.length > 1; round++) {
    const point = yield* findStrongestPoint(remaining, getRandom);
    if (!point) break;
    if (isSignificant(remaining, point)) candidates.push(point);
    remaining = remaining.filter((segment) => getAgreement(segment, point) === 0);
  }
  return candidates;
}
