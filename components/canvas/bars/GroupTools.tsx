import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGroupTools } from '@/components/canvas/tools/toolRegistry';
import { useActiveTool } from '@/components/canvas/tools/useActiveTool';
import { useSelectTool } from '@/components/canvas/tools/useSelectTool';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

/** The tools of the active group, if it has several: a second rail, or part of the options bar. */
export function GroupTools({ isRail }: { isRail: boolean }): ReactElement | null {
  const activeTool = useActiveTool();
  const selectTool = useSelectTool();
  const { isLocked } = useFeatureGate();
  const tools = getGroupTools(activeTool.group);
  if (tools.length < 2) return null;

  const buttons = tools.map((tool) => (
    <IconButton
      key={tool.id}
      icon={tool.icon}
      label={tool.label}
      isSelected={tool === activeTool}
      isLocked={isLocked(tool.feature)}
      onPress={() => selectTool(tool)}
    />
  ));
  return isRail ? (
    <FloatingBar isVertical>{buttons}</FloatingBar>
  ) : (
    <View style={styles.row}>{buttons}</View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', padding: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
