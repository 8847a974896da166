import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ToggleChip } from '@/components/canvas/guides/ToggleChip';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';

import type { CanvasTool } from './CanvasTool';
import { ToolOptions } from './ToolOptions';

const DEFAULT_POINT_COUNT = 2;
const MODES = [
  { pointCount: 1, label: 'One-point', caption: '1 pt' },
  { pointCount: 2, label: 'Two-point', caption: '2 pt' },
  { pointCount: 3, label: 'Three-point', caption: '3 pt' },
  { pointCount: 0, label: 'Isometric', caption: 'Iso' },
];

/** Mounts no tool: the guide constrains the freehand pen, and has handles while this is mounted. */
function PerspectiveOptions(): ReactElement {
  const { guides, editor } = useCanvasSession();
  const { resetTool } = useCanvasControls();
  const perspective = useCanvasState((state) => state.sheet.perspective);

  useEffect(() => {
    guides.setVanishingPointCount(
      editor.sheet.perspective?.vanishingPoints.length ?? DEFAULT_POINT_COUNT,
    );
    guides.store.setState({ hasPerspectiveHandles: true });
    const unsubscribe = editor.subscribeToCommits(() => {
      if (!editor.sheet.perspective?.isVisible) resetTool();
    });
    return () => {
      unsubscribe();
      guides.store.setState({ hasPerspectiveHandles: false });
    };
  }, [guides, editor, resetTool]);

  const currentPointCount = perspective?.vanishingPoints.length;
  return (
    <ToolOptions>
      {MODES.map(({ pointCount, label, caption }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-selected={pointCount === currentPointCount}
          onPress={() => guides.setVanishingPointCount(pointCount)}
          style={[styles.mode, pointCount === currentPointCount && styles.selected]}
        >
          <AppText variant="compactLabel" maxFontSizeMultiplier={1.15}>
            {caption}
          </AppText>
        </Touchable>
      ))}
      <ToggleChip
        label="Assist"
        isOn={perspective?.isAssistOn ?? false}
        onChange={(isAssistOn) => guides.updatePerspective({ isAssistOn })}
      />
      <IconButton
        icon="eye-off-outline"
        label="Hide guides"
        onPress={() => guides.updatePerspective({ isVisible: false })}
      />
    </ToolOptions>
  );
}

export const perspectiveTool: CanvasTool = {
  id: 'perspective',
  label: 'Perspective',
  icon: 'cube-outline',
  group: 'measure',
  feature: 'perspective',
  Component: PerspectiveOptions,
};

const styles = StyleSheet.create({
  mode: {
    flexGrow: 1,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginRight: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: COLORS.primary },
});
