import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleRequired } from '@/components/canvas/tools/ScaleRequired';
import { ToolLabelContext } from '@/components/canvas/tools/ToolOptions';
import { useActiveTool } from '@/components/canvas/tools/useActiveTool';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { GroupTools } from './GroupTools';
import { ToolBar } from './ToolBar';

interface BottomBarsProps {
  isHidden: boolean;
  onHeightChange: (height: number) => void;
}

/**
 * The active tool's options and, on a phone, the tool bar. The tool's component keeps its position
 * in the tree in every layout, so turning the device or hiding the options loses none of its state.
 */
export function BottomBars({ isHidden, onHeightChange }: BottomBarsProps): ReactElement {
  const { form, areBarsStacked } = useCanvasLayout();
  const { id, label, needsScale, Component } = useActiveTool();
  const hasScale = useCanvasState((state) => state.sheet.scaleRatio !== null);
  const areOptionsVisible = useControlsState((state) => state.areOptionsVisible);
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[
        styles.bars,
        form === 'landscape' && !areBarsStacked && styles.sideBySide,
        isHidden && styles.hidden,
      ]}
    >
      <FloatingBar
        role="toolbar"
        aria-label="Tool options"
        style={[styles.options, !areOptionsVisible && styles.hidden]}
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
  bars: { alignItems: 'center', gap: 6, pointerEvents: 'box-none' },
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
  hidden: { display: 'none' },
});
