import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { COLORS, SPACING } from '@/constants/theme';
import { getPixelBounds, listMapTiles } from '@/core/maps/mapTiles';
import { useApp } from '@/hooks/app/useApp';
import { SAMPLE_DISTANCE } from '@/hooks/maps/useMapCamera';
import type { MapPickerLogic } from '@/hooks/maps/useMapPickerLogic';
import type { MapTiles } from '@/services/maps/MapTiles';

import { AreaFrame } from './AreaFrame';
import { TileView } from './TileView';

export function MapSurface(props: { mapTiles: MapTiles; logic: MapPickerLogic }): ReactElement {
  const { mapTiles, logic } = props;
  const { camera, sampledCamera, viewportSize, hasFailedTiles } = logic;
  const { network } = useApp().services;
  const [retryCount, setRetryCount] = useState(0);
  const retryTiles = useCallback(() => setRetryCount((count) => count + 1), []);
  useEffect(() => network.watchConnections(retryTiles), [network, retryTiles]);

  const tileZoom = Math.min(mapTiles.maxZoom, Math.round(sampledCamera.zoom));
  const coveredSize = {
    width: viewportSize.width + 2 * SAMPLE_DISTANCE,
    height: viewportSize.height + 2 * SAMPLE_DISTANCE,
  };
  // The coarser level shows while the sharper one loads.
  const tiles = [tileZoom - 1, tileZoom].flatMap((zoom) =>
    listMapTiles(getPixelBounds(sampledCamera, coveredSize, zoom), zoom),
  );

  return (
    <>
      <GestureDetector gesture={logic.gesture}>
        <View
          role="img"
          aria-label="Map"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            logic.setViewportSize({ width: layout.width, height: layout.height })
          }
          style={styles.map}
        >
          {/* The tiles cover this as they arrive. */}
          {!hasFailedTiles && (
            <AppText variant="caption" color="ink" style={styles.loading}>
              Loading the map…
            </AppText>
          )}
          {tiles.map((tile) => (
            <TileView
              key={`${tile.zoom}/${tile.column}/${tile.row}`}
              {...tile}
              mapTiles={mapTiles}
              camera={camera}
              retryCount={retryCount}
              onFailureChange={logic.addFailedTiles}
            />
          ))}
        </View>
      </GestureDetector>
      <AreaFrame size={logic.frameSize} />
      <AppText variant="caption" color="ink" numberOfLines={2} style={styles.attribution}>
        {mapTiles.attribution}
      </AppText>
      {hasFailedTiles && (
        <View style={styles.center}>
          <FloatingBar role="alert" style={styles.failure}>
            <Icon name="cloud-off-outline" size={20} color="warning" />
            <AppText variant="caption" style={styles.failureText}>
              The map didn’t load. You may be offline.
            </AppText>
            <Button variant="link" label="Try again" onPress={retryTiles} />
          </FloatingBar>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: COLORS.pasteboard },
  loading: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    marginTop: SPACING.lg,
    textAlign: 'center',
  },
  attribution: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '55%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    fontSize: 11,
    backgroundColor: COLORS.paper,
    pointerEvents: 'none',
  },
  center: {
    position: 'absolute',
    inset: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  failure: { maxWidth: '100%', paddingLeft: SPACING.md, gap: SPACING.sm },
  failureText: { flexShrink: 1 },
});
