import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { GroupTools } from './GroupTools';
import { ToolBar } from './ToolBar';

/** A tablet's tool bar, on the side of the free hand. */
export function ToolRail(): ReactElement {
  const { handSide, margins } = useCanvasLayout();
  const areOptionsVisible = useControlsState((state) => state.areOptionsVisible);
  const position =
    handSide === 'right'
      ? ({ left: margins.left, flexDirection: 'row' } as const)
      : ({ right: margins.right, flexDirection: 'row-reverse' } as const);
  return (
    <View style={[styles.rail, position]}>
      <ToolBar isVertical />
      {areOptionsVisible && <GroupTools isRail />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
