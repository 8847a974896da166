import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Icon } from './Icon';

/** Marks a control that needs a higher tier. */
export function LockBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View role="img" aria-label="Locked" style={[styles.badge, style]}>
      <Icon name="lock" size={10} color="ink" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 16,
    height: 16,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.warning,
  },
});
