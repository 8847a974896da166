import { PX_PER_MM } from '@/constants/sheet';
import { getUnderlayBounds } from '@/core/document/sheetBounds';
import { getLongSide } from '@/core/geometry/bounds';
import type { Sheet } from '@/types/document';
import type { PenKind } from '@/types/elements';

import { PENS, type PenSettings } from './pens';

/** The ISO 128 line weights, with finer and broader steps around them. */
const WIDTHS_MM = [
  0.05, 0.1, 0.13, 0.18, 0.25, 0.35, 0.5, 0.7, 1, 1.4, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25,
  30,
];

/** A line of this fraction of a photo's long side is about 1.4 points wide when it fits a phone. */
const VISIBLE_WIDTH_FRACTION = 1 / 250;

type AdjustedPens = Readonly<Partial<Record<PenKind, PenSettings>>>;

/** The widths that `pen` can be set to, in ascending order. */
export function getPenWidthsMm(pen: PenKind): number[] {
  const { minWidthMm, maxWidthMm } = PENS[pen];
  return WIDTHS_MM.filter((width) => width >= minWidthMm && width <= maxWidthMm);
}

/**
 * The thinnest line that is plainly visible over the sheet's whole photo, which at 0.1 mm per pixel
 * can be 819 mm wide. Null without a photo. An image counts as one until it has a scale.
 */
export function getPhotoLineWidthMm({ underlay, scaleRatio }: Sheet): number | null {
  const isPhoto = underlay?.type === 'photo' || (underlay?.type === 'image' && scaleRatio === null);
  if (!isPhoto) return null;
  return (getLongSide(getUnderlayBounds(underlay)) / PX_PER_MM) * VISIBLE_WIDTH_FRACTION;
}

/** Sets each pen that is thinner than `minWidthMm` to the next width, or else to its broadest. */
export function widenPens(pens: AdjustedPens, minWidthMm: number): AdjustedPens {
  const widened = { ...pens };
  for (const pen of Object.keys(PENS) as PenKind[]) {
    const settings = pens[pen] ?? PENS[pen].defaults;
    if (settings.widthMm >= minWidthMm) continue;
    const widthMm =
      getPenWidthsMm(pen).find((width) => width >= minWidthMm) ?? PENS[pen].maxWidthMm;
    widened[pen] = { ...settings, widthMm };
  }
  return widened;
}
