import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { CameraMessage } from '@/components/camera/CameraMessage';
import { CameraUnavailable } from '@/components/camera/CameraUnavailable';
import { SketchWalk } from '@/components/camera/SketchWalk';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FEATURES } from '@/core/tiers/tiers';
import { useCameraSession } from '@/hooks/camera/useCameraSession';
import { useWalkScene } from '@/hooks/camera/useWalkScene';
import type { RootStackParams } from '@/types/navigation';

const TITLE = FEATURES.arSketchWalk.label;

export function SketchWalkScreen({
  route,
  navigation,
}: StackScreenProps<RootStackParams, 'SketchWalk'>): ReactElement {
  const { projectId, sheetId } = route.params;
  const session = useCameraSession({ isFollowingSteps: true });
  const walk = useWalkScene(projectId, sheetId);
  const { status, retry } = session;

  if (status !== 'ready') {
    return <CameraUnavailable featureName={TITLE} status={status} onRetry={retry} />;
  }
  if (walk.status === 'loading') return <CameraMessage title={TITLE} />;
  if (walk.status === 'ready') {
    return (
      <SketchWalk
        title={TITLE}
        projectId={projectId}
        session={session}
        scene={walk.scene}
        units={walk.units}
      />
    );
  }
  const problem =
    walk.status === 'empty'
      ? {
          title: 'Nothing to walk through yet',
          message:
            'Draw a plan on this sheet. It then lies on the ground in front of you, at real size.',
        }
      : { title: "Couldn't lay out this sheet", message: walk.message };
  return (
    <CameraMessage title={TITLE}>
      <EmptyState icon="floor-plan" {...problem}>
        <Button label="Back to sheet" onPress={navigation.goBack} />
      </EmptyState>
    </CameraMessage>
  );
}
