import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { SPACING } from '@/constants/theme';
import { createEraserTool } from '@/core/tools/eraserTool';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import type { CanvasTool } from './CanvasTool';
import { ToolOptions } from './ToolOptions';

const MODES = [
  { value: 'partial', label: 'Partial' },
  { value: 'whole', label: 'Whole stroke' },
] as const;

function EraserOptions(): ReactElement {
  const { settingsStore } = useApp();
  const mode = useSettings((settings) => settings.eraserMode);
  const diameter = useSettings((settings) => settings.eraserDiameter);
  useCanvasTool(useMemo(() => createEraserTool({ mode, diameter }), [mode, diameter]));
  return (
    <ToolOptions>
      <View style={styles.modes}>
        <SegmentedControl
          label="Eraser mode"
          segments={MODES}
          value={mode}
          onChange={(eraserMode) => settingsStore.setState({ eraserMode })}
        />
      </View>
      <View style={styles.size}>
        <Slider
          label="Eraser size"
          value={diameter}
          min={4}
          max={80}
          formatValue={String}
          onCommit={(eraserDiameter) => settingsStore.setState({ eraserDiameter })}
        />
      </View>
    </ToolOptions>
  );
}

export const eraserTool: CanvasTool = {
  id: 'eraser',
  label: 'Eraser',
  icon: 'eraser',
  group: 'erase',
  Component: EraserOptions,
};

const styles = StyleSheet.create({
  modes: { width: 200 },
  size: { flex: 1, paddingHorizontal: SPACING.sm },
});
