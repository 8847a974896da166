import { useApp, useAppNavigation } from './useApp';

export function useWelcomeLogic(): { continueOffline(): void } {
  const { settingsStore } = useApp();
  const navigation = useAppNavigation();
  return {
    continueOffline() {
      settingsStore.setState({ hasSeenWelcome: true });
      navigation.replace('Projects');
    },
  };
}
