import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingIndicator } from '@/components/recording/RecordingIndicator';
import { COLORS, SPACING } from '@/constants/theme';
import {
  CanvasControlsContext,
  useControlsState,
  type CanvasControls,
} from '@/hooks/canvas/CanvasControls';
import { useBarFrame } from '@/hooks/canvas/useBarFrame';
import { useBottomBarsTop } from '@/hooks/canvas/useBottomBarsTop';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { usePhotoPens } from '@/hooks/canvas/usePhotoPens';
import { useSnackbarClearance } from '@/hooks/canvas/useSnackbarClearance';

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

function FocusedStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

/** Holds what depends on the bottom bars' height, so that a change does not render the bars. */
function Drawing(): ReactElement {
  const { areBarsStacked, barInsets, scaleBarPosition } = useCanvasLayout();
  const barsTop = useBottomBarsTop();
  // Stacked bars leave no room beside them, and their height depends on the tool.
  const bottom = areBarsStacked ? barsTop + SPACING.md : scaleBarPosition.bottom;
  useSnackbarClearance();
  return <CanvasSurface insets={barInsets} scaleBarPosition={{ ...scaleBarPosition, bottom }} />;
}

function WorkspaceContent(): ReactElement {
  const { form, handSide } = useCanvasLayout();
  const { insets, isBesidePanel } = useBarFrame();
  usePhotoPens();
  return (
    <View style={styles.workspace}>
      <FocusedStatusBar />
      <Drawing />
      <View style={[styles.overlay, insets]}>
        <View style={[styles.topBars, isBesidePanel && handSide === 'right' && styles.endAligned]}>
          {!isBesidePanel && <SheetBar />}
          <ActionBar hasViewButtons={form !== 'portrait' && !isBesidePanel} />
        </View>
        <View style={styles.notices}>
          <RecordingIndicator />
          <Readout />
          <GestureHints />
        </View>
        {form === 'portrait' && <ViewBar />}
        <BottomBars isHidden={isBesidePanel} />
      </View>
      {form === 'tablet' && <ToolRail />}
      <OpenPanel />
    </View>
  );
}

/** The drawing, with the bars and the open panel above it. */
export function CanvasWorkspace({ controls }: { controls: CanvasControls }): ReactElement {
  // The controls outlive the sheet, and a panel may be about one of its elements.
  useEffect(() => controls.discardPanel, [controls]);
  return (
    <CanvasControlsContext value={controls}>
      <WorkspaceContent />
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
  endAligned: { justifyContent: 'flex-end' },
  notices: { flex: 1, alignItems: 'center', gap: SPACING.xs, pointerEvents: 'box-none' },
});
