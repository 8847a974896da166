import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { COLORS } from '@/constants/theme';
import { useCanvasSurface, type CanvasSurfaceLayout } from '@/hooks/canvas/useCanvasSurface';

/** The sheet itself: one Skia view that shows one picture, with every drawing gesture. */
export function CanvasSurface(layout: CanvasSurfaceLayout): ReactElement {
  const { frame, gesture, onLayout } = useCanvasSurface(layout);
  // New children would make Skia build its scene graph again.
  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing canvas"
        collapsable={false}
        onLayout={onLayout}
        style={styles.surface}
      >
        <Canvas style={styles.canvas}>{picture}</Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, backgroundColor: COLORS.paper },
  canvas: { flex: 1, pointerEvents: 'none' },
});
