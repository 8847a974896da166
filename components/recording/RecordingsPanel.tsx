import { format as formatDate } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatDuration } from '@/core/recording/formatDuration';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useRecorder } from '@/hooks/recording/useRecorder';
import { useRecordingList } from '@/hooks/recording/useRecordingList';
import type { RecordingSummary } from '@/types/recording';
import { formatCount } from '@/utils/formatCount';

interface RecordingRowProps {
  recording: RecordingSummary;
  onPlay: () => void;
  onDelete: () => void;
}

function RecordingRow({ recording, onPlay, onDelete }: RecordingRowProps): ReactElement {
  const title = formatDate(recording.startedAt, 'd MMM yyyy, HH:mm');
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Play recording of ${title}`} onPress={onPlay} style={styles.play}>
        <View style={styles.tile}>
          <Icon name="play" color="link" />
        </View>
        <View style={styles.labels}>
          <AppText variant="compactLabel">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatCount(recording.stepCount, 'edit')} in ${formatDuration(recording.durationMs)}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete recording of ${title}`}
        color="textMuted"
        onPress={onDelete}
      />
    </View>
  );
}

export function RecordingsPanel(): ReactElement {
  const { closePanel } = useCanvasControls();
  const { recording: running, startRecording, stopRecording, playRecording } = useRecorder();
  const { recordings, deleteRecording } = useRecordingList();
  const finished = recordings.filter(({ id }) => id !== running?.id);

  function startAndClose(): void {
    startRecording();
    closePanel();
  }

  return (
    <Panel title="Recordings">
      {finished.length === 0 && (
        <AppText color="textMuted" style={styles.hint}>
          Record while you draw, then replay the sketch stroke by stroke or share it as a video.
        </AppText>
      )}
      {finished.map((recording) => (
        <RecordingRow
          key={recording.id}
          recording={recording}
          onPlay={() => playRecording(recording.id)}
          onDelete={() => deleteRecording(recording.id)}
        />
      ))}
      {running ? (
        <Button variant="secondary" icon="stop" label="Stop and save" onPress={stopRecording} />
      ) : (
        <Button icon="record-circle-outline" label="Start recording" onPress={startAndClose} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACING.sm, lineHeight: 23 },
  row: { marginRight: -SPACING.sm, flexDirection: 'row', alignItems: 'center' },
  play: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.selection,
  },
  labels: { flex: 1, gap: 2 },
});
