import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { PAPER_THEME } from '@/components/app/libraryThemes';
import { SaveErrorBanner } from '@/components/app/SaveErrorBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/theme';
import { AppContext, type App } from '@/hooks/app/useApp';
import { useAppLifecycle } from '@/hooks/app/useAppLifecycle';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import type { Services } from '@/services/Services';
import { getErrorMessage } from '@/utils/UserFacingError';

import { loadApp } from './loadApp';
import { RootNavigator } from './RootNavigator';

function LoadedApp({ appStore }: { appStore: StoreApi<App> }): ReactElement {
  const app = useStore(appStore);
  useAppLifecycle(app);
  // Paper renders dialogs and menus in its provider, so AppContext must be above it.
  return (
    <AppContext value={app}>
      <ErrorBoundary app={app}>
        <PaperProvider theme={PAPER_THEME}>
          <app.services.mediaWorker.HostView />
          <RootNavigator />
          <SaveErrorBanner />
          <FeedbackHost />
        </PaperProvider>
      </ErrorBoundary>
    </AppContext>
  );
}

function StartupFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Plumbleaf couldn't start"
        message={getErrorMessage(error, 'Your projects have not been changed.')}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Returns the root component. The splash screen stays until the app has loaded or failed to. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const load = (): Promise<StoreApi<App>> => loadApp(services);

  return function Root(): ReactElement {
    const startup = useAsyncValue(load);
    useEffect(() => {
      if (startup.status !== 'loading') hide();
    }, [startup.status]);

    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {startup.status === 'ready' && <LoadedApp appStore={startup.value} />}
          {startup.status === 'failed' && (
            <StartupFailure error={startup.error} onRetry={startup.retry} />
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.background } });
