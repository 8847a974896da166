import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COLORS, SPACING } from '@/constants/theme';
import type { Size } from '@/types/geometry';

/** Outlines the area to capture, and dims the map around it. */
export function AreaFrame({ size }: { size: Size }): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.shade} />
      <View style={styles.row}>
        <View style={styles.shade} />
        <View style={[styles.frame, size]}>
          <Icon name="plus" size={20} color="primary" />
          <View style={styles.north}>
            <AppText variant="caption" color="ink" allowFontScaling={false} style={styles.letter}>
              N
            </AppText>
            <Icon name="navigation" size={16} color="ink" />
          </View>
        </View>
        <View style={styles.shade} />
      </View>
      <View style={styles.shade} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  shade: { flex: 1, backgroundColor: COLORS.scrim, opacity: 0.6 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.primary,
  },
  north: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: COLORS.exportPaper,
  },
  letter: { fontSize: 11, lineHeight: 12 },
});
