import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatLength } from '@/core/units/formatLength';
import { getEntryText, type LengthEntry } from '@/core/units/lengthEntry';
import { LENGTH_ERROR_MESSAGES, parseLength } from '@/core/units/parseLength';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import type { Units } from '@/types/units';
import { getErrorMessage } from '@/utils/UserFacingError';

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
  const [entry, setEntry] = useState<LengthEntry>({ text: '', units });
  const [error, setError] = useState<string | null>(null);
  const isShort = useCanvasLayout().form === 'landscape';
  const text = getEntryText(entry);
  const parsed = parseLength(text, units);
  const placeholder = currentValue > 0 ? formatLength(currentValue, units) : `0 ${entry.units}`;

  async function submitLength(): Promise<void> {
    if ('error' in parsed) return setError(LENGTH_ERROR_MESSAGES[parsed.error]);
    try {
      await onSubmit(parsed.value);
    } catch (cause) {
      setError(getErrorMessage(cause, "Couldn't use this length."));
    }
  }

  return (
    <View style={styles.keypad}>
      <View
        style={[styles.display, isShort && styles.shortDisplay, error !== null && styles.invalid]}
      >
        <View style={styles.entry}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textMuted'}
          >
            {error ?? label}
          </AppText>
          <AppText
            aria-live="polite"
            variant="readout"
            color={text ? 'text' : 'textMuted'}
            style={styles.value}
          >
            {text || placeholder}
          </AppText>
        </View>
        {result && 'value' in parsed && (
          <View style={styles.result}>
            <AppText variant="caption" color="textMuted">
              {result.label}
            </AppText>
            <AppText variant="readout" color="measurement" style={styles.resultValue}>
              {result.format(parsed.value)}
            </AppText>
          </View>
        )}
      </View>
      <LengthKeys
        entry={entry}
        onChange={(nextEntry) => {
          setEntry(nextEntry);
          setError(null);
        }}
      />
      <Button label={submitLabel} onPress={submitLength} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  display: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.inset,
    backgroundColor: COLORS.inset,
  },
  shortDisplay: { paddingVertical: 0 },
  invalid: { borderColor: COLORS.error },
  entry: { flex: 1 },
  value: { fontSize: 22, lineHeight: 30 },
  result: { alignItems: 'flex-end' },
  resultValue: { fontSize: 16, lineHeight: 30 },
  submit: { minHeight: TOUCH_TARGET_SIZE },
});
