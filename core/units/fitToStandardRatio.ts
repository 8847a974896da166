import { PX_PER_MM } from '@/constants/sheet';
import type { Size } from '@/types/geometry';
import type { Units } from '@/types/units';

import { getPxPerUnit, isImperial } from './scale';
import { getScalePresets } from './scalePresets';

/** The long side of A3, less its margins. */
const MAX_SIDE_PX = 400 * PX_PER_MM;

const METRIC_MAP_RATIOS = [5000, 10_000, 25_000, 50_000, 100_000];
const IMPERIAL_MAP_RATIOS = [2400, 4800, 12_000, 24_000, 63_360];

export interface RatioFit {
  readonly scaleRatio: number;
  /** Sheet pixels per image pixel. */
  readonly scale: number;
}

/** Returns the largest standard scale at which an image of `size` is no longer than an A3 sheet. */
export function fitToStandardRatio(size: Size, metersPerPixel: number, units: Units): RatioFit {
  const fits = [
    ...getScalePresets(units).map(({ ratio }) => ratio),
    ...(isImperial(units) ? IMPERIAL_MAP_RATIOS : METRIC_MAP_RATIOS),
  ].map((scaleRatio) => ({ scaleRatio, scale: metersPerPixel * getPxPerUnit(scaleRatio, 'm') }));
  const longSide = Math.max(size.width, size.height);
  return fits.find(({ scale }) => longSide * scale <= MAX_SIDE_PX) ?? fits[fits.length - 1];
}
