import type { ReactElement } from 'react';

import { RecordButton } from '@/components/recording/RecordButton';
import { IconButton } from '@/components/ui/IconButton';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';

/** In the top bar where it has room, and otherwise in a bar of their own at the side. */
export function ViewButtons(): ReactElement {
  const session = useCanvasSession();
  const isRotationLocked = useCanvasState((state) => state.isRotationLocked);
  return (
    <>
      <RecordButton />
      <IconButton
        icon={isRotationLocked ? 'screen-rotation-lock' : 'screen-rotation'}
        label={isRotationLocked ? 'Unlock rotation' : 'Lock rotation'}
        isSelected={!isRotationLocked}
        onPress={() => session.store.setState({ isRotationLocked: !isRotationLocked })}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label="Reset view"
        onPress={() => session.resetView()}
      />
    </>
  );
}
