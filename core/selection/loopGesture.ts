import { COLORS } from '@/constants/theme';
import { flattenPoints, getDistance } from '@/core/geometry/points';
import { createOverlayFill, createOverlayLine, TAP_DISTANCE } from '@/core/tools/overlays';
import type { SheetElement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';

import { findElementAt, findElementsInLoop } from './findElements';
import type { SelectionGesture } from './SelectionGesture';

/** A drag finds what its loop encloses, and a tap the element under it. The loop closes itself. */
export function createLoopGesture(
  downPoint: SheetPoint,
  onFind: (elements: readonly SheetElement[]) => void,
): SelectionGesture {
  const points = [downPoint];
  return {
    moveTo(point, { zoom }) {
      if (getDistance(point, points[points.length - 1]) * zoom >= TAP_DISTANCE) points.push(point);
    },
    finish(context) {
      if (points.length > 2) return onFind(findElementsInLoop(flattenPoints(points), context));
      const element = findElementAt(downPoint, context);
      onFind(element ? [element] : []);
    },
    getPreview({ zoom }) {
      const loop = flattenPoints(points);
      const line = createOverlayLine([loop], 1.5 / zoom, COLORS.primary);
      return {
        overlay: [
          createOverlayFill(loop, COLORS.primary, 0.08),
          { ...line, isClosed: true, dashPx: [6 / zoom, 5 / zoom] },
        ],
      };
    },
  };
}
