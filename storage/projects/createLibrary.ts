import { createRecordingCommands } from '@/storage/recordings/recordingCommands';
import { toSaveError } from '@/storage/records/storageErrors';

import type { Library } from './Library';
import type { LibraryOptions } from './LibraryContext';
import { openLibraryContext } from './openLibraryContext';
import { createProjectCommands } from './projectCommands';
import { createRecordCommands } from './recordCommands';
import { createSheetCommands } from './sheetCommands';

export async function createLibrary(options: LibraryOptions): Promise<Library> {
  const context = await openLibraryContext(options);

  return {
    context,
    store: context.records.projectState,
    recordStore: context.records.accountState,
    ...createRecordCommands(context),
    cacheDirectory: context.cacheDirectory,
    ...createProjectCommands(context),
    ...createSheetCommands(context),
    ...createRecordingCommands(context),
    registerEditor: (editor) => context.openEditors.register(editor),
    scheduleSave: (projectId, sheet) => context.scheduleSave(projectId, sheet),
    flushPendingSaves: () => context.autosaver.flush(),
    collectGarbage: () => context.garbageCollector.collect(),
    addAsset: (bytes) =>
      context.assets.add(bytes).catch((error: unknown) => Promise.reject(toSaveError(error))),
    getAssetPath: (assetId) => context.assets.getPath(assetId),
  };
}
