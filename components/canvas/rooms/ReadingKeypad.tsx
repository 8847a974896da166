import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryDisplay } from '@/components/canvas/EntryDisplay';
import { LengthKeys } from '@/components/canvas/LengthKeys';
import { Button } from '@/components/ui/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { getVectorLength } from '@/core/geometry/vectors';
import { getTurnedDirection } from '@/core/rooms/roomEdits';
import { formatLength } from '@/core/units/formatLength';
import { getEntryText } from '@/core/units/lengthEntry';
import type { RoomEditor } from '@/hooks/canvas/rooms/useRoomEditor';
import { useDiscardWarning } from '@/hooks/canvas/useDiscardWarning';
import { useLengthEntry } from '@/hooks/canvas/useLengthEntry';
import type { Point } from '@/types/geometry';

import { DirectionKeys } from './DirectionKeys';
import { TurnKeypad } from './TurnKeypad';

/** A length and then its direction, which saves the reading. A correction may keep either one. */
export function ReadingKeypad({ editor }: { editor: RoomEditor }): ReactElement {
  const { room, wallIndex, units, pxPerUnit, isCompact } = editor;
  const { entry, error, setEntry, submitLength } = useLengthEntry(units);
  const [turnedLength, setTurnedLength] = useState<number | null>(null);
  const wall = room.walls.at(wallIndex);
  const currentLength = wall && getVectorLength(wall.vector) / pxPerUnit;

  useDiscardWarning(
    entry.text === ''
      ? null
      : `${getEntryText(entry)} isn't saved yet. Tap the direction of wall ${wallIndex + 1} to save it.`,
  );

  function requireLength(onLength: (length: number) => void): void {
    if (entry.text === '' && currentLength) onLength(currentLength);
    else void submitLength(onLength);
  }

  function saveReading(direction: Point, length: number): void {
    if (!editor.saveReading(direction, length)) return;
    setEntry({ ...entry, text: '' });
    setTurnedLength(null);
  }

  if (turnedLength !== null) {
    const reference = wallIndex === 0 ? 'level' : `wall ${wallIndex}`;
    return (
      <TurnKeypad
        label={`${formatLength(turnedLength, units)} wall: turn from ${reference}`}
        isCompact={isCompact}
        onTurn={(turn) => saveReading(getTurnedDirection(room, wallIndex, turn), turnedLength)}
        onBack={() => setTurnedLength(null)}
      />
    );
  }
  const saveAlong = (direction: Point): void =>
    requireLength((length) => saveReading(direction, length));
  return (
    <>
      <EntryDisplay
        label={
          wall
            ? `Correct wall ${wallIndex + 1}`
            : `Wall ${wallIndex + 1}: inside length, then its direction`
        }
        text={getEntryText(entry)}
        placeholder={currentLength ? formatLength(currentLength, units) : `0 ${entry.units}`}
        error={error}
        isCompact={isCompact}
      >
        {wall && <Button label="Save" onPress={() => saveAlong(wall.vector)} style={styles.save} />}
      </EntryDisplay>
      <LengthKeys entry={entry} onChange={setEntry}>
        <DirectionKeys
          key={wallIndex}
          isCompact={isCompact}
          onDirection={saveAlong}
          onOtherAngle={() => requireLength(setTurnedLength)}
        />
      </LengthKeys>
    </>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: TOUCH_TARGET_SIZE, alignSelf: 'center', marginRight: -SPACING.xs },
});
