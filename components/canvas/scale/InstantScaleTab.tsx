import type { ReactElement } from 'react';

import { UnitsControl } from '@/components/sheets/UnitsControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { getRatioEffect } from '@/core/document/scaleChanges';
import { findScalePreset, getScalePresets, type ScalePreset } from '@/core/units/scalePresets';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useScaleSetup } from '@/hooks/canvas/useScaleSetup';

import { PrintedScales } from './PrintedScales';
import { ShareScaleButton } from './ShareScaleButton';

const CUSTOM_CHOICE = { value: 'custom', label: 'Custom' } as const;

const EXPLANATIONS = {
  resize: 'Real lengths stay the same. The drawing is resized on the paper.',
  reinterpret: 'Choose the ratio that this page is drawn at. Nothing moves.',
  calibrate:
    "A picture has no paper size, so a ratio printed on it can't be trusted. Calibrate on a length that you know.",
};

export function InstantScaleTab({ onCalibrate }: { onCalibrate: () => void }): ReactElement {
  const sheet = useCanvasState((state) => state.sheet);
  const { setUnits, chooseRatio, requestCustomRatio, progress, cancelTask } = useScaleSetup();
  const { scaleRatio, units } = sheet;
  const effect = getRatioEffect(sheet);

  return (
    <>
      {sheet.underlay?.type === 'pdfPage' && (
        <PrintedScales underlay={sheet.underlay} onCalibrate={onCalibrate} />
      )}
      <ShareScaleButton />
      <UnitsControl label="Units" value={units} onChange={setUnits} />
      <AppText variant="caption" color="textMuted">
        {EXPLANATIONS[effect]}
      </AppText>
      {effect === 'calibrate' ? (
        <Button label="Calibrate" onPress={onCalibrate} />
      ) : (
        <ChoiceChips<ScalePreset | 'custom' | null>
          label="Ratio"
          choices={[
            ...getScalePresets(units).map((value) => ({ value, label: value.label })),
            CUSTOM_CHOICE,
          ]}
          value={scaleRatio === null ? null : (findScalePreset(scaleRatio, units) ?? 'custom')}
          onChange={(value) =>
            value === 'custom' ? requestCustomRatio() : value && chooseRatio(value.ratio)
          }
        />
      )}
      {progress && (
        <ProgressDialog
          title="Changing the scale"
          fraction={progress.fraction}
          onCancel={cancelTask}
        />
      )}
    </>
  );
}
