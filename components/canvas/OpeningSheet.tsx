import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

/** Most sheets load sooner, and then nothing but the background is rendered before them. */
const PROGRESS_DELAY_MS = 300;

function OpeningProgress(): ReactElement {
  const navigation = useAppNavigation();
  const { top, left } = useCanvasLayout().margins;
  return (
    <>
      <ActivityIndicator aria-label="Opening sheet" size="large" color={COLORS.primary} />
      <AppText aria-hidden color="ink" style={styles.label}>
        Opening the sheet…
      </AppText>
      <FloatingBar style={[styles.bar, { top, left }]}>
        <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      </FloatingBar>
    </>
  );
}

export function OpeningSheet(): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.pasteboard}>{isSlow && <OpeningProgress />}</View>;
}

const styles = StyleSheet.create({
  pasteboard: { flex: 1, justifyContent: 'center', backgroundColor: COLORS.pasteboard },
  label: { marginTop: SPACING.md, textAlign: 'center' },
  bar: { position: 'absolute' },
});
