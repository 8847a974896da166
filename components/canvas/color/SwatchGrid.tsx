import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, TOUCH_TARGET_SIZE } from '@/constants/theme';

interface SwatchGridProps {
  label: string;
  swatches: readonly { readonly color: string; readonly name: string }[];
  value: string;
  onChange: (color: string) => void;
}

export function SwatchGrid({ label, swatches, value, onChange }: SwatchGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {swatches.map(({ color, name }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && (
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
