import { PX_PER_MM } from '@/constants/sheet';

/** The ISO 3098 lettering sizes. */
export const TEXT_SIZES_MM = [1.8, 2.5, 3.5, 5, 7, 10, 14, 20];

const DEFAULT_SIZES_MM = [2.5, 3.5, 5, 7];

/** In screen points. */
const LEGIBLE_TEXT_SIZE = 10;

/** The smallest standard size that is legible at the zoom at which the user is working. */
export function getLegibleTextSizeMm(zoom: number): number {
  const isLegible = (sizeMm: number): boolean => sizeMm * PX_PER_MM * zoom >= LEGIBLE_TEXT_SIZE;
  return DEFAULT_SIZES_MM.find(isLegible) ?? Math.max(...DEFAULT_SIZES_MM);
}
