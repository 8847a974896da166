import type { Grain } from '@/types/primitives';
import { clamp } from '@/utils/clamp';
import { createRandom } from '@/utils/createRandom';

/** The side of the repeating grain texture, in cells. */
export const GRAIN_CELL_COUNT = 128;

/** The side of one cell, in sheet pixels. The texture is anchored to the sheet's origin. */
export const GRAIN_CELL_SIZE_PX: Readonly<Record<Grain, number>> = {
  fine: 1.5,
  coarse: 2,
  dust: 1.7,
  wash: 4,
};

interface GrainNoise {
  readonly seed: number;
  /** The period of each octave in cells, a divisor of GRAIN_CELL_COUNT, and its amplitude. */
  readonly octaves: readonly (readonly [period: number, amplitude: number])[];
  /** The mean alpha before clamping. */
  readonly bias: number;
}

// prettier-ignore
const GRAIN_NOISES: Readonly<Record<Grain, GrainNoise>> = {
  fine: { seed: 1, octaves: [[1, 1.1], [4, 0.2]], bias: 0.68 },
  coarse: { seed: 2, octaves: [[1, 1.2], [2, 1.2], [8, 0.7]], bias: 0.68 },
  dust: { seed: 3, octaves: [[1, 1.5], [2, 1], [8, 0.6]], bias: 0.12 },
  wash: { seed: 4, octaves: [[1, 0.09], [4, 0.12], [16, 0.3], [32, 0.4]], bias: 0.68 },
};

/** Returns value noise in -0.5..0.5 that tiles every GRAIN_CELL_COUNT cells. */
function createValueNoise(
  period: number,
  getRandom: () => number,
): (x: number, y: number) => number {
  const size = GRAIN_CELL_COUNT / period;
  const lattice = Array.from({ length: size * size }, () => getRandom() - 0.5);
  const getValue = (column: number, row: number): number =>
    lattice[(row % size) * size + (column % size)];
  const blendValues = (from: number, to: number, fraction: number): number =>
    from + (to - from) * fraction * fraction * (3 - 2 * fraction);
  return (x, y) => {
    const column = Math.floor(x / period);
    const row = Math.floor(y / period);
    const fractionX = x / period - column;
    const top = blendValues(getValue(column, row), getValue(column + 1, row), fractionX);
    const bottom = blendValues(getValue(column, row + 1), getValue(column + 1, row + 1), fractionX);
    return blendValues(top, bottom, y / period - row);
  };
}

/** Returns the ink's alpha for each cell, row by row. It is the same on every device. */
export function createGrainAlpha(grain: Grain): Uint8Array {
  const { seed, octaves, bias } = GRAIN_NOISES[grain];
  const getRandom = createRandom(seed);
  const alphas = new Float32Array(GRAIN_CELL_COUNT ** 2).fill(bias);
  for (const [period, amplitude] of octaves) {
    const getNoise = period === 1 ? () => getRandom() - 0.5 : createValueNoise(period, getRandom);
    for (let index = 0; index < alphas.length; index++) {
      const row = Math.floor(index / GRAIN_CELL_COUNT);
      alphas[index] += amplitude * getNoise(index % GRAIN_CELL_COUNT, row);
    }
  }
  return Uint8Array.from(alphas, (alpha) => 255 * clamp(alpha, 0, 1));
}
