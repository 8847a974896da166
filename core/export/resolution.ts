import { MM_PER_UNIT } from '@/core/units/scale';
import type { Paper } from '@/types/document';
import type { Size } from '@/types/geometry';

export function getPixelSize({ widthMm, heightMm }: Paper, dpi: number): Size {
  const toPixels = (lengthMm: number): number =>
    Math.max(1, Math.round((lengthMm / MM_PER_UNIT.in) * dpi));
  return { width: toPixels(widthMm), height: toPixels(heightMm) };
}

/** The largest whole resolution at which no side of any of `papers` exceeds `maxSidePx`. */
export function getMaxDpi(papers: readonly Paper[], maxSidePx: number): number {
  const longSideMm = Math.max(...papers.flatMap((paper) => [paper.widthMm, paper.heightMm]));
  return Math.floor((maxSidePx * MM_PER_UNIT.in) / longSideMm);
}

/** The largest whole resolution at which none of `papers` has more than `maxPixelCount` pixels. */
export function getMaxDpiByArea(papers: readonly Paper[], maxPixelCount: number): number {
  const areaMm2 = Math.max(...papers.map((paper) => paper.widthMm * paper.heightMm));
  return Math.floor(Math.sqrt(maxPixelCount / areaMm2) * MM_PER_UNIT.in);
}
