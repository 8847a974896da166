import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { getPaperFit } from '@/core/rooms/paperFit';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import type { RoomEditor } from '@/hooks/canvas/rooms/useRoomEditor';

export function PaperNotice({ editor }: { editor: RoomEditor }): ReactElement | null {
  const sheet = useCanvasState((state) => state.sheet);
  const fit = getPaperFit(editor.room, sheet);
  if (fit.state === 'within') return null;
  return (
    <View style={styles.notice}>
      <AppText role="alert" variant="caption" color="warning" style={styles.text}>
        {fit.state === 'outside'
          ? "Part of this room is off the paper, so it won't be exported."
          : 'This room is larger than the paper. Tap the scale above and choose a smaller one.'}
      </AppText>
      {fit.state === 'outside' && (
        <Button
          variant="link"
          label="Center it"
          onPress={() => editor.moveRoom(fit.centeredStart)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
