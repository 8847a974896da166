import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { PENS } from '@/core/pens/pens';
import { usePen } from '@/hooks/canvas/usePen';

/** The ISO 128 line weights, and broader steps for the pens that start above them. */
const PRESET_WIDTHS_MM = [0.13, 0.18, 0.25, 0.35, 0.5, 0.7, 1, 1.4, 2, 3, 5, 8, 12];
/** As many as fit on one line of the narrowest phone. */
const PRESET_COUNT = 7;
const MAX_SAMPLE_HEIGHT = 9;

export function LineWeightPresets(): ReactElement {
  const { pen, settings, adjustPen } = usePen();
  const { minWidthMm } = PENS[pen];
  const widths = PRESET_WIDTHS_MM.filter((width) => width >= minWidthMm).slice(0, PRESET_COUNT);
  const sampleScale = MAX_SAMPLE_HEIGHT / Math.max(...widths);
  return (
    <View role="radiogroup" aria-label="Line weight" style={styles.row}>
      {widths.map((widthMm) => (
        <Touchable
          key={widthMm}
          role="radio"
          aria-label={`${widthMm} mm`}
          aria-checked={widthMm === settings.widthMm}
          onPress={() => adjustPen({ widthMm })}
          style={[styles.preset, widthMm === settings.widthMm && styles.selected]}
        >
          <View style={styles.sampleBox}>
            <View style={[styles.sample, { height: Math.max(1, widthMm * sampleScale) }]} />
          </View>
          <AppText variant="caption">{widthMm}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  preset: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.control,
  },
  selected: { backgroundColor: COLORS.primary },
  sampleBox: { height: MAX_SAMPLE_HEIGHT, justifyContent: 'center' },
  sample: { width: 24, borderRadius: MAX_SAMPLE_HEIGHT, backgroundColor: COLORS.text },
});
