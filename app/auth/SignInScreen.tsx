import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { EnterCodeForm, RequestCodeForm } from '@/components/auth/CodeForms';
import { CreateAccountForm, NewPasswordForm, SignInForm } from '@/components/auth/PasswordForms';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useSignInLogic } from '@/hooks/auth/useSignInLogic';
import type { RootStackParams } from '@/types/navigation';

export function SignInScreen({ route }: StackScreenProps<RootStackParams, 'SignIn'>): ReactElement {
  const logic = useSignInLogic(route.params?.purpose);
  const { step } = logic;
  return (
    <Screen>
      <ScreenHeader isModal>
        <Button
          variant="link"
          label={logic.user ? 'Not now' : 'Continue offline'}
          onPress={logic.leaveScreen}
        />
      </ScreenHeader>
      {step.name === 'password' && <SignInForm logic={logic} />}
      {step.name === 'createAccount' && <CreateAccountForm logic={logic} />}
      {step.name === 'requestCode' && <RequestCodeForm logic={logic} purpose={step.purpose} />}
      {step.name === 'enterCode' && <EnterCodeForm logic={logic} purpose={step.purpose} />}
      {step.name === 'newPassword' && (
        <NewPasswordForm logic={logic} wasPasswordRemoved={step.wasPasswordRemoved} />
      )}
    </Screen>
  );
}
