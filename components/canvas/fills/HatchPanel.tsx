import type { ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useInkColor } from '@/hooks/canvas/useInkColor';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import { HatchChoices } from './HatchChoices';

/** Chooses the hatch of the next fills. */
export function HatchPanel(): ReactElement {
  const { settingsStore } = useApp();
  const { color } = useInkColor();
  const hatch = useSettings((settings) => settings.fillHatch);
  const isLocked = useFeatureGate().isLocked('hatches');
  return (
    <Panel title="Hatch">
      <HatchChoices
        value={isLocked ? null : hatch}
        color={color}
        onChange={(fillHatch) => settingsStore.setState({ fillHatch })}
      />
      <AppText variant="caption" color="textMuted">
        New fills use this hatch, at real size. Tap a fill to name it or change its hatch.
      </AppText>
    </Panel>
  );
}
