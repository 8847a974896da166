import { useApp, useLibraryState } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import type { RecordingSummary } from '@/types/recording';

interface RecordingList {
  /** Newest first. */
  readonly recordings: readonly RecordingSummary[];
  deleteRecording(recordingId: string): Promise<void>;
}

/** The stored recordings of the open sheet. */
export function useRecordingList(): RecordingList {
  const { library, feedback } = useApp();
  const { projectId, editor } = useCanvasSession();
  const sheetId = editor.sheet.id;
  const recordings = useLibraryState(
    ({ sheets }) => sheets[projectId]?.find(({ id }) => id === sheetId)?.recordings,
  );

  return {
    recordings: [...(recordings ?? [])].sort((first, second) => second.startedAt - first.startedAt),
    async deleteRecording(recordingId) {
      try {
        const restore = await library.deleteRecording(projectId, sheetId, recordingId);
        const onPress = (): void =>
          void restore().catch((error: unknown) =>
            feedback.showError(error, "Couldn't restore the recording."),
          );
        feedback.showMessage({ text: 'Recording deleted.', action: { label: 'Undo', onPress } });
      } catch (error) {
        feedback.showError(error, "Couldn't delete the recording.");
      }
    },
  };
}
