import { Canvas, Picture, type SkCanvas } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import {
  createLens,
  TYPICAL_FOCAL_LENGTH_MM,
  type CameraPose,
  type Lens,
} from '@/core/camera/projection';
import { useFrameDisposal } from '@/hooks/app/useFrameDisposal';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import { recordPicture } from '@/rendering/skiaGeometry';

interface PoseCanvasProps {
  pose: SharedValue<CameraPose | null>;
  /** A worklet. */
  draw: (canvas: SkCanvas, pose: CameraPose, lens: Lens) => void;
}

/** Fills its parent, and draws again on the UI thread whenever `pose` changes. */
export function PoseCanvas({ pose, draw }: PoseCanvasProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const frame = useDerivedValue(() => {
    const currentPose = pose.get();
    return recordPicture((canvas) => {
      if (currentPose && size.width > 0)
        draw(canvas, currentPose, createLens(size, TYPICAL_FOCAL_LENGTH_MM));
    });
  });
  useFrameDisposal(frame);
  const picture = useMemo(() => <Picture picture={frame} />, [frame]);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <Canvas style={styles.canvas}>{picture}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
