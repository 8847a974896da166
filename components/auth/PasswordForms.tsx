import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import type { SignInLogic } from '@/hooks/auth/useSignInLogic';

import { AuthForm } from './AuthForm';
import { EmailInput, PasswordInput } from './CredentialInputs';

export function SignInForm({ logic }: { logic: SignInLogic }): ReactElement {
  const { fields, pendingRequest, showStep } = logic;
  const passwordInput = useRef<TextInput>(null);
  return (
    <AuthForm
      icon="tablet-cellphone"
      title="Sign in"
      message="Your projects and your plan follow you from phone to tablet."
      problem={logic.problem}
      actions={
        <>
          <Button
            label="Sign in"
            isBusy={pendingRequest === 'submit'}
            isDisabled={pendingRequest === 'sendCode'}
            onPress={logic.signInWithPassword}
          />
          <Button
            variant="secondary"
            icon="email-outline"
            label="E-mail me a code"
            isBusy={pendingRequest === 'sendCode'}
            isDisabled={pendingRequest === 'submit'}
            onPress={() => logic.sendCode('signIn')}
          />
          <View style={styles.links}>
            <Button
              variant="link"
              label="Create account"
              isDisabled={pendingRequest !== null}
              onPress={() => showStep({ name: 'createAccount' })}
            />
            <Button
              variant="link"
              label="Forgot password?"
              isDisabled={pendingRequest !== null}
              onPress={() => showStep({ name: 'requestCode', purpose: 'setPassword' })}
            />
          </View>
        </>
      }
    >
      <EmailInput fields={fields} onSubmit={() => passwordInput.current?.focus()} />
      <PasswordInput ref={passwordInput} fields={fields} onSubmit={logic.signInWithPassword} />
    </AuthForm>
  );
}

export function CreateAccountForm({ logic }: { logic: SignInLogic }): ReactElement {
  const isBusy = logic.pendingRequest !== null;
  const passwordInput = useRef<TextInput>(null);
  return (
    <AuthForm
      icon="account-plus-outline"
      title="Create account"
      message="It's free. Your projects are backed up, and open on your other devices."
      problem={logic.problem}
      actions={
        <>
          <Button label="Create account" isBusy={isBusy} onPress={logic.createAccount} />
          <Button
            variant="link"
            label="I already have an account"
            isDisabled={isBusy}
            onPress={() => logic.showStep({ name: 'password' })}
          />
        </>
      }
    >
      <EmailInput fields={logic.fields} onSubmit={() => passwordInput.current?.focus()} />
      <PasswordInput
        isNew
        ref={passwordInput}
        fields={logic.fields}
        onSubmit={logic.createAccount}
      />
    </AuthForm>
  );
}

export function NewPasswordForm(props: {
  logic: SignInLogic;
  wasPasswordRemoved: boolean;
}): ReactElement {
  const { logic, wasPasswordRemoved } = props;
  const isBusy = logic.pendingRequest !== null;
  return (
    <AuthForm
      icon="lock-outline"
      title="Choose a password"
      message={
        wasPasswordRemoved
          ? "You're signed in. The old password was set before this address was confirmed, so it no longer works."
          : "You're signed in. Your other devices will ask for the new password."
      }
      problem={logic.problem}
      actions={<Button label="Save password" isBusy={isBusy} onPress={logic.savePassword} />}
    >
      <PasswordInput isNew fields={logic.fields} onSubmit={logic.savePassword} />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  links: {
    marginHorizontal: -SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
