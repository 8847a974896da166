import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** A narrower screen has no room for the panel between the controls. */
const MIN_WIDE_WIDTH = 600;

interface ControlRowProps {
  start?: ReactNode;
  panel?: ReactNode;
  shutter: ReactNode;
  end: ReactNode;
}

/**
 * On an upright phone the shutter is centered, below the panel. On a wide screen it is under the
 * right thumb, beside the panel.
 */
export function ControlRow({ start, panel, shutter, end }: ControlRowProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  return (
    <View style={styles.column}>
      {!isWide && panel}
      <View style={[styles.row, isWide && styles.wideRow]}>
        <View style={!isWide && styles.side}>{start}</View>
        {isWide && <View style={styles.panel}>{panel}</View>}
        {shutter}
        <View style={[styles.end, !isWide && styles.side]}>{end}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  wideRow: { alignItems: 'flex-end', gap: SPACING.md },
  side: { flex: 1 },
  panel: { flex: 1, alignItems: 'center' },
  end: { alignItems: 'flex-end' },
});
