import {
  createContours,
  getContourPoints,
  isInsideContours,
  offsetContours,
} from '@/core/fills/contours';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

import { findEnclosedContours, SolidInkError, type RegionSearch } from './findEnclosedContours';
import { removeMarks } from './removeMarks';

/** Bridges a line of up to 0.8 mm, such as a dimension or a door swing, but not a wall. */
const JOIN_DISTANCE_PX = 4;

/** The regions under `points` as one area, or null when any of them is open. */
export async function findJoinedContours(
  points: readonly SheetPoint[],
  search: Omit<RegionSearch, 'point'>,
): Promise<Coordinates[] | null> {
  const regions: Coordinates[][] = [];
  const grownContours: Coordinates[] = [];
  for (const [index, point] of points.entries()) {
    if (isInsideContours(grownContours, point)) continue;
    try {
      const region = await findEnclosedContours({ ...search, point });
      if (!region) return null;
      regions.push(region);
      grownContours.push(...offsetContours(region, JOIN_DISTANCE_PX));
    } catch (error) {
      // A drag crosses lines on its way, but must not start on one.
      if (index === 0 || !(error instanceof SolidInkError)) throw error;
    }
  }
  if (regions.length === 1) return regions[0];
  const joined = offsetContours(
    createContours(grownContours.map(getContourPoints)),
    -JOIN_DISTANCE_PX,
  );
  return createContours(removeMarks(joined.map(getContourPoints), search.scaleRatio));
}
