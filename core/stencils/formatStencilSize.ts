import { PX_PER_MM } from '@/constants/sheet';
import { formatSheetSize } from '@/core/selection/selectionFrame';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import type { StencilArtwork } from '@/types/stencils';
import type { Units } from '@/types/units';

/** A catalog size: to the inch or the millimeter, and without a repeated unit. */
export function formatStencilSize(artwork: StencilArtwork, units: Units): string {
  const { scaleRatio, width, height } = artwork;
  if (scaleRatio === null) return `${Math.round(Math.max(width, height) / PX_PER_MM)} mm on paper`;
  const step = getPxPerUnit(scaleRatio, isImperial(units) ? 'in' : 'mm');
  const round = (length: number): number => Math.round(length / step) * step;
  const size = { width: round(width), height: round(height) };
  return `${formatSheetSize(size, { scaleRatio, units })}`.replace(` ${units} ×`, ' ×');
}
