import { useStore } from 'zustand';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useSheetMessage } from '@/hooks/canvas/useSheetMessage';
import type { RecordingWriter } from '@/storage/projects/Library';

interface Recorder {
  /** Null while nothing is being recorded. */
  readonly recording: RecordingWriter | null;
  startRecording(): void;
  stopRecording(): Promise<void>;
  playRecording(recordingId: string): void;
}

export function useRecorder(): Recorder {
  const { library, feedback } = useApp();
  const navigation = useAppNavigation();
  const { projectId, editor, recorder } = useCanvasSession();
  const showMessage = useSheetMessage();

  function playRecording(recordingId: string): void {
    navigation.navigate('Playback', { projectId, sheetId: editor.sheet.id, recordingId });
  }

  return {
    recording: useStore(recorder.store, (state) => state.recording),
    startRecording: () => recorder.start(),
    async stopRecording() {
      const recordingId = recorder.stop();
      if (!recordingId) {
        return feedback.showMessage({ text: 'Nothing was drawn, so no recording was kept.' });
      }
      // The save error's banner reports a failure, and autosave tries again.
      if (!(await library.flushPendingSaves())) return;
      const action = { label: 'Play', onPress: () => playRecording(recordingId) };
      showMessage({ text: 'Recording saved.', action });
    },
    playRecording,
  };
}
