import { Canvas, FilterMode, Image, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useFrameDisposal } from '@/hooks/app/useFrameDisposal';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import type { Player } from '@/hooks/recording/Player';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Runs `player` and shows its frames, which cause no React render. */
export function PlaybackView({ player }: { player: Player }): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const hasFrame = useStore(player.store, (state) => state.hasFrame);
  const frame = useSharedValue<SkImage | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void player.run((image) => frame.set(image), controller.signal);
    return () => controller.abort();
  }, [player, frame]);
  useFrameDisposal(frame);

  return (
    <View style={styles.panel}>
      <View
        accessible
        role="img"
        aria-label="Recorded drawing"
        onLayout={onLayout}
        style={styles.stage}
      >
        <Canvas style={styles.cover}>
          <Image image={frame} x={0} y={0} {...size} fit="contain" sampling={SAMPLING} />
        </Canvas>
        {!hasFrame && <ActivityIndicator color={COLORS.link} style={styles.cover} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: COLORS.inset },
  stage: { flex: 1 },
  cover: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
