import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasSurface, type CanvasSurfaceLayout } from '@/hooks/canvas/useCanvasSurface';

/** The sheet itself: one Skia view that shows one picture, with every drawing gesture. */
export function CanvasSurface(layout: CanvasSurfaceLayout): ReactElement {
  const { frame, createGesture, onLayout } = useCanvasSurface(layout);
  const { PointerArea } = useApp().services.pointers;
  // New children would make Skia build its scene graph again.
  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  return (
    <PointerArea createGesture={createGesture}>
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
    </PointerArea>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, backgroundColor: COLORS.paper },
  canvas: { flex: 1, pointerEvents: 'none' },
});
