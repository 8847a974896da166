import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  COLORS,
  FONT_FAMILIES,
  FONT_SIZES,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** An icon button at the end of the input. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  accessory,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textMuted">
        {label}
      </AppText>
      <View>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.textMuted}
          selectionColor={COLORS.link}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            !!error && styles.invalid,
            !!accessory && styles.withAccessory,
            style,
          ]}
          {...props}
        />
        {!!accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldError error={error} />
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
  withAccessory: { paddingRight: TOUCH_TARGET_SIZE },
  accessory: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  focused: { borderColor: COLORS.link },
  invalid: { borderColor: COLORS.error },
});
