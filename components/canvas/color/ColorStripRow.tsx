import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

interface ColorStripRowProps {
  label: string;
  colors: readonly string[];
  onPress: () => void;
}

/** A palette or a harmony as one button. */
export function ColorStripRow({ label, colors, onPress }: ColorStripRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <AppText variant="compactLabel" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.strip}>
        {colors.map((color) => (
          <View key={color} style={[styles.color, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
  strip: {
    flex: 1,
    height: 30,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.textDisabled,
    backgroundColor: COLORS.inset,
  },
  color: { flex: 1 },
});
