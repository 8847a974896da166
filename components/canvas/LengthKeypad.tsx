import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatLength } from '@/core/units/formatLength';
import { getEntryText } from '@/core/units/lengthEntry';
import { useLengthEntry } from '@/hooks/canvas/useLengthEntry';
import type { Units } from '@/types/units';

import { EntryDisplay } from './EntryDisplay';
import { LengthKeys } from './LengthKeys';

interface LengthKeypadProps {
  label: string;
  /** The units of every value in these props. The user may type any other. */
  units: Units;
  /** Shown, muted, until the first key. */
  currentValue?: number;
  /** What the typed length leads to, shown beside it. */
  result?: { readonly label: string; readonly format: (value: number) => string };
  submitLabel: string;
  /** When it throws, the entry stays, with the error beside it. */
  onSubmit: (value: number) => void | Promise<void>;
}

/** Takes a real length without the system keyboard, which would cover the drawing. */
export function LengthKeypad(props: LengthKeypadProps): ReactElement {
  const { label, units, currentValue = 0, result, submitLabel, onSubmit } = props;
  const { entry, value, error, setEntry, submitLength } = useLengthEntry(units);
  const placeholder = currentValue > 0 ? formatLength(currentValue, units) : `0 ${entry.units}`;

  return (
    <View style={styles.keypad}>
      <EntryDisplay
        label={label}
        text={getEntryText(entry)}
        placeholder={placeholder}
        error={error}
      >
        {result && value !== null && (
          <View style={styles.result}>
            <AppText variant="caption" color="textMuted">
              {result.label}
            </AppText>
            <AppText variant="readout" color="measurement" style={styles.resultValue}>
              {result.format(value)}
            </AppText>
          </View>
        )}
      </EntryDisplay>
      <LengthKeys entry={entry} onChange={setEntry}>
        <Button label={submitLabel} onPress={() => submitLength(onSubmit)} style={styles.submit} />
      </LengthKeys>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  result: { alignItems: 'flex-end' },
  resultValue: { fontSize: 16, lineHeight: 30 },
  submit: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.xs },
});
