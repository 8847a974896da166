import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AuthForm } from '@/components/auth/AuthForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { COLORS } from '@/constants/theme';
import { CONFIRMATION_WORD, useDeleteAccountLogic } from '@/hooks/auth/useDeleteAccountLogic';

export function DeleteAccountScreen(): ReactElement {
  const logic = useDeleteAccountLogic();
  return (
    <Screen>
      <ScreenHeader />
      <AuthForm
        icon="account-remove-outline"
        iconColor="error"
        title="Delete account"
        message={`This deletes ${logic.email} with all of its projects, folders, palettes and stencils, from the server and from your devices. It can't be undone, so first export what you want to keep.`}
        problem={logic.problem}
        actions={
          <Button
            variant="destructive"
            label="Delete my account"
            isBusy={logic.isDeleting}
            isDisabled={!logic.isConfirmed}
            style={styles.deleteButton}
            onPress={logic.deleteAccount}
          />
        }
      >
        {logic.hasSubscription && (
          <Notice text="This doesn't cancel your subscription. Cancel it in the store where you bought it." />
        )}
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={logic.confirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={logic.setConfirmation}
        />
      </AuthForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { minHeight: 52, borderWidth: 1, borderColor: COLORS.error },
});
