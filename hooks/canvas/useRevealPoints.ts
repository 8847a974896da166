import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { revealPoints } from '@/core/viewport/revealPoints';
import type { Bounds, SheetPoint, Size } from '@/types/geometry';

import { useControlsState } from './CanvasControls';
import { useCanvasSession, type EdgeInsets } from './CanvasSession';
import { useCanvasLayout } from './useCanvasLayout';

const WHOLE_PLANE = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

function getArea(
  { width, height }: Size,
  insets: Partial<EdgeInsets>,
  margin = { x: 0, y: 0 },
): Bounds {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return {
    minX: left + margin.x,
    minY: top + margin.y,
    maxX: width - right - margin.x,
    maxY: height - bottom - margin.y,
  };
}

/** Moves the view when the open panel covers one of `points`, which must keep its identity. */
export function useRevealPoints(points: readonly SheetPoint[] | null): void {
  const { viewport } = useCanvasSession();
  const panelInsets = useControlsState((state) => state.panelInsets);
  const { form, barInsets } = useCanvasLayout();
  const size = useWindowDimensions();
  const previousWidth = useRef(size.width);

  // Not run for a new `size`: until the panel is measured again, its insets belong to the old one.
  const updateViewport = useEffectEvent(() => {
    if (!points || !panelInsets) return;
    const margin = { x: form === 'portrait' ? 0 : SPACING.xl, y: SPACING.xl };
    const target = getArea(size, { ...barInsets, ...panelInsets }, margin);
    // After the device has turned, a point that is off the screen was not moved there by the user.
    const areas =
      previousWidth.current === size.width
        ? { screen: getArea(size, {}), uncovered: getArea(size, panelInsets), target }
        : { screen: WHOLE_PLANE, uncovered: target, target };
    previousWidth.current = size.width;
    const revealed = revealPoints(viewport.get(), points, areas);
    if (revealed) viewport.set(revealed);
  });
  useEffect(() => updateViewport(), [points, panelInsets]);
}
