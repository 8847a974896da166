import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '@/hooks/app/useApp';
import type { RootStackParams } from '@/types/navigation';

/**
 * When the user changes, closes the screens of projects that the new library lacks, and replaces
 * Welcome. The other screens stay mounted, so Upgrade can resume a purchase after sign-in.
 */
export function useSessionRoutes(navigation: NavigationContainerRef<RootStackParams>): void {
  const { library, user, settingsStore } = useApp();
  const isSignedIn = user !== null;

  useEffect(() => {
    if (isSignedIn) settingsStore.setState({ hasSeenWelcome: true });
    if (!navigation.isReady()) return;
    const { projects } = library.store.getState();
    const currentRoutes = navigation.getRootState()?.routes ?? [];
    const routes = currentRoutes
      .filter(({ params = {} }) => !('projectId' in params) || String(params.projectId) in projects)
      .map(({ key, name, params }) =>
        isSignedIn && name === 'Welcome' ? { name: 'Projects' } : { key, name, params },
      );
    if (currentRoutes.some(({ name }, index) => name !== routes[index]?.name)) {
      navigation.reset({ index: routes.length - 1, routes });
    }
  }, [navigation, library, isSignedIn, settingsStore]);
}
