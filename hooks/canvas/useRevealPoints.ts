import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { expandBounds, getPointBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import type { SheetPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { useControlsState } from './CanvasControls';
import { useCanvasSession } from './CanvasSession';

/**
 * Pans just far enough to keep `points` clear of the open panel, and zooms out only when they would
 * not fit. `points` must keep its identity between renders.
 */
export function useRevealPoints(points: readonly SheetPoint[] | null): void {
  const session = useCanvasSession();
  const insets = useControlsState((state) => state.panelInsets);
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (!points || !insets) return;
    const viewport = session.viewport.get();
    const bounds = getPointBounds(points);
    const onScreen = transformBounds(bounds, getPlacementMatrix(viewport));
    const range = {
      minX: insets.left - onScreen.minX,
      maxX: width - insets.right - onScreen.maxX,
      minY: insets.top - onScreen.minY,
      maxY: height - insets.bottom - SPACING.xl - onScreen.maxY,
    };
    if (range.minX > range.maxX || range.minY > range.maxY) {
      session.showBounds(expandBounds(bounds, SPACING.xl / viewport.scale), insets);
      return;
    }
    session.viewport.set({
      ...viewport,
      x: viewport.x + clamp(0, range.minX, range.maxX),
      y: viewport.y + clamp(0, range.minY, range.maxY),
    });
  }, [session, points, insets, width, height]);
}
