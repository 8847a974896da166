import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';

const HINTS = [
  { icon: 'gesture', text: 'One finger or a stylus draws' },
  { icon: 'gesture-spread', text: 'Two fingers pan and zoom' },
  { icon: 'gesture-two-double-tap', text: 'Tap two to undo, three to redo' },
] as const;

/** Shown on first use until the first edit or readout. Touches pass through it to the drawing. */
export function GestureHints(): ReactElement | null {
  const { settingsStore } = useApp();
  const { editor, store } = useCanvasSession();
  const hasSeenHints = useSettings((settings) => settings.hasSeenGestureHints);
  const isPanelOpen = useControlsState((state) => state.panel !== null);
  const isShort = useIsShortScreen();
  const dismissHints = useCallback(
    () => settingsStore.setState({ hasSeenGestureHints: true }),
    [settingsStore],
  );

  useEffect(() => {
    if (hasSeenHints) return;
    const subscriptions = [
      editor.subscribeToCommits(dismissHints),
      // The canvas draws a readout below the card, before the edit is committed.
      store.subscribe(({ readout }, previous) => {
        if (readout !== null && readout !== previous.readout) dismissHints();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, store, hasSeenHints, dismissHints]);

  if (hasSeenHints || isPanelOpen) return null;
  return (
    <FloatingBar style={[styles.card, isShort && styles.startAligned]}>
      <View style={styles.hints}>
        {HINTS.map(({ icon, text }) => (
          <View key={icon} style={styles.hint}>
            <Icon name={icon} size={20} color="link" />
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton icon="close" color="textMuted" label="Dismiss hints" onPress={dismissHints} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', alignItems: 'flex-start', pointerEvents: 'box-none' },
  startAligned: { alignSelf: 'flex-start' },
  hints: { flexShrink: 1, padding: SPACING.sm, gap: 6, pointerEvents: 'none' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
