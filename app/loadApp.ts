import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/theme';
import { createUnderlaySource } from '@/formats/createUnderlaySource';
import type { App } from '@/hooks/app/useApp';
import { createInkResources } from '@/rendering/InkResources';
import type { Services } from '@/services/Services';
import { createFeedback } from '@/storage/feedback/feedbackStore';
import { createLibrary } from '@/storage/projects/createLibrary';
import { createSettingsStore } from '@/storage/settings/createSettingsStore';
import { createEntitlementStore } from '@/storage/tiers/entitlementStore';

const INTERFACE_FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.mono]: SpaceMono_400Regular,
  ...MaterialCommunityIcons.font,
};

/** Loads what the first screen needs. It reads only the device, so it never waits for a network. */
export async function loadApp(services: Services): Promise<App> {
  const { keyValue, files, fonts, hashing } = services;
  const feedback = createFeedback();
  const entitlementStore = createEntitlementStore();
  const [fontFiles] = await Promise.all([fonts.loadFontFiles(), loadAsync(INTERFACE_FONTS)]);
  const settingsStore = await createSettingsStore(keyValue, (error) =>
    feedback.showError(error, "Couldn't save your settings."),
  );
  const library = await createLibrary({
    keyValue,
    files,
    hashing,
    namespace: 'local',
    getTier: () => entitlementStore.getState().tier,
  });
  return {
    services,
    library,
    settingsStore,
    entitlementStore,
    feedback,
    inkResources: createInkResources(fontFiles),
    getUnderlaySource: (underlay) => createUnderlaySource(underlay, { files, library }),
  };
}
