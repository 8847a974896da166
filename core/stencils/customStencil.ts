import { createLayer, createSheet } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createClip, placeClip } from '@/core/selection/clip';
import { getSelectionFrame } from '@/core/selection/selectionFrame';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Stencil } from '@/types/stencils';
import type { SheetScale } from '@/types/units';
import { UserFacingError } from '@/utils/UserFacingError';

import { encodeParts } from './stencilParts';

/** Every placement holds a copy of the artwork. This allows about 1,000 ordinary strokes. */
const MAX_ARTWORK_BYTE_COUNT = 500_000;

/** A level line has no height, and an artwork needs one. */
const MIN_SIZE_PX = 0.01;

/** The sheet that a custom stencil's record stores: the elements, centered on the origin. */
export function createStencilContent(elements: readonly SheetElement[], scale: SheetScale): Sheet {
  if (JSON.stringify(encodeParts(elements)).length > MAX_ARTWORK_BYTE_COUNT) {
    throw new UserFacingError('This selection has too much ink for one stencil. Select less.');
  }
  const centered = placeClip(createClip(elements, scale), { x: 0, y: 0 }, scale);
  const layer = { ...createLayer('Layer 1'), elements: createElementList(centered) };
  const { scaleRatio, units } = scale;
  return { ...createSheet({ name: 'Stencil', scaleRatio, units }), layers: [layer] };
}

export function createCustomStencil(name: string, content: Sheet): Stencil {
  const elements = content.layers[0].elements.flat();
  const { width, height } = getSelectionFrame(elements, content);
  const artwork = {
    scaleRatio: content.scaleRatio,
    width: Math.max(width, MIN_SIZE_PX),
    height: Math.max(height, MIN_SIZE_PX),
    paths: {},
    parts: encodeParts(elements),
  };
  return { name, artwork };
}
