import { useEffect, useEffectEvent, useRef } from 'react';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';

/**
 * Returns a function that tells whether `request` can run now. Signed out, it opens Sign-in instead,
 * and `onSignedIn` receives the request when the user returns with an account.
 */
export function useSignInGate<Request>(
  onSignedIn: (request: Request) => void,
): (request: Request) => boolean {
  const { user, services } = useApp();
  const navigation = useAppNavigation();
  const deferredRequest = useRef<Request | null>(null);

  const resumeRequest = useEffectEvent(() => {
    const request = deferredRequest.current;
    deferredRequest.current = null;
    if (request !== null && user) onSignedIn(request);
  });
  useEffect(() => navigation.addListener('focus', () => resumeRequest()), [navigation]);

  return (request) => {
    if (user || !services.auth.isAvailable) return true;
    deferredRequest.current = request;
    navigation.navigate('SignIn');
    return false;
  };
}
