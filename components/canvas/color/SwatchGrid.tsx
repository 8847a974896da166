import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useInkColor } from '@/hooks/canvas/useInkColor';

interface SwatchGridProps {
  label: string;
  swatches: readonly { readonly color: string; readonly name: string }[];
}

/** Tapping a swatch makes it the ink color. */
export function SwatchGrid({ label, swatches }: SwatchGridProps): ReactElement {
  const { color: selectedColor, selectColor } = useInkColor();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {swatches.map(({ color, name }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === selectedColor}
          onPress={() => selectColor(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === selectedColor && (
              <Icon name="check" size={20} color={colord(color).isDark() ? 'onPrimary' : 'ink'} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: COLORS.textDisabled,
  },
});
