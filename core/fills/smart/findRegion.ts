import type { Point } from '@/types/geometry';

import { selectConnected, selectSmall } from './components';
import {
  dilateMask,
  erodeMask,
  findNearestPixel,
  invertMask,
  isTouchingBorder,
  subtractMask,
  uniteMasks,
  type RunMask,
} from './runMask';

/** In pixels: how far a tap on a line or on text moves to find open space. */
const MAX_SEED_DISTANCE = 8;

/** In gap radii: how deep a corner or a recess may be. */
const POCKET_DEPTH = 5;

/** In pixels. */
interface RegionOptions {
  readonly seed: Point;
  readonly gapRadius: number;
  /** A free-standing mark up to this size does not narrow a passage into a gap. */
  readonly maxMarkSize: number;
}

/**
 * Returns the part of `free` around `seed` that a square of side 2 × gapRadius + 1 can reach, with
 * the corners that it cannot enter. Returns null when that part reaches the image's border.
 */
export function* findRegion(
  free: RunMask,
  { seed, gapRadius, maxMarkSize }: RegionOptions,
): Generator<void, RunMask | null> {
  const seedPixel = findNearestPixel(free, seed.x, seed.y, MAX_SEED_DISTANCE);
  if (!seedPixel) return null;
  const marks = selectSmall(invertMask(free), maxMarkSize);
  yield;
  const passable = selectConnected(uniteMasks(free, marks), seedPixel);
  // The counters of letters stay with the marks, so that each letter is one hole.
  const obstacles = selectSmall(invertMask(selectConnected(free, seedPixel)), maxMarkSize);
  yield;
  const centers = erodeMask(passable, gapRadius);
  const firstCenter = findNearestPixel(centers, seed.x, seed.y, gapRadius * 2);
  // The tapped space is narrower than the gap tolerance, as the cavity of a wall is.
  if (!firstCenter) return isTouchingBorder(passable) ? null : subtractMask(passable, obstacles);
  yield;
  const swept = dilateMask(selectConnected(centers, firstCenter), gapRadius);
  if (isTouchingBorder(swept)) return null;
  yield;

  // What is left is either a dead end near the swept area, or leads through a gap to another space.
  const remainder = subtractMask(passable, swept);
  const distant = subtractMask(remainder, dilateMask(swept, gapRadius * POCKET_DEPTH));
  yield;
  const beyondGaps = selectConnected(remainder, uniteMasks(distant, centers));
  return subtractMask(subtractMask(passable, beyondGaps), obstacles);
}
