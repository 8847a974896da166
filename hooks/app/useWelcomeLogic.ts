import { useApp, useAppNavigation } from './useApp';

interface WelcomeLogic {
  readonly isSignInAvailable: boolean;
  openSignIn(): void;
  continueOffline(): void;
}

export function useWelcomeLogic(): WelcomeLogic {
  const { services, settingsStore } = useApp();
  const navigation = useAppNavigation();
  return {
    isSignInAvailable: services.auth.isAvailable,
    openSignIn: () => navigation.navigate('SignIn'),
    continueOffline() {
      settingsStore.setState({ hasSeenWelcome: true });
      navigation.replace('Projects');
    },
  };
}
