import type { PageLayout } from '@/core/export/PageLayout';
import { getMaxDpi } from '@/core/export/resolution';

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
  const maxDpi = getMaxDpi(papers, raster.maxSidePx);
  if (dpi <= maxDpi) return null;
  return {
    maxDpi,
    message: `A ${label} can be ${raster.maxSidePx} px on its long side. The largest resolution that fits is ${maxDpi} dpi.`,
  };
}
