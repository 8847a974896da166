import { useApp } from '@/hooks/app/useApp';

export function useSignOut(): () => Promise<void> {
  const { services, library, feedback } = useApp();
  return async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Sign out?',
      message:
        "This account's projects stay on this device, synced or not, and return when you sign in again.",
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    if (!(await library.flushPendingSaves())) {
      feedback.showMessage({ text: "Some changes aren't saved yet, so you're still signed in." });
      return;
    }
    await services.auth.signOut().catch((error) => feedback.showError(error, "Couldn't sign out."));
  };
}
