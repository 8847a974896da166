import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { COLORS, SPACING } from '@/constants/theme';
import type { ModelFile } from '@/formats/models/openModelFile';
import { createOrbitGesture } from '@/hooks/models/createOrbitGesture';
import { useModelFrame } from '@/hooks/models/useModelFrame';
import type { ModelViewState } from '@/hooks/models/useModelViewLogic';

interface ModelViewportProps {
  file: ModelFile;
  store: StoreApi<ModelViewState>;
}

function FrameImage({ file, store }: ModelViewportProps): ReactElement {
  const { uri, errorMessage } = useModelFrame(file, store);
  if (errorMessage) return <Notice text={errorMessage} style={styles.notice} />;
  if (!uri) return <ActivityIndicator aria-label="Drawing the model" color={COLORS.primary} />;
  return (
    <Image
      accessible
      accessibilityLabel="Model view"
      source={uri}
      cachePolicy="none"
      style={styles.image}
    />
  );
}

export function ModelViewport({ file, store }: ModelViewportProps): ReactElement {
  const gesture = useMemo(() => createOrbitGesture(store), [store]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          store.setState({ viewportSize: { width: layout.width, height: layout.height } })
        }
        style={styles.viewport}
      >
        <FrameImage file={file} store={store} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center' },
  image: { flex: 1, pointerEvents: 'none' },
  notice: { margin: SPACING.xl },
});
