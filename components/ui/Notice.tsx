import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A problem that stays on screen beside what it concerns. */
export function Notice(props: { text: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, props.style]}>
      <Icon name="alert-circle-outline" size={20} color="warning" />
      <AppText variant="caption" style={styles.text}>
        {props.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.surface,
  },
  text: { flex: 1, lineHeight: 18 },
});
