import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

/** The last measurement, which stays legible when its line is small or off screen. */
export function Readout(): ReactElement {
  const readout = useCanvasState((state) => state.readout);
  useAnnouncement(readout);
  return (
    <View role="status" aria-label="Measurement" aria-live="polite" style={styles.region}>
      {readout !== null && (
        <View style={styles.pill}>
          <AppText variant="readout" color="measurement" style={styles.text}>
            {readout}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { pointerEvents: 'none' },
  pill: {
    ...FLOATING_SHADOW,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  text: { fontSize: 16 },
});
