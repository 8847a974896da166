import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';

import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  /** Called for a tap outside and for the Android back button. */
  onDismiss: () => void;
  /** Buttons, with the confirming one last. */
  actions: ReactNode;
  children: ReactNode;
}

/**
 * Shown while it is mounted. Its children render in a portal, outside the navigator and the canvas
 * session, so they take what they need from those as props.
 */
export function AppDialog({ title, onDismiss, actions, children }: AppDialogProps): ReactElement {
  const isShort = useIsShortScreen();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.area}>
          <Modal visible onDismiss={onDismiss} contentContainerStyle={styles.dialog}>
            <View
              role="dialog"
              aria-label={title}
              style={[styles.layout, isShort && styles.shortLayout]}
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  layout: { flexShrink: 1, padding: SPACING.xl, paddingBottom: SPACING.md, gap: SPACING.md },
  shortLayout: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, gap: SPACING.sm },
  body: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
