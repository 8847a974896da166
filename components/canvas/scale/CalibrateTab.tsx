import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getCalibratedRatio } from '@/core/document/scaleChanges';
import { getDistance } from '@/core/geometry/points';
import { createCalibrateTool } from '@/core/tools/calibrateTool';
import { formatRatio } from '@/core/units/formatScale';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import { useScaleSetup } from '@/hooks/canvas/useScaleSetup';
import type { SheetPoint } from '@/types/geometry';

/** The keypad appears only once there is a line, which leaves most of the screen for drawing it. */
export function CalibrateTab(): ReactElement {
  const units = useCanvasState(({ sheet }) => sheet.units);
  const { calibrate } = useScaleSetup();
  const [ends, setEnds] = useState<readonly [SheetPoint, SheetPoint] | null>(null);
  const [tool] = useState(() =>
    createCalibrateTool({
      initialLine: null,
      onLineChange: (line) => setEnds([line.start, line.end]),
    }),
  );
  useCanvasTool(tool);
  useRevealPoints(ends);

  if (!ends) {
    return (
      <View style={styles.instruction}>
        <Icon name="ray-start-end" size={32} color="measurement" />
        <View style={styles.text}>
          <AppText variant="label">Drag across a known length</AppText>
          <AppText variant="caption" color="textMuted">
            The longest dimension is the most exact. You can adjust both ends afterwards.
          </AppText>
        </View>
      </View>
    );
  }

  const lengthPx = getDistance(...ends);
  return (
    <LengthKeypad
      label="Real length of this line"
      units={units}
      result={{
        label: 'Sheet scale',
        format: (value) => formatRatio(getCalibratedRatio(lengthPx, value, units), units),
      }}
      submitLabel="Set scale"
      onSubmit={(value) => calibrate(lengthPx, value)}
    />
  );
}

const styles = StyleSheet.create({
  instruction: {
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.inset,
  },
  text: { flex: 1, gap: 2 },
});
