import { drawLine, drawRect, radiatePath } from '@/core/stencils/shapes';
import type { SymbolDefinition } from '@/core/stencils/SymbolDefinition';

/** The picture of "My stencils" in the library: a star in a selection frame. */
export const CUSTOM_CATEGORY_COVER: SymbolDefinition = {
  name: 'My stencils',
  size: [100, 100],
  isPaperSize: true,
  draw: () => ({
    hidden: [drawRect(-50, -52, 100, 100, 10)],
    outline: [radiatePath(drawLine(-8.8, -12.1, 0, -34, 8.8, -12.1), 5)],
  }),
};
