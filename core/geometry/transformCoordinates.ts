import type { Matrix } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

export function transformCoordinates(values: Coordinates, [a, b, c, d, e, f]: Matrix): number[] {
  const result: number[] = [];
  for (let index = 0; index < values.length; index += 2) {
    const x = values[index];
    const y = values[index + 1];
    result.push(a * x + c * y + e, b * x + d * y + f);
  }
  return result;
}
