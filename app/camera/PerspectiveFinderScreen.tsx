import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { CameraStage } from '@/components/camera/CameraStage';
import { CameraUnavailable } from '@/components/camera/CameraUnavailable';
import { ControlRow } from '@/components/camera/ControlRow';
import { ShutterButton } from '@/components/camera/ShutterButton';
import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { recenterScene } from '@/core/camera/tracking';
import { FEATURES } from '@/core/tiers/tiers';
import { usePerspectiveFinderLogic } from '@/hooks/camera/usePerspectiveFinderLogic';
import { drawGravityGrid } from '@/rendering/camera/drawGravityGrid';
import type { RootStackParams } from '@/types/navigation';

const TITLE = FEATURES.arPerspectiveFinder.label;

export function PerspectiveFinderScreen({
  route,
}: StackScreenProps<RootStackParams, 'PerspectiveFinder'>): ReactElement {
  const { session, capture } = usePerspectiveFinderLogic(route.params.projectId);
  const { status, retry, tracking, canCapture } = session;

  if (status !== 'ready') {
    return <CameraUnavailable featureName={TITLE} status={status} onRetry={retry} />;
  }
  const caption = (
    <AppText variant="caption" color="textMuted">
      Aim at a building or a room
    </AppText>
  );
  return (
    <CameraStage session={session} title={TITLE} caption={caption} draw={drawGravityGrid}>
      <ControlRow
        shutter={
          <ShutterButton
            label="Capture"
            progressTitle="Finding perspective"
            capture={capture}
            isDisabled={!canCapture}
          />
        }
        end={
          <FloatingBar>
            <IconButton
              icon="crosshairs-gps"
              label="Re-center grid"
              onPress={() => tracking.setState(recenterScene)}
            />
          </FloatingBar>
        }
      />
    </CameraStage>
  );
}
