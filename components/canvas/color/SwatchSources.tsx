import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS, SPACING } from '@/constants/theme';
import { getHarmonies } from '@/core/palettes/harmonies';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useInkColor } from '@/hooks/canvas/useInkColor';

import { ColorStripRow } from './ColorStripRow';
import { Eyedropper } from './Eyedropper';
import { PickerTab } from './PickerTab';
import { UnderlayColors } from './UnderlayColors';

interface SourceProps {
  onAdd: (colors: readonly string[]) => void;
}

function AddColorButton({ onAdd }: SourceProps): ReactElement {
  const { color } = useInkColor();
  return (
    <View style={styles.addRow}>
      <View style={[styles.well, { backgroundColor: color }]} />
      <Button
        label={`Add ${color.toUpperCase()}`}
        onPress={() => onAdd([color])}
        style={styles.addButton}
      />
    </View>
  );
}

function PickerSource({ onAdd }: SourceProps): ReactElement {
  return (
    <>
      <AddColorButton onAdd={onAdd} />
      <PickerTab />
    </>
  );
}

function HarmonySource({ onAdd }: SourceProps): ReactElement {
  const { color } = useInkColor();
  return (
    <View>
      <AppText variant="caption" color="textMuted">
        Tap a harmony of {color.toUpperCase()} to add it.
      </AppText>
      {getHarmonies(color).map(({ label, colors }) => (
        <ColorStripRow key={label} label={label} colors={colors} onPress={() => onAdd(colors)} />
      ))}
    </View>
  );
}

function DrawingSource({ onAdd }: SourceProps): ReactElement {
  const { selectColor } = useInkColor();
  const underlay = useCanvasState((state) => state.sheet.underlay);
  return (
    <>
      <Eyedropper onPick={selectColor} />
      <AddColorButton onAdd={onAdd} />
      {underlay && <UnderlayColors underlay={underlay} onAdd={onAdd} />}
    </>
  );
}

const SOURCES = [
  { label: 'Mix', Component: PickerSource },
  { label: 'Harmony', Component: HarmonySource },
  { label: 'Sample', Component: DrawingSource },
];

/** The ways to add swatches to a palette. */
export function SwatchSources({ onAdd }: SourceProps): ReactElement {
  const [source, setSource] = useState(SOURCES[0]);
  const segments = SOURCES.map((value) => ({ value, label: value.label }));
  return (
    <>
      <SegmentedControl
        label="Add swatches from"
        segments={segments}
        value={source}
        onChange={setSource}
      />
      <source.Component onAdd={onAdd} />
    </>
  );
}

const styles = StyleSheet.create({
  addRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  well: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: COLORS.textDisabled,
  },
  addButton: { flex: 1 },
});
