'worklet';

import { getAngle } from '@/core/geometry/points';
import type { PerspectiveGuide } from '@/types/document';
import type { SheetPoint } from '@/types/geometry';

import type { StrokeGuide } from './Constraint';

export function getHorizonAngle({ vanishingPoints }: PerspectiveGuide): number {
  return vanishingPoints.length < 2 ? 0 : getAngle(vanishingPoints[0], vanishingPoints[1]);
}

/** The directions of the axes that have no vanishing point. */
export function getParallelAxes(guide: PerspectiveGuide): number[] {
  switch (guide.vanishingPoints.length) {
    case 0:
      return [Math.PI / 6, -Math.PI / 6, Math.PI / 2];
    case 1:
      return [0, Math.PI / 2];
    case 2:
      return [getHorizonAngle(guide) + Math.PI / 2];
    default:
      return [];
  }
}

/** The three axes through `origin`, or null with assist off. */
export function getPerspectiveStrokeGuide(
  guide: PerspectiveGuide,
  origin: SheetPoint,
): StrokeGuide | null {
  if (!guide.isAssistOn) return null;
  const { vanishingPoints } = guide;
  const angles = [
    ...vanishingPoints.map((point) => getAngle(origin, point)),
    ...getParallelAxes(guide),
  ];
  const isForeshortened = vanishingPoints.length > 0;
  return {
    constraints: angles.map((angleRadians) => ({
      type: 'line',
      origin,
      angleRadians,
      isForeshortened,
    })),
    isAngleSnapOn: false,
    lengthStepPx: null,
  };
}
