import { transformPoint } from '@/core/geometry/matrix';
import type { PerspectiveGuide } from '@/types/document';
import type { Matrix, SheetPoint } from '@/types/geometry';

/** A visible guide with assist on. See `PerspectiveGuide` for the order of `vanishingPoints`. */
export function createPerspectiveGuide(vanishingPoints: readonly SheetPoint[]): PerspectiveGuide {
  return {
    vanishingPoints: vanishingPoints.map(({ x, y }) => ({ x, y })),
    isVisible: true,
    isAssistOn: true,
  };
}

export function transformPerspectiveGuide(
  guide: PerspectiveGuide,
  matrix: Matrix,
): PerspectiveGuide {
  const vanishingPoints = guide.vanishingPoints.map((point) => transformPoint(point, matrix));
  return { ...guide, vanishingPoints };
}
