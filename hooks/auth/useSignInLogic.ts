import { useState } from 'react';

import {
  CODE_LENGTH,
  CODE_SCHEMA,
  EMAIL_SCHEMA,
  NEW_PASSWORD_SCHEMA,
  PASSWORD_SCHEMA,
} from '@/core/account/credentials';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { User } from '@/services/auth/Authentication';
import { signInWithCode } from '@/services/auth/signInWithCode';
import type { CodePurpose } from '@/types/navigation';
import { getErrorMessage } from '@/utils/UserFacingError';

import { useCredentialFields, type CredentialFields } from './useCredentialFields';

export type SignInStep =
  | { readonly name: 'password' | 'createAccount' }
  | { readonly name: 'requestCode'; readonly purpose: CodePurpose }
  | { readonly name: 'enterCode'; readonly purpose: CodePurpose }
  | { readonly name: 'newPassword'; readonly wasPasswordRemoved: boolean };

export interface SignInLogic {
  readonly step: SignInStep;
  readonly user: User | null;
  readonly fields: CredentialFields;
  /** "submit" is the main button of the step. */
  readonly pendingRequest: 'submit' | 'sendCode' | null;
  readonly problem: string | null;
  showStep(step: SignInStep): void;
  signInWithPassword(): void;
  createAccount(): void;
  sendCode(purpose: CodePurpose): void;
  /** Submits the code once it is complete. */
  changeCode(text: string): void;
  submitCode(): void;
  savePassword(): void;
  leaveScreen(): void;
}

/** `initialPurpose` is for a user who is already signed in. */
export function useSignInLogic(initialPurpose: CodePurpose | undefined): SignInLogic {
  const { services, sessions, user, settingsStore, feedback } = useApp();
  const { auth, functions } = services;
  const navigation = useAppNavigation();
  const fields = useCredentialFields(user?.email ?? '');
  const [step, setStep] = useState<SignInStep>(
    initialPurpose ? { name: 'requestCode', purpose: initialPurpose } : { name: 'password' },
  );
  const [pendingRequest, setPendingRequest] = useState<SignInLogic['pendingRequest']>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function runRequest(request: 'submit' | 'sendCode', task: () => Promise<void>): void {
    if (pendingRequest !== null) return;
    setPendingRequest(request);
    setProblem(null);
    task()
      .catch((error) => setProblem(getErrorMessage(error, "Couldn't sign in.")))
      .finally(() => setPendingRequest(null));
  }

  function showStep(nextStep: SignInStep): void {
    fields.setTexts({ password: '', code: '' });
    setProblem(null);
    setStep(nextStep);
  }

  function closeWithMessage(text: string): void {
    feedback.showMessage({ text });
    if (navigation.isFocused()) navigation.goBack();
  }

  function verifyCode(code: string): void {
    const values = fields.validate({ email: EMAIL_SCHEMA });
    if (!values || step.name !== 'enterCode') return;
    runRequest('submit', async () => {
      const { user: verifiedUser, wasPasswordRemoved } = await signInWithCode(
        services,
        values.email,
        code,
      );
      await sessions.switchUser(verifiedUser);
      if (step.purpose === 'setPassword' || wasPasswordRemoved) {
        showStep({ name: 'newPassword', wasPasswordRemoved });
      } else {
        closeWithMessage(
          user ? 'Your e-mail address is confirmed.' : `Signed in as ${values.email}.`,
        );
      }
    });
  }

  return {
    step,
    user,
    fields,
    pendingRequest,
    problem,
    showStep,
    signInWithPassword() {
      const values = fields.validate({ email: EMAIL_SCHEMA, password: PASSWORD_SCHEMA });
      if (!values) return;
      runRequest('submit', async () => {
        await sessions.switchUser(await auth.signInWithPassword(values.email, values.password));
        closeWithMessage(`Signed in as ${values.email}.`);
      });
    },
    createAccount() {
      const values = fields.validate({ email: EMAIL_SCHEMA, password: NEW_PASSWORD_SCHEMA });
      if (!values) return;
      runRequest('submit', async () => {
        await sessions.switchUser(await auth.createAccount(values.email, values.password));
        // The account exists now, so a failure to send must not lead back to its form.
        showStep({ name: 'requestCode', purpose: 'confirmEmail' });
        await functions.callFunction('codeRequest', { email: values.email });
        showStep({ name: 'enterCode', purpose: 'confirmEmail' });
      });
    },
    sendCode(purpose) {
      const values = fields.validate({ email: EMAIL_SCHEMA });
      if (!values) return;
      runRequest(step.name === 'requestCode' ? 'submit' : 'sendCode', async () => {
        await functions.callFunction('codeRequest', values);
        if (step.name === 'enterCode') feedback.showMessage({ text: 'A new code is on its way.' });
        showStep({ name: 'enterCode', purpose });
      });
    },
    changeCode(text) {
      const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      fields.setTexts({ code });
      if (code.length === CODE_LENGTH && code !== fields.texts.code) verifyCode(code);
    },
    submitCode() {
      const values = fields.validate({ code: CODE_SCHEMA });
      if (values) verifyCode(values.code);
    },
    savePassword() {
      const values = fields.validate({ password: NEW_PASSWORD_SCHEMA });
      if (!values) return;
      runRequest('submit', async () => {
        await auth.changePassword(values.password);
        closeWithMessage('Your new password is saved.');
      });
    },
    leaveScreen() {
      if (settingsStore.getState().hasSeenWelcome) return navigation.goBack();
      settingsStore.setState({ hasSeenWelcome: true });
      navigation.reset({ routes: [{ name: 'Projects' }] });
    },
  };
}
