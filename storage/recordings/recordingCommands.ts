import type { RecordingEntry, SheetEntry } from '@/core/records/projectSnapshot';
import { getAssetIds } from '@/core/records/references';
import type { Library } from '@/storage/projects/Library';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { toLoadError } from '@/storage/records/storageErrors';
import { UserFacingError } from '@/utils/UserFacingError';

type RecordingCommands = Pick<Library, Extract<keyof Library, `${string}Recording`>>;

function getRecording({ recordings }: SheetEntry, recordingId: string): RecordingEntry {
  const recording = recordings?.find(({ id }) => id === recordingId);
  if (!recording) throw new UserFacingError('This recording no longer exists.');
  return recording;
}

function omitRecording({ recordings = [] }: SheetEntry, recordingId: string): RecordingEntry[] {
  return recordings.filter(({ id }) => id !== recordingId);
}

export function createRecordingCommands(context: LibraryContext): RecordingCommands {
  const { records, autosaver, retainedEntries } = context;

  return {
    startRecording: (projectId, sheet) => context.recordings.start(projectId, sheet),

    async loadRecording(projectId, sheetId, recordingId) {
      if (!(await autosaver.flush())) {
        throw new UserFacingError("Your latest edits aren't saved yet. Free up some space.");
      }
      const entries = [records.getEntry(projectId, sheetId)];
      const recording = getRecording(entries[0], recordingId);
      retainedEntries.add(entries);
      context.assets.retain(getAssetIds(recording));
      try {
        return await context.recordings.read(recording);
      } catch (error) {
        throw toLoadError(error, `Recording of ${entries[0].name}`);
      } finally {
        retainedEntries.delete(entries);
      }
    },

    async deleteRecording(projectId, sheetId, recordingId) {
      // A pending step would later put its recording back.
      await autosaver.flush();
      const recording = await context.runExclusive(async () => {
        const entry = records.getEntry(projectId, sheetId);
        const deleted = getRecording(entry, recordingId);
        const recordings = omitRecording(entry, recordingId);
        await context.replaceEntry(projectId, { ...entry, recordings });
        retainedEntries.add([entry]);
        return deleted;
      });
      return () =>
        context.runExclusive(() => {
          const entry = records.getEntry(projectId, sheetId);
          const recordings = [...omitRecording(entry, recordingId), recording];
          return context.replaceEntry(projectId, { ...entry, recordings });
        });
    },
  };
}
