import { getCoordinateBounds } from '@/core/geometry/bounds';
import type { StencilArtwork } from '@/types/stencils';

import { flattenPath } from './flattenPath';
import { drawRect } from './shapes';

/** In real millimeters. The mask reaches past both faces, to cover the wall's outline too. */
const MARGIN = 25;

/** Where a door or a window meets its wall, in artwork units. The wall lies below `faceY`. */
export interface WallOpening {
  readonly x: number;
  readonly width: number;
  readonly faceY: number;
}

export function drawWallMask({ x, width, faceY }: WallOpening, thickness: number): string {
  return drawRect(x, faceY - MARGIN, width, thickness + 2 * MARGIN);
}

/** Null for a stencil that does not belong in a wall. */
export function getWallOpening({ paths }: StencilArtwork): WallOpening | null {
  if (!paths.mask) return null;
  const { minX, minY, maxX } = getCoordinateBounds(flattenPath(paths.mask, 1).flat());
  return { x: minX, width: maxX - minX, faceY: minY + MARGIN };
}
