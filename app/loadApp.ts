import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FONT_FAMILIES } from '@/constants/theme';
import { createUnderlaySource } from '@/formats/createUnderlaySource';
import type { App } from '@/hooks/app/useApp';
import { createInkResources } from '@/rendering/InkResources';
import type { Services } from '@/services/Services';
import { SessionManager, type SessionState } from '@/storage/account/SessionManager';
import { createFeedback } from '@/storage/feedback/feedbackStore';
import { createSettingsStore } from '@/storage/settings/createSettingsStore';

const INTERFACE_FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.mono]: SpaceMono_400Regular,
  ...MaterialCommunityIcons.font,
};

/** Loads what the first screen needs. It reads only the device, so it never waits for a network. */
export async function loadApp(services: Services): Promise<StoreApi<App>> {
  const { keyValue, fonts } = services;
  const feedback = createFeedback();
  const [fontFiles] = await Promise.all([fonts.loadFontFiles(), loadAsync(INTERFACE_FONTS)]);
  const settingsStore = await createSettingsStore(keyValue, (error) =>
    feedback.showError(error, "Couldn't save your settings."),
  );
  const sessions = await SessionManager.open(services);
  const inkResources = createInkResources(fontFiles);

  const createAppState = ({ user, session }: SessionState): App => ({
    ...session,
    user,
    services,
    sessions,
    settingsStore,
    feedback,
    inkResources,
    getUnderlaySource: (underlay) =>
      createUnderlaySource(underlay, { ...services, library: session.library }),
  });
  const appStore = createStore(() => createAppState(sessions.store.getState()));
  sessions.store.subscribe((state) => appStore.setState(createAppState(state)));
  return appStore;
}
