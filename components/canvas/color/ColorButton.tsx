import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveTool } from '@/components/canvas/tools/useActiveTool';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS } from '@/constants/theme';
import { useCanvasControls, useIsPanelOpen } from '@/hooks/canvas/CanvasControls';
import { useToolColor } from '@/hooks/canvas/useInkColor';

import { ColorPanel } from './ColorPanel';

export function ColorButton(): ReactElement {
  const color = useToolColor(useActiveTool().defaultColor);
  const { togglePanel } = useCanvasControls();
  const isOpen = useIsPanelOpen(ColorPanel);
  return (
    <IconButton
      icon={<View style={[styles.well, { backgroundColor: color }]} />}
      label="Color"
      isSelected={isOpen}
      onPress={() => togglePanel(<ColorPanel />)}
    />
  );
}

const styles = StyleSheet.create({
  well: { width: 26, height: 26, borderRadius: 13, borderWidth: 2, borderColor: COLORS.text },
});
