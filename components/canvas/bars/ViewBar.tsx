import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { SPACING } from '@/constants/theme';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { PagerBar } from './SheetPager';
import { ViewButtons } from './ViewButtons';

/** On an upright phone, within reach of the thumb. A bottom sheet would half cover it. */
export function ViewBar(): ReactElement | null {
  const { handSide } = useCanvasLayout();
  const isPanelOpen = useControlsState((state) => state.panel !== null);
  if (isPanelOpen) return null;
  return (
    <View style={[styles.row, styles[handSide]]}>
      <FloatingBar isVertical>
        <ViewButtons />
      </FloatingBar>
      <PagerBar />
    </View>
  );
}

// Both arrangements leave room for the scale bar, left of the pager.
const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  right: { flexDirection: 'row-reverse' },
  left: { flexDirection: 'row', justifyContent: 'space-between' },
});
