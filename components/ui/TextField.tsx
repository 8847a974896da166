import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS, FONT_FAMILIES, FONT_SIZES, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.textMuted}
        selectionColor={COLORS.link}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
        {...props}
      />
      {!!error && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.divider,
    outlineWidth: 0,
    backgroundColor: COLORS.inset,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
  },
  focused: { borderColor: COLORS.link },
  invalid: { borderColor: COLORS.error },
});
