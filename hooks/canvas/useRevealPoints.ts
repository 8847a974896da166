import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { expandBounds, getPointBounds, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import type { Point, SheetPoint, Size } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { useControlsState } from './CanvasControls';
import { useCanvasSession, type EdgeInsets } from './CanvasSession';
import { useCanvasLayout } from './useCanvasLayout';

function isWithin({ x, y }: Point, size: Size, insets: Partial<EdgeInsets>): boolean {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return x >= left && x <= size.width - right && y >= top && y <= size.height - bottom;
}

/**
 * When the open panel covers one of `points`, pans just far enough to uncover it, and zooms out only
 * if that is not enough. Points off the screen are ignored, so the user can zoom in on one of them.
 * `points` must keep its identity between renders.
 */
export function useRevealPoints(points: readonly SheetPoint[] | null): void {
  const session = useCanvasSession();
  const panelInsets = useControlsState((state) => state.panelInsets);
  const { barInsets } = useCanvasLayout();
  const size = useWindowDimensions();

  useEffect(() => {
    if (!points || !panelInsets) return;
    const viewport = session.viewport.get();
    const matrix = getPlacementMatrix(viewport);
    const shown = points.filter((point) => isWithin(transformPoint(point, matrix), size, {}));
    if (shown.every((point) => isWithin(transformPoint(point, matrix), size, panelInsets))) return;

    const insets = { ...barInsets, ...panelInsets };
    const bounds = getPointBounds(shown);
    const onScreen = transformBounds(bounds, matrix);
    const range = {
      minX: insets.left - onScreen.minX,
      maxX: size.width - insets.right - onScreen.maxX,
      minY: insets.top - onScreen.minY,
      maxY: size.height - insets.bottom - SPACING.xxl - onScreen.maxY,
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
  }, [session, points, panelInsets, barInsets, size]);
}
