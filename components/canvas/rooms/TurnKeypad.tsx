import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryDisplay } from '@/components/canvas/EntryDisplay';
import { LengthKeys } from '@/components/canvas/LengthKeys';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { parseTurnDegrees } from '@/core/rooms/directions';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { getErrorMessage } from '@/utils/UserFacingError';

interface TurnKeypadProps {
  label: string;
  isCompact: boolean;
  /** `turnDegrees` is positive for a right turn. */
  onTurn: (turnDegrees: number) => void;
  onBack: () => void;
}

export function TurnKeypad({ label, isCompact, onTurn, onBack }: TurnKeypadProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const isShort = useIsShortScreen();

  function submitTurn(sign: number): void {
    try {
      onTurn(sign * parseTurnDegrees(text));
    } catch (cause) {
      setError(getErrorMessage(cause, "Couldn't use this angle."));
    }
  }

  return (
    <>
      <EntryDisplay
        label={label}
        text={text && `${text}°`}
        placeholder="0°"
        error={error}
        isCompact={isCompact}
      />
      <LengthKeys
        isNumberOnly
        entry={{ text, units: 'm' }}
        onChange={(entry) => {
          setText(entry.text);
          setError(null);
        }}
      >
        <View style={[styles.turns, isShort && styles.column]}>
          <IconButton icon="chevron-left" label="Back to length" onPress={onBack} />
          <Button label="Turn left" onPress={() => submitTurn(-1)} style={styles.turn} />
          <Button label="Turn right" onPress={() => submitTurn(1)} style={styles.turn} />
        </View>
      </LengthKeys>
    </>
  );
}

const styles = StyleSheet.create({
  turns: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, flexDirection: 'column' },
  turn: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
