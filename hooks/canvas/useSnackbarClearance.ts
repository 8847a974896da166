import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';

import { useControlsState } from './CanvasControls';
import { useBarFrame } from './useBarFrame';
import { useBottomBarsTop } from './useBottomBarsTop';
import { BAR_PITCH, useCanvasLayout } from './useCanvasLayout';

/** With three lines of text. */
const MAX_SNACKBAR_HEIGHT = 88;
/** With its label. */
const SCALE_BAR_HEIGHT = 24;

/** Keeps the snackbar off the bars, the scale bar and the open panel. */
export function useSnackbarClearance(): void {
  const { store } = useApp().feedback;
  const { form, handSide, barInsets, scaleBarPosition } = useCanvasLayout();
  const { height } = useWindowDimensions();
  const { insets } = useBarFrame();
  const barsTop = useBottomBarsTop();
  const panelInsets = useControlsState((state) => state.panelInsets);
  const panelHeight = useControlsState((state) => state.panelHeight);

  const viewBarInset = form === 'portrait' && panelInsets === null ? BAR_PITCH : 0;
  const scaleBarTop = form === 'tablet' ? scaleBarPosition.bottom + SCALE_BAR_HEIGHT : 0;
  const bottom =
    Math.max(barsTop + viewBarInset, scaleBarTop, panelInsets?.bottom ?? 0) + SPACING.sm;
  const isBelowPanel =
    form === 'tablet' && barInsets.top + panelHeight < height - bottom - MAX_SNACKBAR_HEIGHT;
  const panelInset = isBelowPanel ? 0 : (panelInsets?.[handSide] ?? 0);
  const handInset = Math.max(insets[handSide] + viewBarInset, panelInset);

  useFocusEffect(
    useCallback(() => {
      const { left, right } = insets;
      store.setState({ snackbarInsets: { left, right, [handSide]: handInset, bottom } });
      return () => store.setState({ snackbarInsets: null });
    }, [store, insets, handSide, handInset, bottom]),
  );
}
