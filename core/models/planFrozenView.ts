import { getGuidePoints, getWorldAxes } from '@/core/camera/guidePoints';
import type { Vector3 } from '@/core/camera/vectors';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { fitToStandardRatio } from '@/core/units/fitToStandardRatio';
import type { PerspectiveGuide } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { ModelView } from '@/types/models';
import type { Units } from '@/types/units';

import { getOrbitAxes, getPerspectiveLens, getPixelLength } from './orbitPose';

const LONG_SIDE_PX = 3200;

export interface FrozenViewPlan {
  readonly imageSize: Size;
  /** Sheet pixels per image pixel. */
  readonly scale: number;
  readonly scaleRatio: number | null;
  readonly perspective?: PerspectiveGuide;
}

/** Describes the sheet that shows what a viewport of `viewportSize` shows of `view`. */
export function planFrozenView(
  { cameraPose, metersPerUnit }: ModelView,
  fileSize: Vector3,
  viewportSize: Size,
  units: Units,
): FrozenViewPlan {
  const magnification = LONG_SIDE_PX / Math.max(viewportSize.width, viewportSize.height);
  const imageSize = {
    width: Math.round(viewportSize.width * magnification),
    height: Math.round(viewportSize.height * magnification),
  };
  if (cameraPose.projection === 'perspective') {
    const axes = getWorldAxes(getOrbitAxes(cameraPose));
    const perspective = createPerspectiveGuide(getGuidePoints(getPerspectiveLens(imageSize), axes));
    return { imageSize, scale: 1, scaleRatio: null, perspective };
  }
  const diagonalMeters = Math.hypot(...fileSize) * metersPerUnit;
  const metersPerPixel = getPixelLength(cameraPose, imageSize) * diagonalMeters;
  return { imageSize, ...fitToStandardRatio(imageSize, metersPerPixel, units) };
}
