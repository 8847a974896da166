import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<T> {
  label: string;
  choices: readonly { readonly value: T; readonly label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A single choice among more options than a SegmentedControl fits. The chips wrap. */
export function ChoiceChips<T>(props: ChoiceChipsProps<T>): ReactElement {
  const { label, choices, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChecked}
            style={[styles.chip, isChecked && styles.checked]}
            onPress={() => onChange(choice.value)}
          >
            <AppText variant="compactLabel">{choice.label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minWidth: 52,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.control,
  },
  checked: { backgroundColor: COLORS.primary },
});
