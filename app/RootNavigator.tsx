import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import { NAVIGATION_THEME } from '@/components/app/libraryThemes';
import { IncomingPdfListener } from '@/components/pdf/IncomingPdfListener';
import { useApp } from '@/hooks/app/useApp';
import { useSessionRoutes } from '@/hooks/auth/useSessionRoutes';
import type { RootStackParams } from '@/types/navigation';

import { PerspectiveFinderScreen } from './camera/PerspectiveFinderScreen';
import { SketchWalkScreen } from './camera/SketchWalkScreen';
import { DeleteAccountScreen } from './auth/DeleteAccountScreen';
import { SignInScreen } from './auth/SignInScreen';
import { ExportScreen } from './export/ExportScreen';
import { MapPickerScreen } from './maps/MapPickerScreen';
import { ModelViewScreen } from './models/ModelViewScreen';
import { PdfManagerScreen } from './pdf/PdfManagerScreen';
import { FolderScreen } from './projects/FolderScreen';
import { ProjectScreen } from './projects/ProjectScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { RecentlyDeletedScreen } from './projects/RecentlyDeletedScreen';
import { PlaybackScreen } from './recording/PlaybackScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { BlankSheetScreen } from './sheets/BlankSheetScreen';
import { NewSheetScreen } from './sheets/NewSheetScreen';
import { TemplatesScreen } from './templates/TemplatesScreen';
import { UpgradeScreen } from './tiers/UpgradeScreen';
import { WelcomeScreen } from './welcome/WelcomeScreen';

const Stack = createStackNavigator<RootStackParams>();

/** The canvas's tools and stencil artwork are evaluated when the first sheet opens. */
function loadCanvasScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent is synchronous.
  return require('./canvas/CanvasScreen').CanvasScreen;
}

export function RootNavigator(): ReactElement {
  const { hasSeenWelcome } = useApp().settingsStore.getState();
  const navigation = useNavigationContainerRef<RootStackParams>();
  useSessionRoutes(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={hasSeenWelcome ? 'Projects' : 'Welcome'}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="BlankSheet" component={BlankSheetScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="PdfManager" component={PdfManagerScreen} />
        {/* A stroke that starts at the edge of the screen must not leave the canvas. */}
        <Stack.Screen
          name="Canvas"
          getComponent={loadCanvasScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="NewSheet" component={NewSheetScreen} />
          <Stack.Screen
            name="MapPicker"
            component={MapPickerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="ModelView"
            component={ModelViewScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="PerspectiveFinder" component={PerspectiveFinderScreen} />
          <Stack.Screen name="SketchWalk" component={SketchWalkScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Playback" component={PlaybackScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <IncomingPdfListener />
    </NavigationContainer>
  );
}
