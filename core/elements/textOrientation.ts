import { getDirection, getDotProduct, getNormal, transformVector } from '@/core/geometry/vectors';
import type { Matrix } from '@/types/geometry';

import { getReadingAngle } from './scaleLine';

interface TextOrientation {
  readonly angleRadians: number;
  /** Whether the text now starts at the side where it ended. */
  readonly isReversed: boolean;
  /** Whether the first line is now at the side where the last one was. */
  readonly isInverted: boolean;
}

/** Turns text with `matrix`, but never upside down or into its mirror image. */
export function transformTextOrientation(angleRadians: number, matrix: Matrix): TextOrientation {
  const along = transformVector(getDirection(angleRadians), matrix);
  const down = transformVector(getNormal(getDirection(angleRadians)), matrix);
  const readingAngle = getReadingAngle({ x: 0, y: 0 }, along);
  const readingDirection = getDirection(readingAngle);
  return {
    angleRadians: readingAngle,
    isReversed: getDotProduct(readingDirection, along) < 0,
    isInverted: getDotProduct(getNormal(readingDirection), down) < 0,
  };
}
