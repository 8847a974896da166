import { useState, type ReactElement } from 'react';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

interface PasswordDialogProps {
  isChecking: boolean;
  isRefused: boolean;
  onSubmit: (password: string) => void;
  onCancel: () => void;
}

export function PasswordDialog(props: PasswordDialogProps): ReactElement {
  const { isChecking, isRefused, onSubmit, onCancel } = props;
  const [password, setPassword] = useState('');
  const submitPassword = (): void => {
    if (password !== '' && !isChecking) onSubmit(password);
  };
  return (
    <AppDialog
      title="This PDF has a password"
      onDismiss={() => password === '' && onCancel()}
      actions={
        <>
          <Button variant="link" label="Cancel" onPress={onCancel} />
          <Button
            variant="link"
            label="Unlock"
            isBusy={isChecking}
            isDisabled={password === ''}
            onPress={submitPassword}
          />
        </>
      }
    >
      <TextField
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        label="Password"
        value={password}
        error={isRefused ? "That password doesn't open this PDF." : null}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <AppText variant="caption" color="textMuted">
        Plumbleaf keeps an unlocked copy and never saves the password. PDFs that you export will
        have no password.
      </AppText>
    </AppDialog>
  );
}
