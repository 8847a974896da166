import type { Paper } from '@/types/document';

export type Orientation = 'landscape' | 'portrait';

export interface PaperSize {
  readonly name: string;
  readonly series: 'iso' | 'us';
  readonly shortSideMm: number;
  readonly longSideMm: number;
}

/** Ascending within each series. */
export const PAPER_SIZES: readonly PaperSize[] = [
  { name: 'A4', series: 'iso', shortSideMm: 210, longSideMm: 297 },
  { name: 'A3', series: 'iso', shortSideMm: 297, longSideMm: 420 },
  { name: 'A2', series: 'iso', shortSideMm: 420, longSideMm: 594 },
  { name: 'A1', series: 'iso', shortSideMm: 594, longSideMm: 841 },
  { name: 'A0', series: 'iso', shortSideMm: 841, longSideMm: 1189 },
  { name: 'Letter', series: 'us', shortSideMm: 215.9, longSideMm: 279.4 },
  { name: 'Tabloid', series: 'us', shortSideMm: 279.4, longSideMm: 431.8 },
  { name: 'ARCH C', series: 'us', shortSideMm: 457.2, longSideMm: 609.6 },
  { name: 'ARCH D', series: 'us', shortSideMm: 609.6, longSideMm: 914.4 },
  { name: 'ARCH E', series: 'us', shortSideMm: 914.4, longSideMm: 1219.2 },
];

/** PDF pages round their size to whole points. */
const SIZE_TOLERANCE_MM = 1;

export function createPaper(size: PaperSize, orientation: Orientation): Paper {
  return orientation === 'landscape'
    ? { widthMm: size.longSideMm, heightMm: size.shortSideMm }
    : { widthMm: size.shortSideMm, heightMm: size.longSideMm };
}

export function getOrientation({ widthMm, heightMm }: Paper): Orientation {
  return widthMm >= heightMm ? 'landscape' : 'portrait';
}

export function findPaperSize({ widthMm, heightMm }: Paper): PaperSize | undefined {
  return PAPER_SIZES.find(
    (size) =>
      Math.abs(size.shortSideMm - Math.min(widthMm, heightMm)) <= SIZE_TOLERANCE_MM &&
      Math.abs(size.longSideMm - Math.max(widthMm, heightMm)) <= SIZE_TOLERANCE_MM,
  );
}

/** "A3", or "500 × 320 mm" for a size without a name. */
export function getPaperName(paper: Paper): string {
  const dimensions = `${Math.round(paper.widthMm)} × ${Math.round(paper.heightMm)} mm`;
  return findPaperSize(paper)?.name ?? dimensions;
}

/** "A3 landscape", "500 × 320 mm", or "Unbounded" for null. */
export function getPaperLabel(paper: Paper | null): string {
  if (!paper) return 'Unbounded';
  const name = getPaperName(paper);
  return findPaperSize(paper) ? `${name} ${getOrientation(paper)}` : name;
}
