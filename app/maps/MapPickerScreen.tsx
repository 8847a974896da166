import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { MapPicker } from '@/components/maps/MapPicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useApp } from '@/hooks/app/useApp';
import type { RootStackParams } from '@/types/navigation';

export function MapPickerScreen({
  route,
  navigation,
}: StackScreenProps<RootStackParams, 'MapPicker'>): ReactElement {
  const { mapTiles } = useApp().services;
  return (
    <Screen>
      <ScreenHeader title="Map picker" isModal />
      {mapTiles ? (
        <MapPicker projectId={route.params.projectId} mapTiles={mapTiles} />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title="Maps aren't set up"
          message="This version of Plumbleaf has no map provider. Import an image of a map instead, and calibrate it on its scale bar."
        >
          <Button label="Choose another source" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
