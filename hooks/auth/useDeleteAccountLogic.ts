import { useState } from 'react';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { getErrorMessage } from '@/utils/UserFacingError';

export const CONFIRMATION_WORD = 'DELETE';

/** Equals the timeout of the `accountDelete` function. */
const DELETION_TIMEOUT_MS = 540_000;

interface DeleteAccountLogic {
  readonly email: string;
  readonly hasSubscription: boolean;
  readonly confirmation: string;
  readonly isConfirmed: boolean;
  readonly isDeleting: boolean;
  readonly problem: string | null;
  setConfirmation(text: string): void;
  deleteAccount(): Promise<void>;
}

export function useDeleteAccountLogic(): DeleteAccountLogic {
  const { services, sessions, user: currentUser, entitlementStore, feedback } = useApp();
  const navigation = useAppNavigation();
  // The screen keeps naming the account while the deletion signs it out.
  const [user] = useState(currentUser);
  const [confirmation, setConfirmation] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function deleteAccount(): Promise<void> {
    if (!user) return;
    setIsDeleting(true);
    setProblem(null);
    try {
      const options = { userId: user.id, timeoutMs: DELETION_TIMEOUT_MS };
      await services.functions.callFunction('accountDelete', {}, options);
      await services.auth.signOut();
      await sessions.removeAccount(user.id);
      feedback.showMessage({ text: 'Your account and its projects are deleted.' });
      navigation.popToTop();
    } catch (error) {
      setProblem(getErrorMessage(error, "Couldn't delete your account."));
      setIsDeleting(false);
    }
  }

  return {
    email: user?.email ?? '',
    hasSubscription: entitlementStore.getState().source === 'purchase',
    confirmation,
    isConfirmed: confirmation.trim().toUpperCase() === CONFIRMATION_WORD,
    isDeleting,
    problem,
    setConfirmation,
    deleteAccount,
  };
}
