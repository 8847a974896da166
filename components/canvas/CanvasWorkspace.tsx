import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecordingIndicator } from '@/components/recording/RecordingIndicator';
import { COLORS, SPACING } from '@/constants/theme';
import {
  CanvasControlsContext,
  useControlsState,
  useIsPanelOpen,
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
import { PagerBar } from './bars/SheetPager';
import { ToolRail } from './bars/ToolRail';
import { ViewBar } from './bars/ViewBar';
import { CanvasSurface } from './CanvasSurface';
import { GestureHints } from './GestureHints';
import { NoteEditor } from './notes/NoteEditor';
import { Readout } from './Readout';
import { getGroupTools } from './tools/toolRegistry';
import { useActiveTool } from './tools/useActiveTool';

function OpenPanel(): ReactElement | null {
  return useControlsState((state) => state.panel);
}

function FocusedStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

/** Holds what depends on the bottom bars' height, so that a change does not render the bars. */
function Drawing(): ReactElement {
  const { areBarsStacked, barInsets, groupRailInsets, scaleBarPosition } = useCanvasLayout();
  const { width, height } = useWindowDimensions();
  const hasGroupRail = getGroupTools(useActiveTool().group).length > 1;
  // A fitted sheet fills an upright screen's width, so a rail that opens later would cover it.
  const insets = hasGroupRail || width < height ? groupRailInsets : barInsets;
  const barsTop = useBottomBarsTop();
  // Stacked bars leave no room beside them, and their height depends on the tool.
  const bottom = areBarsStacked ? barsTop + SPACING.md : scaleBarPosition.bottom;
  useSnackbarClearance();
  return <CanvasSurface insets={insets} scaleBarPosition={{ ...scaleBarPosition, bottom }} />;
}

function TopBars(): ReactElement {
  const { form, handSide } = useCanvasLayout();
  const { isBesidePanel } = useBarFrame();
  // The note editor has a bar of its own in this position.
  const isEditingNote = useIsPanelOpen(NoteEditor);
  return (
    <View
      style={[
        styles.topBars,
        form === 'tablet' && styles.tabletTopBars,
        isBesidePanel && handSide === 'right' && styles.endAligned,
        isEditingNote && styles.invisible,
      ]}
    >
      {!isBesidePanel && <SheetBar />}
      <ActionBar hasViewButtons={form !== 'portrait' && !isBesidePanel} />
    </View>
  );
}

/** A docked panel reaches the middle of a narrow tablet, so the notices move beside it. */
function Notices(): ReactElement {
  const { isNarrowTablet, handSide } = useCanvasLayout();
  const panelInset = useControlsState((state) => state.panelInsets?.[handSide] ?? 0);
  const marginKey = handSide === 'right' ? 'marginRight' : 'marginLeft';
  return (
    <View style={[styles.notices, isNarrowTablet && { [marginKey]: panelInset }]}>
      <RecordingIndicator />
      <Readout />
      <GestureHints />
    </View>
  );
}

function WorkspaceContent(): ReactElement {
  const { form, isNarrowTablet } = useCanvasLayout();
  const { insets, isBesidePanel } = useBarFrame();
  usePhotoPens();
  return (
    <View style={styles.workspace}>
      <FocusedStatusBar />
      <Drawing />
      <View style={[styles.overlay, insets]}>
        <TopBars />
        <Notices />
        {form === 'portrait' && <ViewBar />}
        <BottomBars isHidden={isBesidePanel} />
        {isNarrowTablet && <PagerBar style={styles.cornerPager} />}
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
  tabletTopBars: { gap: SPACING.sm },
  invisible: { opacity: 0 },
  cornerPager: { position: 'absolute', right: 0, bottom: 0 },
  endAligned: { justifyContent: 'flex-end' },
  notices: { flex: 1, alignItems: 'center', gap: SPACING.xs, pointerEvents: 'box-none' },
});
