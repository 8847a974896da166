import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/core/account/credentials';
import type { CredentialFields } from '@/hooks/auth/useCredentialFields';

interface InputProps {
  fields: CredentialFields;
  onSubmit: () => void;
}

export function EmailInput(props: InputProps & { isLast?: boolean }): ReactElement {
  const { fields, isLast, onSubmit } = props;
  return (
    <TextField
      label="E-mail address"
      placeholder="name@example.com"
      value={fields.texts.email}
      error={fields.errors.email}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={isLast ? 'send' : 'next'}
      submitBehavior="submit"
      onChangeText={(email) => fields.setTexts({ email })}
      onSubmitEditing={onSubmit}
    />
  );
}

export function PasswordInput(
  props: InputProps & { isNew?: boolean; ref?: Ref<TextInput> },
): ReactElement {
  const { fields, isNew, ref, onSubmit } = props;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      ref={ref}
      label={isNew ? 'New password' : 'Password'}
      placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      value={fields.texts.password}
      error={fields.errors.password}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={(password) => fields.setTexts({ password })}
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
