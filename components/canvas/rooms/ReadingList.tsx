import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { getVectorLength } from '@/core/geometry/vectors';
import { formatWallDirection } from '@/core/rooms/directions';
import { canAddClosingWall } from '@/core/rooms/roomEdits';
import { formatGap } from '@/core/rooms/roomStatus';
import { formatSheetLength } from '@/core/units/formatLength';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import type { RoomEditor } from '@/hooks/canvas/rooms/useRoomEditor';

import { DirectionIcon } from './DirectionIcon';
import { PaperNotice } from './PaperNotice';

function ReadingRow({ editor, index }: { editor: RoomEditor; index: number }): ReactElement {
  const { vector } = editor.room.walls[index];
  const length = formatSheetLength(getVectorLength(vector), editor.scaleRatio, editor.units);
  const direction = formatWallDirection(vector);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Correct wall ${index + 1}`}
        aria-valuetext={`${length}, ${direction}`}
        onPress={() => editor.setView(index)}
        style={styles.reading}
      >
        <AppText variant="readout" color="textMuted" style={styles.number}>
          {index + 1}
        </AppText>
        <DirectionIcon vector={vector} size={20} />
        <AppText variant="readout" style={styles.length}>
          {length}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {direction}
        </AppText>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete wall ${index + 1}`}
        color="textMuted"
        onPress={() => editor.removeReading(index)}
      />
    </View>
  );
}

export function ReadingList({ editor }: { editor: RoomEditor }): ReactElement {
  const { room, outline, scaleRatio, units } = editor;
  const formatPx = (lengthPx: number): string => formatSheetLength(lengthPx, scaleRatio, units);
  // Half a row shows that the list scrolls, and the drawing keeps its share of the screen.
  const phoneRowCount = editor.isCompact ? 3.5 : 4.5;
  const visibleRowCount = useIsTablet() ? 8.5 : phoneRowCount;
  const closingError =
    outline.gapPx > 0
      ? `Closing error ${formatGap(outline.gapPx, scaleRatio, units)}`
      : 'No closing error';
  const summary =
    outline.state === 'closed'
      ? `Perimeter ${formatPx(outline.perimeterPx)} · ${closingError}`
      : 'Tap a reading to correct it. The walls after it move.';
  return (
    <View>
      <PaperNotice editor={editor} />
      <AppText variant="caption" color="textMuted" style={styles.summary}>
        {room.walls.length > 0 ? summary : 'Each wall that you measure is listed here.'}
      </AppText>
      <View style={styles.list}>
        <ScrollView nestedScrollEnabled style={{ maxHeight: visibleRowCount * TOUCH_TARGET_SIZE }}>
          {room.walls.map((_, index) => (
            <ReadingRow key={index} editor={editor} index={index} />
          ))}
        </ScrollView>
      </View>
      {canAddClosingWall(room) && (
        <Button
          variant="link"
          label={`Close with a ${formatPx(outline.gapPx)} wall`}
          onPress={editor.closeRoom}
        />
      )}
      <ListRow label="Name" value={room.name} onPress={editor.requestName} />
      <ListRow
        isLast
        label="Wall thickness"
        value={formatPx(room.wallThicknessPx)}
        onPress={() => editor.setView('thickness')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.sm },
  list: { borderRadius: RADIUS.md, backgroundColor: COLORS.inset },
  row: { flexDirection: 'row', alignItems: 'center' },
  reading: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  number: { minWidth: SPACING.lg },
  length: { flex: 1, fontSize: 16 },
});
