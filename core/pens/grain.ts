import type { Grain } from '@/types/primitives';
import { clamp } from '@/utils/clamp';
import { createRandom } from '@/utils/createRandom';

/** The side of the repeating grain texture, in cells. */
export const GRAIN_CELL_COUNT = 128;

/** The side of one cell, in sheet pixels. The texture is anchored to the sheet's origin. */
export const GRAIN_CELL_SIZE_PX: Readonly<Record<Grain, number>> = { fine: 1.5, coarse: 3 };

/** Returns the ink's alpha for each cell, row by row. It is the same on every device. */
export function createGrainAlpha(): Uint8Array {
  const getRandom = createRandom(1);
  return Uint8Array.from(
    { length: GRAIN_CELL_COUNT ** 2 },
    () => 255 * clamp(getRandom() * 1.5 - 0.1, 0, 1),
  );
}
