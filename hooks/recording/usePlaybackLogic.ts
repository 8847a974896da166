import { useCallback } from 'react';

import { createFileName } from '@/core/export/fileName';
import { createTimeline } from '@/core/recording/timeline';
import { createExportFile } from '@/formats/export/createExportFile';
import { exportVideo } from '@/formats/video/exportVideo';
import { useApp, useLibraryState } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useCancellableTask, type CancellableTask } from '@/hooks/app/useCancellableTask';
import { useExportContent } from '@/hooks/export/useExportContent';
import type { FilePath } from '@/services/files/FileStore';
import { getFileErrorMessage } from '@/storage/records/storageErrors';
import type { RootStackParams } from '@/types/navigation';
import { runInSlices } from '@/utils/runInSlices';

import { Player } from './Player';

interface PlaybackLogic extends Omit<CancellableTask, 'runTask'> {
  readonly sheetName: string;
  /** The value is null when the recording shows nothing. */
  readonly loaded: ReturnType<typeof useAsyncValue<Player | null>>;
  shareVideo(player: Player): Promise<void>;
}

export function usePlaybackLogic(params: RootStackParams['Playback']): PlaybackLogic {
  const { projectId, sheetId, recordingId } = params;
  const { library, services, feedback } = useApp();
  const content = useExportContent(projectId);
  const projectName = useLibraryState(({ projects }) => projects[projectId]?.name ?? '');
  const sheetName = useLibraryState(
    ({ sheets }) => sheets[projectId]?.find(({ id }) => id === sheetId)?.name ?? '',
  );
  const { runTask, ...task } = useCancellableTask();

  const loadPlayer = useCallback(async () => {
    const recording = await library.loadRecording(projectId, sheetId, recordingId);
    const currentSheet = await library.loadSheet(projectId, sheetId);
    const timeline = await runInSlices(createTimeline(recording, currentSheet));
    return timeline && new Player(timeline, content);
  }, [library, projectId, sheetId, recordingId, content]);

  async function shareVideo(player: Player): Promise<void> {
    player.pause();
    const { files, mediaWorker, sharing } = services;
    const job = { timeline: player.timeline, speed: player.store.getState().speed };
    const fileName = createFileName(`${projectName} - ${sheetName}`, 'mp4');
    let path: FilePath | undefined;
    try {
      await runTask(async (context) => {
        const writtenPath = await createExportFile(files, fileName, (append) =>
          exportVideo({ ...job, ...context, content, mediaWorker }, append),
        );
        if (!context.signal.aborted) path = writtenPath;
      });
      if (path) await sharing.shareFile(path, 'video/mp4');
    } catch (error) {
      const isConfirmed = await feedback.requestConfirmation({
        title: "Couldn't make the video",
        message: getFileErrorMessage(error),
        confirmLabel: 'Try again',
      });
      if (isConfirmed) await shareVideo(player);
    }
  }

  return { ...task, sheetName, loaded: useAsyncValue(loadPlayer), shareVideo };
}
