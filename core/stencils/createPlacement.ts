import type { StencilPlacement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import type { Stencil } from '@/types/stencils';
import { createId } from '@/utils/createId';

import { decodeParts } from './stencilParts';

interface PlacementOptions {
  readonly center: SheetPoint;
  readonly color: string;
  readonly scaleRatio: number | null;
}

export function createPlacement(
  { name, artwork }: Stencil,
  { center, color, scaleRatio }: PlacementOptions,
): StencilPlacement {
  const hasMultiplyInk = decodeParts(artwork.parts).some((part) => part.blend === 'multiply');
  return {
    kind: 'stencil',
    id: createId(),
    order: 0,
    name,
    artwork,
    x: center.x,
    y: center.y,
    angleRadians: 0,
    scale: 1,
    isMirrored: false,
    fallbackRatio: scaleRatio ?? artwork.scaleRatio ?? 1,
    keepsPartColors: true,
    color,
    opacity: 1,
    blend: hasMultiplyInk ? 'multiply' : 'normal',
  };
}
