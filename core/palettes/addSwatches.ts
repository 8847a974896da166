import { MAX_SWATCH_COUNT } from '@/core/records/paletteRecord';

/** Appends the colors that the palette lacks, and counts those for which it has no room. */
export function addSwatches(
  swatches: readonly string[],
  added: readonly string[],
): { colors: string[]; overflowCount: number } {
  const colors = [...new Set([...swatches, ...added].map((color) => color.toLowerCase()))];
  return {
    colors: colors.slice(0, MAX_SWATCH_COUNT),
    overflowCount: Math.max(0, colors.length - MAX_SWATCH_COUNT),
  };
}
