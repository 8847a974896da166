import { COLORS } from '@/constants/theme';
import { getElementPrimitives } from '@/core/elements/elements';
import type { Primitive } from '@/types/primitives';
import type { Stencil } from '@/types/stencils';

import { createPlacement } from './createPlacement';

/** Every symbol is drawn at this size on paper, so that all previews have equal line weights. */
const SYMBOL_SIZE_PX = 200;

export function getStencilPreview(stencil: Stencil): Primitive[] {
  const { scaleRatio, width, height, parts, paths } = stencil.artwork;
  const artwork = { ...stencil.artwork, paths: { ...paths, mask: undefined } };
  const placement = createPlacement(
    { ...stencil, artwork },
    { center: { x: 0, y: 0 }, color: COLORS.ink, scaleRatio },
  );
  const scale = parts.length > 0 ? 1 : SYMBOL_SIZE_PX / Math.max(width, height);
  return getElementPrimitives({ ...placement, scale }, { scaleRatio, units: 'm' });
}
