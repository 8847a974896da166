import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useApp, useLibraryState } from '@/hooks/app/useApp';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import type { FeedbackState, Message } from '@/storage/feedback/feedbackStore';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { TextPromptDialog } from './TextPromptDialog';

const MESSAGE_DURATION_MS = 6000;
/** Clears a screen's action button or footer. */
const SNACKBAR_BOTTOM = 96;

/** A phone on its side has its action button or footer on the right, and no height to spare. */
function useDefaultPosition(): ViewStyle {
  const { bottom, left } = useSafeAreaInsets();
  return useIsShortScreen()
    ? { bottom: bottom + SPACING.lg, left: left + SPACING.lg, right: '45%' }
    : { bottom: bottom + SNACKBAR_BOTTOM };
}

function Snackbar({ message }: { message: Message }): ReactElement | null {
  const { store } = useApp().feedback;
  const defaultPosition = useDefaultPosition();
  const insets = useStore(store, (state) => state.snackbarInsets);
  const saveError = useLibraryState((state) => state.saveError);
  const { text, action } = message;

  useEffect(() => {
    const timer = setTimeout(() => store.setState({ message: null }), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, message]);

  // SaveErrorBanner already shows this cause.
  if (text === saveError) return null;
  return (
    <View style={[styles.snackbarArea, insets ?? defaultPosition]}>
      <Animated.View role="alert" aria-live="polite" entering={FadeInDown} style={styles.snackbar}>
        <AppText variant="compactLabel" style={styles.snackbarText}>
          {text}
        </AppText>
        {action && (
          <Button
            variant="link"
            label={action.label}
            style={styles.snackbarAction}
            onPress={() => {
              store.setState({ message: null });
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

function ConfirmationDialog(props: NonNullable<FeedbackState['confirmation']>): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = props;
  const { store } = useApp().feedback;

  function closeDialog(answer: boolean): void {
    store.setState({ confirmation: null });
    resolve(answer);
  }

  return (
    <AppDialog
      title={title}
      onDismiss={() => closeDialog(false)}
      actions={
        <>
          {cancelLabel !== null && (
            <Button variant="link" label={cancelLabel} onPress={() => closeDialog(false)} />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'link'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </>
      }
    >
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </AppDialog>
  );
}

export function FeedbackHost(): ReactElement {
  const { store } = useApp().feedback;
  const message = useStore(store, (state) => state.message);
  const prompt = useStore(store, (state) => state.prompt);
  const confirmation = useStore(store, (state) => state.confirmation);
  return (
    <>
      {message && <Snackbar message={message} />}
      {prompt && (
        <TextPromptDialog prompt={prompt} onClose={() => store.setState({ prompt: null })} />
      )}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}

const styles = StyleSheet.create({
  snackbarArea: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    ...FLOATING_SHADOW,
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.control,
  },
  snackbarAction: { maxWidth: '50%' },
  snackbarText: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.md },
  message: { lineHeight: 23 },
});
