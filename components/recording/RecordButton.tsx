import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useRecorder } from '@/hooks/recording/useRecorder';

export function RecordButton(): ReactElement {
  const { recording, startRecording, stopRecording } = useRecorder();
  return recording ? (
    <IconButton icon="stop-circle" label="Stop recording" color="error" onPress={stopRecording} />
  ) : (
    <IconButton icon="record-circle-outline" label="Record" onPress={startRecording} />
  );
}
