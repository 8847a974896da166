import svgpath from 'svgpath';

import { PX_PER_MM } from '@/constants/sheet';
import type { Stencil } from '@/types/stencils';

import { getDrawingBounds } from './shapes';
import type { SymbolDefinition } from './SymbolDefinition';

/** At this ratio, one sheet pixel is one real millimeter. */
const MILLIMETER_RATIO = PX_PER_MM;

const stencilCache = new WeakMap<SymbolDefinition, Stencil>();

function createSymbolStencil({ name, size, isPaperSize, draw }: SymbolDefinition): Stencil {
  const drawing = draw();
  const { minX, minY, maxX, maxY } = getDrawingBounds(drawing);
  const [width, height] = size;
  const decimalCount = Math.max(width, height) > 2000 ? 0 : 1;
  const paths = Object.entries(drawing).map(([style, pieces]) => [
    style,
    svgpath(pieces.join(''))
      .abs()
      .unarc()
      .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
      .round(decimalCount)
      .toString(),
  ]);
  const scaleRatio = isPaperSize ? null : MILLIMETER_RATIO;
  return {
    name,
    artwork: { scaleRatio, width, height, paths: Object.fromEntries(paths), parts: [] },
  };
}

/** Draws the symbol on first use. */
export function getSymbolStencil(symbol: SymbolDefinition): Stencil {
  const stencil = stencilCache.get(symbol) ?? createSymbolStencil(symbol);
  stencilCache.set(symbol, stencil);
  return stencil;
}
