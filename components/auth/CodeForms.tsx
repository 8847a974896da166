import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CODE_LIFETIME_MINUTES } from '@/core/account/credentials';
import type { SignInLogic } from '@/hooks/auth/useSignInLogic';
import type { CodePurpose } from '@/types/navigation';

import { AuthForm } from './AuthForm';
import { CodeInput } from './CodeInput';
import { EmailInput } from './CredentialInputs';

interface CodeFormProps {
  logic: SignInLogic;
  purpose: CodePurpose;
}

export function RequestCodeForm({ logic, purpose }: CodeFormProps): ReactElement {
  const { user, fields } = logic;
  const isBusy = logic.pendingRequest !== null;
  const sendCode = (): void => logic.sendCode(purpose);
  const passwordTitle = user ? 'Change password' : 'Reset password';
  const recipient = user?.email ?? 'you';
  return (
    <AuthForm
      icon={purpose === 'setPassword' ? 'lock-reset' : 'email-check-outline'}
      title={purpose === 'setPassword' ? passwordTitle : 'Confirm your e-mail'}
      message={
        purpose === 'setPassword'
          ? `We'll send ${recipient} a six-digit code. Enter it, then choose a new password.`
          : `We'll send ${recipient} a six-digit code, to check that the address is yours.`
      }
      problem={logic.problem}
      actions={
        <>
          <Button label="Send code" isBusy={isBusy} onPress={sendCode} />
          {!user && (
            <Button
              variant="link"
              label="Back to sign-in"
              isDisabled={isBusy}
              onPress={() => logic.showStep({ name: 'password' })}
            />
          )}
        </>
      }
    >
      {!user && <EmailInput isLast fields={fields} onSubmit={sendCode} />}
    </AuthForm>
  );
}

export function EnterCodeForm({ logic, purpose }: CodeFormProps): ReactElement {
  const { user, fields, pendingRequest } = logic;
  return (
    <AuthForm
      icon="email-outline"
      title="Check your e-mail"
      message={`Enter the code we sent to ${fields.texts.email.trim()}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      problem={logic.problem}
      actions={
        <>
          <Button
            label="Continue"
            isBusy={pendingRequest === 'submit'}
            isDisabled={pendingRequest === 'sendCode'}
            onPress={logic.submitCode}
          />
          <View>
            <Button
              variant="link"
              label="Send a new code"
              isBusy={pendingRequest === 'sendCode'}
              isDisabled={pendingRequest === 'submit'}
              onPress={() => logic.sendCode(purpose)}
            />
            {!user && (
              <Button
                variant="link"
                label="Use a different address"
                isDisabled={pendingRequest !== null}
                onPress={() => logic.showStep({ name: 'password' })}
              />
            )}
          </View>
        </>
      }
    >
      <CodeInput code={fields.texts.code} error={fields.errors.code} onChange={logic.changeCode} />
    </AuthForm>
  );
}
