import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AccountCard } from '@/components/settings/AccountCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { PlanRow } from '@/components/settings/PlanRow';
import { UnitsControl } from '@/components/sheets/UnitsControl';
import { SyncSection } from '@/components/sync/SyncSection';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView, FormSection } from '@/components/ui/FormScrollView';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';

const FINGER_DRAWING_SEGMENTS = [
  { value: 'auto', label: 'Automatic' },
  { value: 'always', label: 'Always' },
  { value: 'never', label: 'Never' },
] as const;

const FINGER_DRAWING_NOTES = {
  auto: 'A finger draws until you use a stylus. After that, fingers only pan and zoom.',
  always: 'A finger draws, even after you have used a stylus.',
  never: 'Only a stylus draws. Fingers pan and zoom.',
} as const;

export function SettingsScreen(): ReactElement {
  const { settingsStore } = useApp();
  const navigation = useAppNavigation();
  const settings = useStore(settingsStore);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormScrollView>
        <AccountCard />
        <SyncSection />
        <FormSection title="Default units for new sheets">
          <UnitsControl
            label="Default units"
            value={settings.defaultUnits}
            onChange={(defaultUnits) => settingsStore.setState({ defaultUnits })}
          />
        </FormSection>
        <FormSection title="Finger drawing">
          <SegmentedControl
            label="Finger drawing"
            segments={FINGER_DRAWING_SEGMENTS}
            value={settings.fingerDrawing}
            onChange={(fingerDrawing) => settingsStore.setState({ fingerDrawing })}
          />
          <AppText variant="caption" color="textMuted">
            {FINGER_DRAWING_NOTES[settings.fingerDrawing]}
          </AppText>
        </FormSection>
        <View>
          <SwitchRow
            label="Left-handed layout"
            description="Mirrors the side controls and panels"
            value={settings.isLeftHanded}
            onChange={(isLeftHanded) => settingsStore.setState({ isLeftHanded })}
          />
          <PlanRow />
          <ListRow
            label="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <ListRow label="Version" value={Constants.expoConfig?.version} />
        </View>
        <AccountSection />
      </FormScrollView>
    </Screen>
  );
}
