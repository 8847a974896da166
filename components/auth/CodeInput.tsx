import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { CODE_LENGTH } from '@/core/account/credentials';

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** One input over a box per digit, so pasting and the keyboard's suggestion fill all of them. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === code.length && styles.next, !!error && styles.invalid]}
            >
              <AppText variant="readout" style={styles.digit}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label="Six-digit code"
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          onChangeText={onChange}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.inset,
  },
  next: { borderColor: COLORS.link },
  invalid: { borderColor: COLORS.error },
  digit: { fontSize: 26 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: COLORS.inset, outlineWidth: 0 },
});
