import type { PageLayout } from '@/core/export/PageLayout';
import { getMaxDpi, getMaxDpiByArea } from '@/core/export/resolution';

import type { ExportFormat } from './exportFormats';

export interface ResolutionRefusal {
  readonly message: string;
  readonly maxDpi: number;
}

/** Null when `format` can hold every page at `dpi`. */
export function findResolutionRefusal(
  { label, raster }: ExportFormat,
  pages: readonly PageLayout[],
  dpi: number,
): ResolutionRefusal | null {
  if (!raster || pages.length === 0) return null;
  const papers = pages.map((page) => page.paper);
  const { maxSidePx, maxPixelCount = Infinity } = raster;
  const maxDpiBySide = getMaxDpi(papers, maxSidePx);
  const maxDpi = Math.min(maxDpiBySide, getMaxDpiByArea(papers, maxPixelCount));
  if (dpi <= maxDpi) return null;
  const limit =
    maxDpi === maxDpiBySide
      ? `${maxSidePx} px on its long side`
      : `${maxPixelCount / 1e6} megapixels`;
  return {
    maxDpi,
    message: `A ${label} can be at most ${limit}. The largest resolution that fits is ${maxDpi} dpi.`,
  };
}
