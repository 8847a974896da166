import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import { AreaSchedulePanel } from './AreaSchedulePanel';
import { HatchPanel } from './HatchPanel';

/** The buttons that both fill tools show. */
export function FillButtons(): ReactElement {
  const { togglePanel } = useCanvasControls();
  const { isLocked, requireFeature } = useFeatureGate();
  return (
    <>
      <IconButton icon="texture-box" label="Hatch" onPress={() => togglePanel(<HatchPanel />)} />
      <IconButton
        icon="table"
        label="Area schedule"
        isLocked={isLocked('areaSchedule')}
        onPress={() => requireFeature('areaSchedule') && togglePanel(<AreaSchedulePanel />)}
      />
    </>
  );
}
