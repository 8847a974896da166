import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { createStore } from 'zustand/vanilla';

import { CanvasScreen } from '@/app/canvas/CanvasScreen';
import { ProjectScreen } from '@/app/projects/ProjectScreen';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { AppContext } from '@/hooks/app/useApp';
import * as canvasSession from '@/hooks/canvas/CanvasSession';
import { createFeedback } from '@/storage/feedback/feedbackStore';
import { DEFAULT_SETTINGS } from '@/storage/settings/Settings';
import { SyncEngine } from '@/storage/sync/SyncEngine';

import { createDrawnSheet, createLibraryFixture } from './createLibraryFixture';
import { createTestInkResources } from './skia';

const Stack = createStackNavigator();
const useCanvasSession = jest.spyOn(canvasSession, 'useCanvasSession');

/** Lets storage, effects and short timers settle, with Jest's fake timers. */
export const advanceTimers = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Opens `sheet` above its Project and Projects screens. `renderedScreens` names one per commit. */
export async function renderCanvasScreen({ sheet = createDrawnSheet(1), settings = {} } = {}) {
  const { library, files, projectId, reloadSheet } = await createLibraryFixture(sheet);
  const app = {
    library,
    user: null,
    services: { files, auth: {}, haptics: { play() {} } },
    sessions: { store: createStore(() => ({})) },
    sync: new SyncEngine(library.context, null),
    settingsStore: createStore(() => ({
      ...DEFAULT_SETTINGS,
      hasSeenGestureHints: true,
      ...settings,
    })),
    entitlementStore: createStore(() => ({ tier: 'pro' })),
    feedback: createFeedback(),
    inkResources: createTestInkResources(),
    getUnderlaySource: () => null,
  };
  const navigation = createNavigationContainerRef();
  const renderedScreens = [];
  const routes = [
    { name: 'Projects' },
    { name: 'Project', params: { projectId } },
    { name: 'Canvas', params: { projectId, sheetId: sheet.id } },
  ];
  render(
    <GestureHandlerRootView>
      <AppContext value={app}>
        <PaperProvider>
          <NavigationContainer ref={navigation} initialState={{ routes }}>
            <Stack.Navigator
              screenOptions={{ headerShown: false, animation: 'none' }}
              screenLayout={({ route, children }) => (
                <Profiler id={route.name} onRender={(name) => renderedScreens.push(name)}>
                  {children}
                </Profiler>
              )}
            >
              <Stack.Screen name="Projects" component={ProjectsScreen} />
              <Stack.Screen name="Project" component={ProjectScreen} />
              <Stack.Screen name="Canvas" component={CanvasScreen} />
            </Stack.Navigator>
          </NavigationContainer>
          <FeedbackHost />
        </PaperProvider>
      </AppContext>
    </GestureHandlerRootView>,
  );
  await advanceTimers();
  const getSession = () => useCanvasSession.mock.results.at(-1).value;
  return { app, projectId, navigation, renderedScreens, getSession, reloadSheet };
}
