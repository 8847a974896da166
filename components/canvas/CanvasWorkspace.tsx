import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingIndicator } from '@/components/recording/RecordingIndicator';
import { COLORS, SPACING } from '@/constants/theme';
import {
  CanvasControlsContext,
  useControlsState,
  type CanvasControls,
} from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { ActionBar } from './bars/ActionBar';
import { BottomBars } from './bars/BottomBars';
import { SheetBar } from './bars/SheetBar';
import { ToolRail } from './bars/ToolRail';
import { ViewBar } from './bars/ViewBar';
import { CanvasSurface } from './CanvasSurface';
import { GestureHints } from './GestureHints';
import { Readout } from './Readout';

function OpenPanel(): ReactElement | null {
  return useControlsState((state) => state.panel);
}

/** The drawing, with the bars and the open panel above it. */
export function CanvasWorkspace({ controls }: { controls: CanvasControls }): ReactElement {
  const { form, margins, barInsets, scaleBarPosition } = useCanvasLayout();
  // The controls outlive the sheet, and a panel may be about one of its elements.
  useEffect(() => controls.closePanel, [controls]);
  return (
    <CanvasControlsContext value={controls}>
      <View style={styles.workspace}>
        <CanvasSurface insets={barInsets} scaleBarPosition={scaleBarPosition} />
        <View style={[styles.overlay, margins]}>
          <View style={styles.topBars}>
            <SheetBar />
            <ActionBar />
          </View>
          <View style={styles.notices}>
            <RecordingIndicator />
            <Readout />
            <GestureHints />
          </View>
          {form === 'portrait' && <ViewBar />}
          <BottomBars />
        </View>
        {form === 'tablet' && <ToolRail />}
        <OpenPanel />
      </View>
    </CanvasControlsContext>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.paper },
  overlay: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
  topBars: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, alignItems: 'center', gap: SPACING.xs, pointerEvents: 'box-none' },
});
