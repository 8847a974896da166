import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useApp, useLibraryState } from '@/hooks/app/useApp';

/** Leaves each screen's header usable. */
const BANNER_TOP = 76;

/** Stays above every screen until the unsaved work is stored. */
export function SaveErrorBanner(): ReactElement | null {
  const { library } = useApp();
  const saveError = useLibraryState((state) => state.saveError);
  const top = useSafeAreaInsets().top + BANNER_TOP;
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySave(): Promise<void> {
    setIsRetrying(true);
    await library.flushPendingSaves();
    setIsRetrying(false);
  }

  if (saveError === null) return null;
  return (
    <View style={[styles.area, { top }]}>
      <View role="alert" aria-live="assertive" style={styles.banner}>
        <Icon name="content-save-alert-outline" color="error" />
        <View style={styles.text}>
          <AppText variant="compactLabel">Changes not saved yet</AppText>
          <AppText variant="caption" color="textMuted">
            {saveError}
          </AppText>
        </View>
        <Button variant="link" label="Try again" isBusy={isRetrying} onPress={retrySave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    ...FLOATING_SHADOW,
    width: '100%',
    maxWidth: 480,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.error,
    backgroundColor: COLORS.surface,
  },
  text: { flex: 1, gap: 2 },
});
