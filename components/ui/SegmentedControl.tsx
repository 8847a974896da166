import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { LockBadge } from './LockBadge';
import { Touchable } from './Touchable';

export interface Segment<T> {
  readonly value: T;
  readonly label: string;
  readonly isLocked?: boolean;
}

interface SegmentedControlProps<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>(props: SegmentedControlProps<T>): ReactElement {
  const { label, segments, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => (
        <Touchable
          key={segment.label}
          role="radio"
          aria-label={segment.label}
          aria-checked={segment.value === value}
          onPress={() => onChange(segment.value)}
          style={[styles.segment, segment.value === value && styles.selected]}
        >
          <AppText variant="compactLabel" maxFontSizeMultiplier={1.15} style={styles.label}>
            {segment.label}
          </AppText>
          {segment.isLocked && <LockBadge />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: COLORS.inset },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,

    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: COLORS.inset,
  },
  selected: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1, textAlign: 'center' },
});
