import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getRatioEffect } from '@/core/document/scaleChanges';
import { isImperial } from '@/core/units/scale';
import { findScalePreset, getScalePresets } from '@/core/units/scalePresets';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useScaleSetup } from '@/hooks/canvas/useScaleSetup';

const UNITS = (['mm', 'cm', 'm', 'in', 'ft'] as const).map((value) => ({ value, label: value }));

const EXPLANATIONS = {
  resize: 'Real lengths stay the same. The drawing is resized on the paper.',
  reinterpret: 'Choose the ratio that this page is drawn at. Nothing moves.',
  calibrate:
    "A picture has no paper size, so a ratio printed on it can't be trusted. Calibrate on a length that you know.",
};

export function InstantScaleTab({ onCalibrate }: { onCalibrate: () => void }): ReactElement {
  const sheet = useCanvasState((state) => state.sheet);
  const { setUnits, chooseRatio, requestCustomRatio } = useScaleSetup();
  const { scaleRatio, units } = sheet;
  const effect = getRatioEffect(sheet);
  const currentPreset = scaleRatio === null ? null : findScalePreset(scaleRatio, units);
  const chipStyle = isImperial(units) ? styles.wideChip : styles.chip;

  return (
    <>
      <SegmentedControl label="Units" segments={UNITS} value={units} onChange={setUnits} />
      <AppText variant="caption" color="textMuted">
        {EXPLANATIONS[effect]}
      </AppText>
      {effect === 'calibrate' ? (
        <Button label="Calibrate" onPress={onCalibrate} />
      ) : (
        <View role="radiogroup" aria-label="Ratio" style={styles.chips}>
          {getScalePresets(units).map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset === currentPreset}
              onPress={() => chooseRatio(preset.ratio)}
              style={chipStyle}
            />
          ))}
          <Chip
            label="Custom"
            isSelected={currentPreset === undefined}
            onPress={requestCustomRatio}
            style={chipStyle}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, minWidth: '18%' },
  wideChip: { flexGrow: 1, minWidth: '30%' },
});
