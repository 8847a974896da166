import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ControlRowProps {
  start?: ReactNode;
  shutter: ReactNode;
  end: ReactNode;
}

/** The shutter is centered on an upright screen, and under the right thumb on a wide one. */
export function ControlRow({ start, shutter, end }: ControlRowProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <View style={styles.row}>
      <View style={styles.start}>{start}</View>
      {shutter}
      <View style={[styles.end, !isWide && styles.flexible]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { paddingLeft: SPACING.sm, alignItems: 'flex-end' },
  flexible: { flex: 1, paddingLeft: 0 },
});
