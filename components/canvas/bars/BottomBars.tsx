import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleRequired } from '@/components/canvas/tools/ScaleRequired';
import { ToolLabelContext } from '@/components/canvas/tools/ToolOptions';
import { getGroupTools } from '@/components/canvas/tools/toolRegistry';
import { useActiveTool } from '@/components/canvas/tools/useActiveTool';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { useCanvasControls, useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { BOTTOM_BARS_GAP } from '@/hooks/canvas/useBottomBarsTop';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { GroupTools } from './GroupTools';
import { ToolBar } from './ToolBar';

/**
 * The active tool's options and, on a phone, the tool bar. The tool's component keeps its position
 * in the tree in every layout, so turning the device or hiding the options loses none of its state.
 */
export function BottomBars({ isHidden }: { isHidden: boolean }): ReactElement {
  const { store } = useCanvasControls();
  const { form, areBarsStacked } = useCanvasLayout();
  const { id, group, label, needsScale, Component } = useActiveTool();
  const hasScale = useCanvasState((state) => state.sheet.scaleRatio !== null);
  const areOptionsVisible = useControlsState((state) => state.areOptionsVisible);
  const isWide = form === 'landscape' && areBarsStacked && getGroupTools(group).length > 1;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        store.setState({ bottomBarsHeight: nativeEvent.layout.height })
      }
      style={[
        styles.bars,
        form === 'landscape' && !areBarsStacked && styles.sideBySide,
        isHidden && styles.hidden,
      ]}
    >
      <FloatingBar
        role="toolbar"
        aria-label="Tool options"
        style={[styles.options, isWide && styles.wideOptions, !areOptionsVisible && styles.hidden]}
      >
        {form !== 'tablet' && <GroupTools isRail={false} />}
        <ToolLabelContext value={label}>
          {needsScale && !hasScale ? <ScaleRequired /> : <Component key={id} />}
        </ToolLabelContext>
      </FloatingBar>
      {form !== 'tablet' && <ToolBar isVertical={false} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'center', gap: BOTTOM_BARS_GAP, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'flex-end', justifyContent: 'center' },
  // The rows bring their own padding, so the bar vanishes for a tool without options.
  options: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: 0,
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
  },
  // A group's tools and their options then share one row, which leaves more height for the drawing.
  wideOptions: { maxWidth: 620 },
  hidden: { display: 'none' },
});
