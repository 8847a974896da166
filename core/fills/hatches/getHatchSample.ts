import { getFillPrimitives } from '@/core/fills/fillPrimitives';
import { expandBounds, getBoundsCorners } from '@/core/geometry/bounds';
import { flattenPoints } from '@/core/geometry/points';
import type { HatchKind } from '@/types/fills';
import type { Primitive } from '@/types/primitives';

export const SAMPLE_BOUNDS = { minX: 0, minY: 0, maxX: 190, maxY: 115 };

/** A patch that covers SAMPLE_BOUNDS and its surroundings, at 1:50. */
export function getHatchSample(hatch: HatchKind | null, color: string): Primitive[] {
  return getFillPrimitives(
    {
      kind: 'fill',
      id: 'sample',
      order: 0,
      color,
      opacity: 1,
      blend: 'normal',
      contours: [flattenPoints(getBoundsCorners(expandBounds(SAMPLE_BOUNDS, 20)))],
      name: '',
      hatch,
      hatchAngleRadians: 0,
      isLabelVisible: false,
      textSizeMm: 2.5,
    },
    { scaleRatio: 50, units: 'm' },
  );
}
