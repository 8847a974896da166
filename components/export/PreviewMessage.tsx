import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';

interface PreviewMessageProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in the preview's place. It is compact enough for a phone in landscape. */
export function PreviewMessage(props: PreviewMessageProps): ReactElement {
  const { icon, title, message, children } = props;
  const isShort = useIsShortScreen();
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      {!isShort && <Icon name={icon} size={34} color="textMuted" />}
      <AppText role="heading" variant="label" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { maxWidth: 280, textAlign: 'center' },
});
