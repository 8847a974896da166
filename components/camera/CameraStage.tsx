import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, SPACING } from '@/constants/theme';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { CameraSession } from '@/hooks/camera/useCameraSession';

import { PoseCanvas } from './PoseCanvas';

interface CameraStageProps {
  session: CameraSession;
  title: string;
  /** A line below the title. */
  caption: ReactNode;
  draw: ComponentProps<typeof PoseCanvas>['draw'];
  /** At the top, opposite the title. */
  corner?: ReactNode;
  /** The controls at the bottom. */
  children: ReactNode;
}

/** The live camera with a drawing over it, and controls within the safe area. */
export function CameraStage({
  session,
  title,
  caption,
  draw,
  corner,
  children,
}: CameraStageProps): ReactElement {
  const { Viewfinder } = useApp().services.camera;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { isRunning, viewfinderRef, pose, handleCameraReady, handleCameraError } = session;
  return (
    <View style={styles.stage}>
      <StatusBar style="light" />
      {isRunning && (
        <Viewfinder ref={viewfinderRef} onReady={handleCameraReady} onError={handleCameraError} />
      )}
      <PoseCanvas pose={pose} draw={draw} />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={[styles.controls, insets]}>
        <View style={styles.top}>
          <FloatingBar style={styles.titleBar}>
            <IconButton icon="close" label="Close" onPress={navigation.goBack} />
            <View style={styles.titleText}>
              <AppText role="heading" variant="label">
                {title}
              </AppText>
              {caption}
            </View>
          </FloatingBar>
          {corner}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: COLORS.inset },
  statusBarScrim: { backgroundColor: COLORS.scrim },
  controls: { position: 'absolute', padding: SPACING.md, justifyContent: 'space-between' },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  titleBar: { flexShrink: 1, paddingRight: SPACING.md },
  titleText: { flexShrink: 1, paddingVertical: SPACING.xs },
});
