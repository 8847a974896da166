import { useControlsState } from './CanvasControls';
import { BAR_HEIGHT, useCanvasLayout } from './useCanvasLayout';

export const BOTTOM_BARS_GAP = 6;

/** The distance from the screen's bottom to the top of the bottom bars. */
export function useBottomBarsTop(): number {
  const { areBarsStacked, margins } = useCanvasLayout();
  // A sheet opens with the pen's bars, so their first measurement causes no render.
  const penBarsHeight = areBarsStacked ? 2 * BAR_HEIGHT + BOTTOM_BARS_GAP : BAR_HEIGHT;
  return margins.bottom + useControlsState((state) => state.bottomBarsHeight ?? penBarsHeight);
}
