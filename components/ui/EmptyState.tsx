import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** An element is an illustration. */
  icon: IconName | ReactElement;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error, offline or permission-refused state that fills its parent. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShort = useIsShortScreen();
  return (
    <ScrollView contentContainerStyle={[styles.content, isShort && styles.sideBySide]}>
      {typeof icon === 'string' ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} color="link" />
        </View>
      ) : (
        icon
      )}
      <View style={[styles.column, isShort && styles.shrinking]}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  sideBySide: {
    paddingVertical: SPACING.sm,
    flexDirection: 'row',

    columnGap: SPACING.xxl,
  },
  column: { maxWidth: '100%', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  iconCircle: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.selection,
  },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: SPACING.lg, lineHeight: 23, textAlign: 'center' },
});
