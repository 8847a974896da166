import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { MapTile } from '@/core/maps/mapTiles';
import { getWorldSize, MAP_TILE_SIZE } from '@/core/maps/mercator';
import { loadMapTile } from '@/formats/maps/loadMapTile';
import type { MapTiles } from '@/services/maps/MapTiles';
import type { MapCamera } from '@/types/maps';

/** Tiles overlap by this many points, which hides the seams between fractional positions. */
const OVERLAP = 0.75;

interface TileViewProps extends MapTile {
  mapTiles: MapTiles;
  camera: SharedValue<MapCamera>;
  /** A tile that has failed loads again when this changes. */
  retryCount: number;
  /** Called with 1 when the tile fails, and with -1 when it is retried or leaves the view. */
  onFailureChange: (change: number) => void;
}

/** One tile, which follows the camera on the UI thread. */
export const TileView = memo(function TileView(props: TileViewProps): ReactElement {
  const { zoom, column, row, mapTiles, camera, retryCount, onFailureChange } = props;
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (uri) return;
    const controller = new AbortController();
    const { signal } = controller;
    let hasFailed = false;
    loadMapTile(mapTiles, { zoom, column, row }, signal).then(
      ({ bytes, format }) => setUri(`data:image/${format};base64,${fromByteArray(bytes)}`),
      () => {
        hasFailed = !signal.aborted;
        if (hasFailed) onFailureChange(1);
      },
    );
    return () => {
      controller.abort();
      if (hasFailed) onFailureChange(-1);
    };
  }, [mapTiles, zoom, column, row, uri, retryCount, onFailureChange]);

  const position = useAnimatedStyle(() => {
    const current = camera.get();
    const worldSize = getWorldSize(current.zoom);
    const tileCount = 2 ** zoom;
    return {
      transform: [
        { translateX: ((column + 0.5) / tileCount - current.x) * worldSize },
        { translateY: ((row + 0.5) / tileCount - current.y) * worldSize },
        { scale: (worldSize / tileCount + OVERLAP) / MAP_TILE_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.tile, position]}>
      {uri && <Image source={uri} cachePolicy="none" style={styles.image} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: MAP_TILE_SIZE,
    height: MAP_TILE_SIZE,
    margin: -MAP_TILE_SIZE / 2,
    pointerEvents: 'none',
  },
  image: { flex: 1 },
});
