import { scaleVector } from '@/core/camera/vectors';
import { getUnderlayBounds } from '@/core/document/sheetBounds';
import { doBoundsIntersect, getBoundsCorners, getPointBounds } from '@/core/geometry/bounds';
import { getPxPerUnit, MM_PER_UNIT } from '@/core/units/scale';
import { getScalePresets } from '@/core/units/scalePresets';
import type { Underlay } from '@/types/document';
import type { Bounds, Placement, Point, Size } from '@/types/geometry';
import type { Units } from '@/types/units';
import { UserFacingError } from '@/utils/UserFacingError';

import {
  applyHomography,
  createSquareHomography,
  getDepth,
  invertHomography,
  type Homography,
} from './homography';
import {
  findCornerProblem,
  getSideLengths,
  sortCorners,
  type Quadrilateral,
} from './quadrilateral';

/** The output surface takes at most 36 MB. */
const MAX_OUTPUT_SIDE_PX = 4096;
const MAX_OUTPUT_PIXEL_COUNT = 9e6;
const MAX_ASPECT_RATIO = 50;
/** The wall's long side on paper is at most this, so that the elevation fits A3. */
const MAX_PAPER_SIDE_MM = 280;
/** The surroundings to keep on each side, as fractions of the wall's size. The first that fits wins. */
const MARGIN_FRACTIONS = [0.15, 0.05];

/** A rectangle of known real size, in `units`, and its corners on the sheet. */
export interface PhotoWall extends Size {
  readonly corners: Quadrilateral;
  readonly units: Units;
}

export interface ElevationPlan {
  readonly size: Size;
  /** Maps the photo's sheet coordinates to the elevation's pixels. */
  readonly homography: Homography;
  /** The part of the photo's sheet that the elevation shows. */
  readonly sourceBounds: Bounds;
  /** Elevation pixels per pixel of the photo's sheet, along the wall's sharpest side. */
  readonly pixelScale: number;
  readonly scaleRatio: number;
  /** Puts the wall's top left corner at the origin of the sheet, at `scaleRatio`. */
  readonly placement: Placement;
}

function getMarginCorners(margin: number): Point[] {
  return getBoundsCorners({ minX: -margin, minY: -margin, maxX: 1 + margin, maxY: 1 + margin });
}

/** A margin must not come close to the camera, where the wall's plane leaves the photo for infinity. */
function chooseMargin(wallToSheet: Homography): number {
  const getMinDepth = (margin: number): number =>
    Math.min(...getMarginCorners(margin).map((corner) => getDepth(wallToSheet, corner)));
  return MARGIN_FRACTIONS.find((margin) => getMinDepth(margin) > getMinDepth(0) / 2) ?? 0;
}

function chooseRatio({ width, height, units }: PhotoWall): number {
  const minRatio = (Math.max(width, height) * MM_PER_UNIT[units]) / MAX_PAPER_SIDE_MM;
  const ratios = getScalePresets(units).map(({ ratio }) => ratio);
  return ratios.find((ratio) => ratio >= minRatio) ?? Math.max(...ratios);
}

function assertUsableWall({ corners, width, height }: PhotoWall, photo: Underlay): void {
  const problem = findCornerProblem(corners, photo.placement.scale);
  if (problem) throw new UserFacingError(problem);
  if (!doBoundsIntersect(getPointBounds(corners), getUnderlayBounds(photo))) {
    throw new UserFacingError('The corners are outside the photo.');
  }
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    throw new UserFacingError(
      `One side is over ${MAX_ASPECT_RATIO} times the other. Check the units of both.`,
    );
  }
}

/** Throws a UserFacingError that names the cause when `wall` cannot be rectified. */
export function planElevation(wall: PhotoWall, photo: Underlay): ElevationPlan {
  assertUsableWall(wall, photo);
  const { width, height, units } = wall;
  const corners = sortCorners(wall.corners);
  const wallToSheet = createSquareHomography(corners);
  const margin = chooseMargin(wallToSheet);
  const [outerWidth, outerHeight] = [width * (1 + 2 * margin), height * (1 + 2 * margin)];

  const [top, right, bottom, left] = getSideLengths(corners);
  const sourcePxPerUnit = Math.max(top / width, bottom / width, left / height, right / height);
  const outputPxPerUnit = Math.min(
    sourcePxPerUnit / photo.placement.scale,
    MAX_OUTPUT_SIDE_PX / Math.max(outerWidth, outerHeight),
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (outerWidth * outerHeight)),
  );
  const size = {
    width: Math.max(1, Math.round(outerWidth * outputPxPerUnit)),
    height: Math.max(1, Math.round(outerHeight * outputPxPerUnit)),
  };

  // Derived from the rounded size, so that a pixel is exactly square and the scale is exact.
  const outputCorners = getBoundsCorners({
    minX: -margin,
    minY: -margin,
    maxX: size.width / outputPxPerUnit / width - margin,
    maxY: size.height / outputPxPerUnit / height - margin,
  }).map((corner) => applyHomography(wallToSheet, corner));
  const [xRow, yRow, depthRow] = invertHomography(createSquareHomography(outputCorners));

  const scaleRatio = chooseRatio(wall);
  const sheetPxPerUnit = getPxPerUnit(scaleRatio, units);
  return {
    size,
    homography: [scaleVector(xRow, size.width), scaleVector(yRow, size.height), depthRow],
    sourceBounds: getPointBounds(outputCorners),
    pixelScale: outputPxPerUnit / sourcePxPerUnit,
    scaleRatio,
    placement: {
      x: -margin * width * sheetPxPerUnit,
      y: -margin * height * sheetPxPerUnit,
      scale: sheetPxPerUnit / outputPxPerUnit,
      angleRadians: 0,
    },
  };
}
