import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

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
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {typeof icon === 'string' ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} color="link" />
        </View>
      ) : (
        icon
      )}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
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
