import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getSizeMeters } from '@/core/models/modelSpace';
import { formatMeterLength } from '@/core/units/formatMeterLength';
import { MM_PER_UNIT } from '@/core/units/scale';
import type { ModelFile } from '@/formats/models/openModelFile';
import { useSettings } from '@/hooks/app/useApp';
import type { ModelViewLogic } from '@/hooks/models/useModelViewLogic';

const UNIT_SEGMENTS = Object.entries(MM_PER_UNIT).map(([label, millimeters]) => ({
  label,
  value: millimeters / MM_PER_UNIT.m,
}));
const AXIS_SEGMENTS = [
  { label: 'Y is up', value: 'y' },
  { label: 'Z is up', value: 'z' },
] as const;
const DIMENSION_LABELS = ['Width', 'Depth', 'Height'];

export function UnitsQuestion(props: { file: ModelFile; logic: ModelViewLogic }): ReactElement {
  const { file, logic } = props;
  const units = useSettings((settings) => settings.defaultUnits);
  const metersPerUnit = useStore(logic.store, ({ view }) => view.metersPerUnit);
  const upAxis = useStore(logic.store, ({ view }) => view.upAxis);
  const sizeMeters = getSizeMeters(file.fileSize, { metersPerUnit, upAxis });
  return (
    <>
      <AppText variant="caption" color="textMuted">
        {file.declaredUnits
          ? 'The file gives its own units. Change them only if the size is wrong.'
          : "This file doesn't give its units or which way is up. Choose what makes the size right."}
      </AppText>
      <SegmentedControl
        label="Model units"
        segments={UNIT_SEGMENTS}
        value={metersPerUnit}
        onChange={(value) => logic.updateView({ metersPerUnit: value })}
      />
      <SegmentedControl
        label="Up axis"
        segments={AXIS_SEGMENTS}
        value={upAxis}
        onChange={(value) => {
          logic.updateView({ upAxis: value });
          logic.fitView();
        }}
      />
      <View role="status" aria-live="polite" style={styles.size}>
        {DIMENSION_LABELS.map((label, index) => (
          <View key={label} style={styles.dimension}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="readout" color="measurement">
              {formatMeterLength(sizeMeters[index], units)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  size: {
    padding: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.inset,
  },
  dimension: { flex: 1, alignItems: 'center' },
});
