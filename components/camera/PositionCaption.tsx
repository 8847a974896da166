import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { formatEstimate } from '@/core/walk/formatEstimate';
import type { CameraSession } from '@/hooks/camera/useCameraSession';
import type { Units } from '@/types/units';

/** Renders only when the rounded distance changes. */
export function PositionCaption({
  tracking,
  units,
}: Pick<CameraSession, 'tracking'> & { units: Units }): ReactElement {
  const distance = useStore(tracking, ({ position: [x, y] }) =>
    formatEstimate(Math.hypot(x, y), units),
  );
  return (
    <>
      <AppText variant="caption" color="textMuted">
        Position is estimated
      </AppText>
      <AppText variant="readout" color="measurement">
        {distance} from start
      </AppText>
    </>
  );
}
