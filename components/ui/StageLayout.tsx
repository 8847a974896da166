import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/app/useIsTablet';

interface StageLayoutProps {
  stage: ReactNode;
  /** The main action, which stays in view while the controls scroll. */
  action: ReactNode;
  children: ReactNode;
}

/** A picture that takes the free space, with its controls below it, or beside it in landscape. */
export function StageLayout({ stage, action, children }: StageLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const isCentered = useIsTablet() && isWide;
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View style={styles.stage}>{stage}</View>
      <View
        style={[
          styles.panel,
          isWide ? styles.sidePanel : styles.bottomPanel,
          isCentered && styles.centered,
        ]}
      >
        <ScrollView contentContainerStyle={styles.controls}>{children}</ScrollView>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.exportPaper },
  panel: { padding: SPACING.md, gap: SPACING.sm },
  sidePanel: { width: 340, paddingTop: 0 },
  centered: { alignSelf: 'center', maxHeight: '100%', gap: SPACING.lg },
  bottomPanel: { width: '100%', maxWidth: 600, maxHeight: '60%', alignSelf: 'center' },
  controls: { gap: SPACING.sm },
});
