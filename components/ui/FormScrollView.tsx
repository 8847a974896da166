import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface FormScrollViewProps {
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that is laid out in columns. */
  isWide?: boolean;
  /** Centers short content vertically. */
  isCentered?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body, at a readable width on a tablet. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const { footer, isWide, isCentered, children } = props;
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.wide,
          isCentered && styles.centered,
        ]}
      >
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

export function FormSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="caption" color="textMuted">
        {props.title}
      </AppText>
      {props.children}
    </View>
  );
}

const column = { width: '100%', maxWidth: 600, alignSelf: 'center', padding: SPACING.lg } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, paddingTop: SPACING.xs, gap: SPACING.xl },
  wide: { maxWidth: 980 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: { ...column, paddingTop: SPACING.sm, gap: SPACING.md },
  section: { gap: SPACING.sm },
});
