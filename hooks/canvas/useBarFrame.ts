import { useMemo } from 'react';

import { SPACING } from '@/constants/theme';

import { useControlsState } from './CanvasControls';
import type { EdgeInsets } from './CanvasSession';
import { useCanvasLayout } from './useCanvasLayout';

interface BarFrame {
  /** From the screen's edges to the bars. */
  readonly insets: EdgeInsets;
  /** A panel takes the full height of a phone on its side, and leaves room for only one bar. */
  readonly isBesidePanel: boolean;
}

export function useBarFrame(): BarFrame {
  const { form, handSide, margins } = useCanvasLayout();
  const panelInset = useControlsState((state) => state.panelInsets?.[handSide]);
  return useMemo(
    () =>
      form === 'landscape' && panelInset !== undefined
        ? { insets: { ...margins, [handSide]: panelInset + SPACING.sm }, isBesidePanel: true }
        : { insets: margins, isBesidePanel: false },
    [form, handSide, margins, panelInset],
  );
}
