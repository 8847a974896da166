import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { COLORS, FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatEstimate } from '@/core/walk/formatEstimate';
import type { CameraSession } from '@/hooks/camera/useCameraSession';
import type { Units } from '@/types/units';

/** The sliders count in tenths of a meter. */
const STEPS_PER_METER = 10;

interface HeightSliderProps {
  label: string;
  meters: number;
  rangeMeters: readonly [min: number, max: number];
  units: Units;
  onChange: (meters: number) => void;
}

function HeightSlider({
  label,
  meters,
  rangeMeters,
  units,
  onChange,
}: HeightSliderProps): ReactElement {
  const reportValue = (value: number): void => onChange(value / STEPS_PER_METER);
  return (
    <View style={styles.row}>
      <Slider
        label={label}
        caption={label}
        value={Math.round(meters * STEPS_PER_METER)}
        min={rangeMeters[0] * STEPS_PER_METER}
        max={rangeMeters[1] * STEPS_PER_METER}
        formatValue={(value) => formatEstimate(value / STEPS_PER_METER, units)}
        onChange={reportValue}
        onCommit={reportValue}
      />
    </View>
  );
}

interface WalkSettingsProps extends Pick<CameraSession, 'tracking'> {
  units: Units;
  wallHeightMeters: number;
  onWallHeightChange: (meters: number) => void;
}

export function WalkSettings({
  tracking,
  units,
  wallHeightMeters,
  onWallHeightChange,
}: WalkSettingsProps): ReactElement {
  const eyeHeightMeters = useStore(tracking, ({ position }) => position[2]);
  const isFollowingSteps = useStore(tracking, (state) => state.isFollowingSteps);
  return (
    <ScrollView style={styles.card} contentContainerStyle={styles.content}>
      <HeightSlider
        label="Eye height"
        meters={eyeHeightMeters}
        rangeMeters={[0.5, 4]}
        units={units}
        onChange={(meters) =>
          tracking.setState(({ position: [x, y] }) => ({ position: [x, y, meters] }))
        }
      />
      <HeightSlider
        label="Wall height"
        meters={wallHeightMeters}
        rangeMeters={[0.5, 9]}
        units={units}
        onChange={onWallHeightChange}
      />
      <View style={styles.row}>
        <AppText aria-hidden variant="caption" color="textMuted">
          Follow my steps
        </AppText>
        <Switch
          aria-label="Follow my steps"
          color={COLORS.link}
          value={isFollowingSteps}
          onValueChange={(value) => tracking.setState({ isFollowingSteps: value })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...FLOATING_SHADOW,
    width: '100%',
    maxWidth: 380,
    flexGrow: 0,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
