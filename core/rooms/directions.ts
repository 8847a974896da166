import { resizeVector } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry';
import { UserFacingError } from '@/utils/UserFacingError';

export interface NamedDirection {
  readonly name: string;
  readonly vector: Point;
}

export const SQUARE_DIRECTIONS: readonly NamedDirection[] = [
  { name: 'Left', vector: { x: -1, y: 0 } },
  { name: 'Up', vector: { x: 0, y: -1 } },
  { name: 'Down', vector: { x: 0, y: 1 } },
  { name: 'Right', vector: { x: 1, y: 0 } },
];

export const DIAGONAL_DIRECTIONS: readonly NamedDirection[] = [
  { name: 'Up left', vector: { x: -1, y: -1 } },
  { name: 'Down left', vector: { x: -1, y: 1 } },
  { name: 'Up right', vector: { x: 1, y: -1 } },
  { name: 'Down right', vector: { x: 1, y: 1 } },
];

/** A direction's name, or else its angle counterclockwise from Right. */
export function formatWallDirection(vector: Point): string {
  const { x, y } = resizeVector(vector, 1);
  const named = [...SQUARE_DIRECTIONS, ...DIAGONAL_DIRECTIONS].find((direction) => {
    const unit = resizeVector(direction.vector, 1);
    return Math.hypot(unit.x - x, unit.y - y) < 1e-6;
  });
  const angleDegrees = ((Math.atan2(-y, x) * 180) / Math.PI + 360) % 360;
  return named?.name ?? `${Number(angleDegrees.toFixed(1))}°`;
}

/** Parses how far a wall turns from the direction of the one before it. */
export function parseTurnDegrees(text: string): number {
  const degrees = Number(text);
  if (text === '' || !(degrees >= 0 && degrees < 180)) {
    throw new UserFacingError('Enter a turn from 0° to less than 180°.');
  }
  return degrees;
}
