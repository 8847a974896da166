import type { Units } from '@/types/units';

import { isImperial } from './scale';

export interface ScalePreset {
  /** 50 for 1:50. */
  readonly ratio: number;
  readonly label: string;
}

const METRIC_RATIOS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000, 1250, 2500];

/** Paper inches per real foot. */
const ARCHITECTURAL_INCHES = [
  ['3', 3],
  // Inter kerns a space between two 1s so tightly that `1 1/2` reads as `11/2`.
  ['1½', 3 / 2],
  ['1', 1],
  ['3/4', 3 / 4],
  ['1/2', 1 / 2],
  ['3/8', 3 / 8],
  ['1/4', 1 / 4],
  ['3/16', 3 / 16],
  ['1/8', 1 / 8],
  ['3/32', 3 / 32],
  ['1/16', 1 / 16],
] as const;

/** Real feet per paper inch. */
const ENGINEERING_FEET = [10, 20, 30, 40, 50, 60, 80, 100];

const METRIC_PRESETS: readonly ScalePreset[] = METRIC_RATIOS.map((ratio) => ({
  ratio,
  label: `1:${ratio}`,
}));

const ARCHITECTURAL_PRESETS: readonly ScalePreset[] = ARCHITECTURAL_INCHES.map(
  ([text, inches]) => ({ ratio: 12 / inches, label: `${text}" = 1'-0"` }),
);

const ENGINEERING_PRESETS: readonly ScalePreset[] = ENGINEERING_FEET.map((feet) => ({
  ratio: 12 * feet,
  label: `1" = ${feet}'`,
}));

/** The standard scales of the system that `units` belongs to, by ascending ratio. */
export function getScalePresets(units: Units): readonly ScalePreset[] {
  if (!isImperial(units)) return METRIC_PRESETS;
  return [...ARCHITECTURAL_PRESETS, ...ENGINEERING_PRESETS].sort(
    (first, second) => first.ratio - second.ratio,
  );
}

/** Returns the preset within `tolerance`, a fraction of its ratio, of `ratio`. */
export function findScalePreset(
  ratio: number,
  units: Units,
  tolerance = 1e-6,
): ScalePreset | undefined {
  return getScalePresets(units).find((preset) => Math.abs(ratio / preset.ratio - 1) <= tolerance);
}

/** 1/4" = 1'-0" or 1:50, the usual scales of a floor plan. */
export function getDefaultRatio(units: Units): number {
  return isImperial(units) ? 48 : 50;
}
