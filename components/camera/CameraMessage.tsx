import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { COLORS } from '@/constants/theme';

/** A camera screen that cannot show the camera: its message, or a spinner without one. */
export function CameraMessage({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} isModal />
      {children || (
        <ActivityIndicator
          aria-label={`Starting ${title}`}
          size="large"
          color={COLORS.link}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
