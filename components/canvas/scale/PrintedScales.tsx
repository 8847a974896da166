import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { PrintedScale } from '@/core/pdf/findPrintedScales';
import { formatRatio } from '@/core/units/formatScale';
import { isImperial } from '@/core/units/scale';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useScaleSetup } from '@/hooks/canvas/useScaleSetup';
import { usePrintedScales } from '@/hooks/pdf/usePrintedScales';
import type { Underlay } from '@/types/document';
import type { Units } from '@/types/units';

const CAPTIONS = {
  loading: 'Reading the text of the page…',
  failed: "Couldn't read the text of the page.",
  none: 'No scale found in the text. Choose its ratio below, or calibrate.',
  found: 'The page may have been printed at another size, so check it on one known dimension.',
};

interface PrintedScalesProps {
  underlay: Underlay;
  onCalibrate: () => void;
}

/** Offers the scales that a PDF page states. None is applied until it is tapped. */
export function PrintedScales({ underlay, onCalibrate }: PrintedScalesProps): ReactElement {
  const { scaleRatio, units } = useSheetScale();
  const { chooseRatio } = useScaleSetup();
  const printed = usePrintedScales(underlay);
  const scales = printed.status === 'ready' ? printed.value : [];
  const state = printed.status !== 'ready' ? printed.status : scales.length > 0 ? 'found' : 'none';
  // A ratio such as 1:100 suits any units, but a scale in inches and feet asks for feet.
  const getUnits = (scale: PrintedScale): Units =>
    scale.isImperial && !isImperial(units) ? 'ft' : units;

  return (
    <View style={styles.card}>
      <AppText variant="label">Printed on this page</AppText>
      {state === 'found' && (
        <ChoiceChips
          label="Printed scale"
          choices={scales.map((value) => ({
            value,
            label: `Use ${formatRatio(value.ratio, getUnits(value))}`,
          }))}
          value={scales.find(({ ratio }) => ratio === scaleRatio)}
          onChange={(scale) => scale && chooseRatio(scale.ratio, getUnits(scale))}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {CAPTIONS[state]}
      </AppText>
      {state === 'found' && (
        <Button
          variant="link"
          icon="ray-start-end"
          label="Check a dimension"
          onPress={onCalibrate}
          style={styles.link}
        />
      )}
      {state === 'failed' && (
        <Button variant="link" label="Try again" onPress={printed.retry} style={styles.link} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.inset,
  },
  caption: { lineHeight: 18 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -SPACING.sm },
});
