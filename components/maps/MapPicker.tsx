import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StageLayout } from '@/components/ui/StageLayout';
import { COLORS, FONT_SIZES, SPACING } from '@/constants/theme';
import { formatAreaSize } from '@/core/maps/formatAreaSize';
import { getGeoPoint } from '@/core/maps/mercator';
import { formatCoordinates } from '@/core/maps/parseCoordinates';
import { isAreaTooLarge } from '@/core/maps/planCapture';
import { useMapPickerLogic } from '@/hooks/maps/useMapPickerLogic';
import type { MapTiles } from '@/services/maps/MapTiles';

import { MapSurface } from './MapSurface';
import { PlaceSearchBar } from './PlaceSearchBar';

const SHAPE_SEGMENTS = [
  { label: 'Landscape', value: Math.SQRT2 },
  { label: 'Square', value: 1 },
  { label: 'Portrait', value: Math.SQRT1_2 },
];

export function MapPicker(props: { projectId: string; mapTiles: MapTiles }): ReactElement {
  const { projectId, mapTiles } = props;
  const logic = useMapPickerLogic(projectId, mapTiles);
  const { areaSizeMeters, isLocating, progress } = logic;
  const isTooLarge = isAreaTooLarge(areaSizeMeters);
  const stage = (
    <>
      <MapSurface mapTiles={mapTiles} logic={logic} />
      <FloatingBar style={styles.buttons}>
        <IconButton icon="minus" label="Zoom out" onPress={() => logic.zoomBy(1 / 2)} />
        <IconButton icon="plus" label="Zoom in" onPress={() => logic.zoomBy(2)} />
        <IconButton
          icon={isLocating ? <ActivityIndicator color={COLORS.link} /> : 'crosshairs-gps'}
          label="My location"
          isDisabled={isLocating}
          onPress={logic.showMyLocation}
        />
      </FloatingBar>
      <PlaceSearchBar onChoose={logic.showPoint} />
    </>
  );
  const action = (
    <Button
      label={isTooLarge ? 'Zoom in to capture' : 'Capture map'}
      icon="crop-free"
      isDisabled={isTooLarge || logic.hasFailedTiles}
      onPress={logic.addMapSheet}
    />
  );
  return (
    <>
      <StageLayout stage={stage} action={action}>
        <View role="status" style={styles.readout}>
          <AppText
            variant="readout"
            color={isTooLarge ? 'warning' : 'measurement'}
            style={styles.size}
          >
            {formatAreaSize(areaSizeMeters, logic.units)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCoordinates(getGeoPoint(logic.sampledCamera))}
          </AppText>
        </View>
        <SegmentedControl
          label="Frame shape"
          segments={SHAPE_SEGMENTS}
          value={logic.aspectRatio}
          onChange={logic.setAspectRatio}
        />
      </StageLayout>
      {progress && (
        <ProgressDialog title="Capturing the map" {...progress} onCancel={logic.cancelTask} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: SPACING.md, bottom: 20, padding: 0 },
  readout: { alignItems: 'center' },
  size: { fontSize: FONT_SIZES.heading },
});
