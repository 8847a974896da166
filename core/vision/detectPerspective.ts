import { getGuidePoints } from '@/core/camera/guidePoints';
import { createLens, TYPICAL_FOCAL_LENGTH_MM } from '@/core/camera/projection';
import {
  getCrossProduct3D,
  getDotProduct3D,
  normalizeVector,
  type Vector3,
} from '@/core/camera/vectors';
import type { Point } from '@/types/geometry';

import { computeGradients, type RgbaImage } from './gradients';
import { findLineSegments, type ImageSegment } from './lineSegments';
import {
  findVanishingCandidates,
  getAgreement,
  isSignificant,
  refinePoint,
  type VanishingPoint,
} from './vanishingCandidates';

/** In long sides of the image: from an ultra-wide lens to about 140 mm. */
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 4;
const MAX_PERPENDICULAR_COSINE = Math.sin((5 * Math.PI) / 180);
/** The fraction of the edges' total length that the three axes must account for. */
const MIN_EXPLAINED_FRACTION = 0.2;

export interface DetectionOptions {
  /** The 35 mm equivalent, where the camera reported it. */
  readonly focalLengthMm?: number | null;
  /** The direction of gravity in camera space, where it was measured. */
  readonly gravity?: Vector3;
  /** `fraction` is in 0..1. */
  readonly onProgress?: (fraction: number) => void;
}

/** The vanishing points of three perpendicular axes. `focalLength` is in long sides of the image. */
interface AxisFrame {
  readonly points: readonly VanishingPoint[];
  readonly focalLength: number;
}

function getAxisDirection([x, y, w]: VanishingPoint, focalLength: number): Vector3 {
  return normalizeVector([x, y, w * focalLength]);
}

/** Returns a frame for each plausible focal length at which the two points are perpendicular. */
function createFrames(
  first: VanishingPoint,
  second: VanishingPoint,
  assumedFocalLength: number,
): AxisFrame[] {
  const impliedFocalLength = Math.sqrt(
    -(first[0] * second[0] + first[1] * second[1]) / (first[2] * second[2]),
  );
  return [assumedFocalLength, impliedFocalLength]
    .filter((focalLength) => focalLength >= MIN_FOCAL_LENGTH && focalLength <= MAX_FOCAL_LENGTH)
    .flatMap((focalLength) => {
      const firstAxis = getAxisDirection(first, focalLength);
      const secondAxis = getAxisDirection(second, focalLength);
      if (Math.abs(getDotProduct3D(firstAxis, secondAxis)) > MAX_PERPENDICULAR_COSINE) return [];
      const [x, y, z] = getCrossProduct3D(firstAxis, secondAxis);
      return { points: [first, second, [x, y, z / focalLength]], focalLength };
    });
}

function getBestAgreement(segment: ImageSegment, { points }: AxisFrame): number {
  return Math.max(...points.map((point) => getAgreement(segment, point)));
}

function* findBestFrame(
  segments: readonly ImageSegment[],
  assumedFocalLength: number,
): Generator<void, AxisFrame | null> {
  const candidates = yield* findVanishingCandidates(segments);
  const frames = candidates.flatMap((first, index) =>
    candidates
      .slice(index + 1)
      .flatMap((second) => createFrames(first, second, assumedFocalLength)),
  );
  let bestFrame: AxisFrame | null = null;
  let bestSupport = MIN_EXPLAINED_FRACTION * segments.reduce((sum, { length }) => sum + length, 0);
  for (const frame of frames) {
    const support = segments.reduce(
      (sum, segment) => sum + segment.length * getBestAgreement(segment, frame),
      0,
    );
    if (support > bestSupport) [bestFrame, bestSupport] = [frame, support];
    yield;
  }
  return bestFrame;
}

/** Fits each point to its own segments, which also corrects for a photo that is cropped off center. */
function refineDirections(segments: readonly ImageSegment[], frame: AxisFrame): Vector3[] {
  return frame.points.map((point) => {
    const ownSegments = segments.filter(
      (segment) => getAgreement(segment, point) === getBestAgreement(segment, frame),
    );
    const refined = isSignificant(ownSegments, point) ? refinePoint(ownSegments, point) : point;
    return getAxisDirection(refined, frame.focalLength);
  });
}

/**
 * Returns the vanishing points of the dominant perpendicular axes in the pixels of `image`, in the
 * order that `PerspectiveGuide` defines, or null when its edges show none.
 */
export function* detectPerspective(
  image: RgbaImage,
  { focalLengthMm, gravity = [0, 1, 0], onProgress }: DetectionOptions = {},
): Generator<void, Point[] | null> {
  const gradients = yield* computeGradients(image);
  onProgress?.(0.4);
  const segments = yield* findLineSegments(gradients);
  onProgress?.(0.8);
  const longSidePx = Math.max(image.width, image.height);
  const lens = createLens(image, focalLengthMm ?? TYPICAL_FOCAL_LENGTH_MM);
  const frame = yield* findBestFrame(segments, lens.focalLengthPx / longSidePx);
  if (!frame) return null;
  const getVerticality = (axis: Vector3): number => Math.abs(getDotProduct3D(axis, gravity));
  const [vertical, first, second] = refineDirections(segments, frame).sort(
    (left, right) => getVerticality(right) - getVerticality(left),
  );
  return getGuidePoints(
    { ...lens, focalLengthPx: frame.focalLength * longSidePx },
    { horizontal: [first, second], vertical },
  );
}
