import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatScale } from '@/core/units/formatScale';
import { useAppNavigation, useLibraryState } from '@/hooks/app/useApp';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { SheetPager } from './SheetPager';

function SheetPath(): ReactElement {
  const { isNarrowTablet } = useCanvasLayout();
  const { projectId } = useCanvasSession();
  const projectName = useLibraryState(({ projects }) => projects[projectId]?.name);
  const sheetName = useCanvasState(({ sheet }) => sheet.name);
  return (
    <>
      {!isNarrowTablet && (
        <>
          <AppText variant="compactLabel" color="textMuted" numberOfLines={1} style={styles.name}>
            {projectName}
          </AppText>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </>
      )}
      <AppText role="heading" variant="compactLabel" numberOfLines={1} style={styles.name}>
        {sheetName}
      </AppText>
    </>
  );
}

/** Where the user is: the way back, the sheet's name and its scale. */
export function SheetBar(): ReactElement {
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { form, isNarrowTablet } = useCanvasLayout();
  const { togglePanel } = useCanvasControls();
  const scaleText = useCanvasState(({ sheet }) => formatScale(sheet));
  const hasScale = useCanvasState(({ sheet }) => sheet.scaleRatio !== null);
  return (
    <FloatingBar style={styles.bar}>
      <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      {isTablet && <SheetPath />}
      <Touchable
        aria-label={`Scale: ${scaleText}`}
        onPress={() => togglePanel(<ScalePanel />)}
        style={[styles.chip, isTablet ? styles.tabletChip : styles.phoneChip]}
      >
        <AppText
          variant="readout"
          color={hasScale ? 'text' : 'warning'}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.scale}
        >
          {scaleText}
        </AppText>
      </Touchable>
      {form !== 'portrait' && !isNarrowTablet && <SheetPager />}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  name: { flexShrink: 1, maxWidth: 260 },
  chip: { minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  phoneChip: { flexShrink: 1, paddingRight: SPACING.sm },
  tabletChip: {
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.control,
  },
  scale: { lineHeight: 16, letterSpacing: -0.4 },
});
