import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';

interface FloatingBarProps extends ViewProps {
  isVertical?: boolean;
}

/** A rounded row of controls above a drawing. */
export function FloatingBar({ isVertical, style, ...props }: FloatingBarProps): ReactElement {
  return <View style={[styles.bar, !isVertical && styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    ...FLOATING_SHADOW,
    padding: SPACING.xs,
    alignItems: 'center',
    borderRadius: RADIUS.lg - SPACING.xs,
    backgroundColor: COLORS.surface,
  },
  row: { flexDirection: 'row' },
});
