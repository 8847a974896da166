import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';

interface PreviewMessageProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in the preview's place. It is compact enough for a phone in landscape. */
export function PreviewMessage(props: PreviewMessageProps): ReactElement {
  const { icon, title, message, children } = props;
  return (
    <View style={styles.content}>
      <Icon name={icon} size={34} color="textMuted" />
      <AppText role="heading" variant="label" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { maxWidth: 280, textAlign: 'center' },
});
