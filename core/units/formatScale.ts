import type { SheetScale, Units } from '@/types/units';

import { isImperial } from './scale';
import { findScalePreset } from './scalePresets';

function roundRatio(ratio: number): number {
  return Number(ratio.toFixed(2));
}

/** `1:50`, `2:1` for an enlargement, or the name of an imperial preset, such as `1/4" = 1'-0"`. */
export function formatRatio(ratio: number, units: Units): string {
  const preset = findScalePreset(ratio, units);
  if (preset) return preset.label;
  return ratio < 1 ? `${roundRatio(1 / ratio)}:1` : `1:${roundRatio(ratio)}`;
}

/** The ratio with its units, unless the ratio's own name states them. */
export function formatScale({ scaleRatio, units }: SheetScale): string {
  if (scaleRatio === null) return 'Not to scale';
  const ratioText = formatRatio(scaleRatio, units);
  const isNamedInUnits = isImperial(units) && findScalePreset(scaleRatio, units) !== undefined;
  return isNamedInUnits ? ratioText : `${ratioText} ${units}`;
}
