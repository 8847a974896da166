import type { ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { PX_PER_MM } from '@/constants/sheet';
import { formatSheetLength } from '@/core/units/formatLength';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';

/** On paper: a doorway of 1.5 m at 1:50. */
const MAX_GAP_MM = 30;

export function GapPanel(): ReactElement {
  const { settingsStore } = useApp();
  const gapMm = useSettings((settings) => settings.fillGapMm);
  const { scaleRatio, units } = useSheetScale();

  function formatGap(valueMm: number): string {
    if (scaleRatio === null) return `${Math.round((100 * valueMm) / MAX_GAP_MM)}%`;
    const stepPx = getPxPerUnit(scaleRatio, isImperial(units) ? 'in' : 'mm');
    const roundedPx = Math.round((valueMm * PX_PER_MM) / stepPx) * stepPx;
    return formatSheetLength(roundedPx, scaleRatio, units);
  }

  return (
    <Panel title="Gap tolerance">
      <Slider
        label="Widest gap"
        caption="Up to"
        value={gapMm}
        min={0}
        max={MAX_GAP_MM}
        formatValue={formatGap}
        onCommit={(fillGapMm) => settingsStore.setState({ fillGapMm })}
      />
      <AppText variant="caption" color="textMuted">
        Smart fill treats an opening up to this width as closed, and measures to the inner edge of
        the lines. If a dimension or a door swing divides a room, drag across its parts to fill them
        as one.
      </AppText>
    </Panel>
  );
}
