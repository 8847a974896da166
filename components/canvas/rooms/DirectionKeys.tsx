import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { DIAGONAL_DIRECTIONS, SQUARE_DIRECTIONS } from '@/core/rooms/directions';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import type { Point } from '@/types/geometry';

import { DirectionIcon } from './DirectionIcon';

interface DirectionKeysProps {
  isCompact: boolean;
  onDirection: (direction: Point) => void;
  onOtherAngle: () => void;
}

/** The four arrows are on the side of the user's thumb, or in a grid on a phone on its side. */
export function DirectionKeys(props: DirectionKeysProps): ReactElement {
  const { isCompact, onDirection, onOtherAngle } = props;
  const { form, handSide } = useCanvasLayout();
  const [isDiagonal, setIsDiagonal] = useState(false);
  const isGrid = form === 'landscape';
  const rowStyle = [
    styles.row,
    isCompact && styles.compact,
    handSide === 'left' && styles.mirrored,
  ];
  return (
    <View style={isGrid ? styles.grid : rowStyle}>
      <Touchable aria-label="Other angle" onPress={onOtherAngle} style={[styles.key, styles.mode]}>
        <Icon name="angle-acute" size={22} />
      </Touchable>
      <Touchable
        aria-label="45° directions"
        aria-selected={isDiagonal}
        onPress={() => setIsDiagonal(!isDiagonal)}
        style={[styles.key, styles.mode, isDiagonal && styles.selectedMode]}
      >
        <AppText variant="readout" maxFontSizeMultiplier={1.3}>
          45°
        </AppText>
      </Touchable>
      <View style={isGrid ? styles.arrowGrid : styles.arrows}>
        {(isDiagonal ? DIAGONAL_DIRECTIONS : SQUARE_DIRECTIONS).map(({ name, vector }) => (
          <Touchable
            key={name}
            aria-label={name}
            style={[styles.key, styles.arrow, isGrid && styles.gridArrow]}
            onPress={() => onDirection(vector)}
          >
            <DirectionIcon vector={vector} size={30} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 56, flexDirection: 'row', gap: 6 },
  compact: { height: TOUCH_TARGET_SIZE },
  mirrored: { flexDirection: 'row-reverse' },
  arrows: { flex: 1, flexDirection: 'row', gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  arrowGrid: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  gridArrow: { minWidth: TOUCH_TARGET_SIZE, height: 68 },
  key: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  arrow: { flex: 1, backgroundColor: COLORS.primary },
  mode: { width: TOUCH_TARGET_SIZE, backgroundColor: COLORS.background },
  selectedMode: { borderWidth: 1, borderColor: COLORS.link, backgroundColor: COLORS.selection },
});
