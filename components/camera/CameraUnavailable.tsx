import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { CameraStatus } from '@/hooks/camera/useCameraSession';

import { CameraMessage } from './CameraMessage';

interface CameraUnavailableProps {
  featureName: string;
  status: Exclude<CameraStatus, 'ready'>;
  onRetry: () => void;
}

interface CameraProblemProps extends CameraUnavailableProps {
  status: Exclude<CameraStatus, 'ready' | 'loading'>;
}

function CameraProblem({ featureName, status, onRetry }: CameraProblemProps): ReactElement {
  const { permissions } = useApp().services;
  const navigation = useAppNavigation();
  switch (status) {
    case 'refused':
      return (
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          message={`${featureName} needs the camera. Allow it in Settings. The rest of the app works as usual.`}
        >
          <Button label="Open Settings" onPress={permissions.openSystemSettings} />
          <Button variant="link" label="Try again" onPress={onRetry} />
        </EmptyState>
      );
    case 'noSensors':
      return (
        <EmptyState
          icon="compass-off-outline"
          title="No motion sensors"
          message={`${featureName} follows how you hold the device, and this one can't measure that. The rest of the app works as usual.`}
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="camera-off-outline"
          title="Couldn't start the camera"
          message="Another app may be using it. Close that app and try again."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      );
  }
}

/** The whole screen, until the camera and the sensors can run. */
export function CameraUnavailable(props: CameraUnavailableProps): ReactElement {
  return (
    <CameraMessage title={props.featureName}>
      {props.status !== 'loading' && <CameraProblem {...props} status={props.status} />}
    </CameraMessage>
  );
}
