import type { Bounds, Size } from '@/types/geometry';

import { expandBounds, intersectBounds } from './bounds';

/** The whole pixels of an image that anti-aliased ink within `bounds` can reach. Null when none. */
export function getPixelRegion(bounds: Bounds, { width, height }: Size): Bounds | null {
  const { minX, minY, maxX, maxY } = expandBounds(bounds, 2);
  const region = intersectBounds(
    {
      minX: Math.floor(minX),
      minY: Math.floor(minY),
      maxX: Math.ceil(maxX),
      maxY: Math.ceil(maxY),
    },
    { minX: 0, minY: 0, maxX: width, maxY: height },
  );
  return region.minX < region.maxX && region.minY < region.maxY ? region : null;
}
