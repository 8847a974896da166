import { getBoundsCorners } from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance } from '@/core/geometry/points';
import type { Underlay } from '@/types/document';
import type { Point } from '@/types/geometry';

/** Four corners, each joined to the next. */
export type Quadrilateral = readonly Point[];

const MIN_CORNER_SINE = Math.sin((8 * Math.PI) / 180);
const MIN_SIDE_PHOTO_PX = 16;

/** The middle of the photo, in sheet coordinates. */
export function getInitialCorners({ widthPx, heightPx, placement }: Underlay): Quadrilateral {
  const middle = {
    minX: widthPx / 4,
    minY: heightPx / 4,
    maxX: widthPx * 0.75,
    maxY: heightPx * 0.75,
  };
  return getBoundsCorners(middle).map((corner) =>
    transformPoint(corner, getPlacementMatrix(placement)),
  );
}

/** The sine of the turn at each corner: positive for clockwise on screen. */
function getTurnSines(corners: Quadrilateral): number[] {
  return corners.map((corner, index) =>
    Math.sin(
      getAngle(corner, corners[(index + 1) % 4]) - getAngle(corners[(index + 3) % 4], corner),
    ),
  );
}

export function getSideLengths(corners: Quadrilateral): number[] {
  return corners.map((corner, index) => getDistance(corner, corners[(index + 1) % 4]));
}

/**
 * Returns why `corners` cannot be the photo of a rectangle, in the user's words, or null.
 * `photoPixelSize` is the size of one pixel of the photo in the units of `corners`.
 */
export function findCornerProblem(corners: Quadrilateral, photoPixelSize: number): string | null {
  if (Math.min(...getSideLengths(corners)) < MIN_SIDE_PHOTO_PX * photoPixelSize) {
    return 'Two corners are too close together. Drag them apart.';
  }
  const sines = getTurnSines(corners);
  if (sines.some((sine) => Math.abs(sine) < MIN_CORNER_SINE)) {
    return 'Three corners are almost in line. Use a photo that faces the wall more directly.';
  }
  const clockwiseCount = sines.filter((sine) => sine > 0).length;
  if (clockwiseCount === 2) return 'Two sides cross. Swap two of the corners.';
  if (clockwiseCount % 2 === 1)
    return 'One corner points inward. Drag it out to the edge of the wall.';
  return null;
}

/** Sorts the corners of a convex quadrilateral clockwise from its top left. */
export function sortCorners(corners: Quadrilateral): Quadrilateral {
  const clockwise = getTurnSines(corners)[0] > 0 ? corners : [...corners].reverse();
  const rotations = clockwise.map((_, index) => [
    ...clockwise.slice(index),
    ...clockwise.slice(0, index),
  ]);
  // The verticals decide, since perspective tilts them far less than the horizontals.
  const getUprightness = ([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): number =>
    Math.sin(getAngle(topLeft, bottomLeft)) + Math.sin(getAngle(topRight, bottomRight));
  return rotations.sort((first, second) => getUprightness(second) - getUprightness(first))[0];
}
