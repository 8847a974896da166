import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { SPACING } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';

import { useControlsState } from './CanvasControls';
import { useBarFrame } from './useBarFrame';
import { useBottomBarsTop } from './useBottomBarsTop';
import { BAR_PITCH, useCanvasLayout } from './useCanvasLayout';

/** Keeps the snackbar off the bars and the open panel. */
export function useSnackbarClearance(): void {
  const { store } = useApp().feedback;
  const { form, handSide } = useCanvasLayout();
  const { insets } = useBarFrame();
  const barsTop = useBottomBarsTop();
  const panelInsets = useControlsState((state) => state.panelInsets);

  useFocusEffect(
    useCallback(() => {
      const viewBarInset = form === 'portrait' && panelInsets === null ? BAR_PITCH : 0;
      store.setState({
        snackbarInsets: {
          left: insets.left,
          right: insets.right,
          [handSide]: Math.max(insets[handSide] + viewBarInset, panelInsets?.[handSide] ?? 0),
          bottom: Math.max(barsTop + viewBarInset, panelInsets?.bottom ?? 0) + SPACING.sm,
        },
      });
      return () => store.setState({ snackbarInsets: null });
    }, [store, form, handSide, insets, panelInsets, barsTop]),
  );
}
