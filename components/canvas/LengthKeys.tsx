import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import {
  appendToEntry,
  deleteFromEntry,
  setEntryUnits,
  type LengthEntry,
} from '@/core/units/lengthEntry';
import { isImperial } from '@/core/units/scale';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import type { Units } from '@/types/units';

interface Key {
  readonly label: string;
  /** Null draws the backspace icon. */
  readonly face: string | null;
  readonly units?: Units;
  readonly edit: (entry: LengthEntry) => LengthEntry;
}

function createTextKey(characters: string, face = characters, label = face): Key {
  return { label, face, edit: (entry) => appendToEntry(entry, characters) };
}

function createUnitsKey(units: Units, face: string, label: string): Key {
  return { label, face, units, edit: (entry) => setEntryUnits(entry, units) };
}

const NUMBER_ROWS: readonly (readonly Key[])[] = [
  ...['789', '456', '123'].map((digits) => Array.from(digits, (digit) => createTextKey(digit))),
  [
    createTextKey('.', '.', 'Decimal point'),
    createTextKey('0'),
    { label: 'Backspace', face: null, edit: deleteFromEntry },
  ],
];

const METRIC_ROWS = [
  [createUnitsKey('m', 'm', 'Meters')],
  [createUnitsKey('cm', 'cm', 'Centimeters')],
  [createUnitsKey('mm', 'mm', 'Millimeters')],
  [createUnitsKey('ft', 'ft in', 'Feet and inches')],
];

const IMPERIAL_ROWS = [
  [createTextKey("'", 'ft', 'Feet'), createTextKey(' 1/4', '1/4', 'One quarter')],
  [createTextKey('"', 'in', 'Inches'), createTextKey(' 1/2', '1/2', 'One half')],
  [createTextKey('/', '/', 'Fraction bar'), createTextKey(' 3/4', '3/4', 'Three quarters')],
  [createTextKey(' ', 'space', 'Space'), createUnitsKey('m', 'm cm', 'Metric')],
];

interface LengthKeysProps {
  entry: LengthEntry;
  /** Leaves out the keys for units and fractions. */
  isNumberOnly?: boolean;
  onChange: (entry: LengthEntry) => void;
  /** The keys that submit the entry: below the others, or beside them on a phone on its side. */
  children: ReactNode;
}

export function LengthKeys(props: LengthKeysProps): ReactElement {
  const { entry, isNumberOnly, onChange, children } = props;
  const isShort = useIsShortScreen();
  const gap = isShort ? SPACING.xs : 6;
  const unitRows = isImperial(entry.units) ? IMPERIAL_ROWS : METRIC_ROWS;
  return (
    <View style={isShort ? styles.sideBySide : styles.stacked}>
      <View style={[isShort && styles.fill, { gap }]}>
        {NUMBER_ROWS.map((numberKeys, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {[...numberKeys, ...(isNumberOnly ? [] : unitRows[rowIndex])].map((key) => {
              const isNumberKey = numberKeys.includes(key);
              const isSelected = key.units && key.units === entry.units;
              return (
                <Touchable
                  key={key.label}
                  aria-label={key.label}
                  aria-selected={isSelected}
                  onPress={() => onChange(key.edit(entry))}
                  style={[
                    styles.key,
                    isNumberKey && styles.numberKey,
                    isSelected && styles.selected,
                  ]}
                >
                  {key.face === null ? (
                    <Icon name="backspace-outline" size={20} />
                  ) : (
                    <AppText
                      variant="readout"
                      maxFontSizeMultiplier={isShort && !isNumberKey ? 1 : 1.3}
                      style={isNumberKey && styles.digit}
                    >
                      {key.face}
                    </AppText>
                  )}
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
      <View style={isShort && styles.sideKeys}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: SPACING.sm },
  sideBySide: { marginBottom: -SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  sideKeys: { width: 2 * TOUCH_TARGET_SIZE + SPACING.xs },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.background,
  },
  numberKey: { backgroundColor: COLORS.control },
  selected: { backgroundColor: COLORS.primary },
  digit: { fontSize: 19 },
});
