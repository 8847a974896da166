import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSyncTriggers } from '@/hooks/sync/useSyncTriggers';

import type { App } from './useApp';

/**
 * Follows the signed-in user, collects garbage at launch, saves before the system can suspend the
 * app, and checks the plan at launch and on return.
 */
export function useAppLifecycle(app: App): void {
  const { library, refreshEntitlement, services, sessions, feedback } = app;
  useSyncTriggers(app);

  useEffect(
    () =>
      services.auth.watchUser((user) => {
        if (user === null && sessions.store.getState().user !== null) {
          feedback.showMessage({ text: "Signed out. Sign in to see that account's projects." });
        }
        sessions
          .switchUser(user)
          .catch((error) => feedback.showError(error, "Couldn't open your projects."));
      }),
    [services, sessions, feedback],
  );

  useEffect(() => {
    void library.collectGarbage();
  }, [library]);

  useEffect(() => {
    void refreshEntitlement();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement();
      else void library.flushPendingSaves();
    });
    return () => subscription.remove();
  }, [library, refreshEntitlement]);
}
