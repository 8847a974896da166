import { toSaveError } from '@/storage/records/storageErrors';

import { AccountRecordStore } from './AccountRecordStore';
import type { Library } from './Library';
import { LibraryContext, type LibraryOptions } from './LibraryContext';
import { createProjectCommands } from './projectCommands';
import { ProjectStore } from './ProjectStore';
import { createRecordCommands } from './recordCommands';
import { createSheetCommands } from './sheetCommands';

/** Reads the project records of one namespace. A sheet's elements are read when it is loaded. */
export async function createLibrary(options: LibraryOptions): Promise<Library> {
  const projects = await ProjectStore.open(options.keyValue, `${options.namespace}/projects/`);
  const accountRecords = await AccountRecordStore.open(options.keyValue, options.namespace);
  const context = new LibraryContext(options, projects, accountRecords);

  return {
    store: projects.state,
    recordStore: accountRecords.state,
    ...createRecordCommands(context),
    cacheDirectory: context.cacheDirectory,
    ...createProjectCommands(context),
    ...createSheetCommands(context),
    scheduleSave: (projectId, sheet) => context.scheduleSave(projectId, sheet),
    flushPendingSaves: () => context.autosaver.flush(),
    collectGarbage: () => context.garbageCollector.collect(),
    addAsset: (bytes) =>
      context.assets.add(bytes).catch((error: unknown) => Promise.reject(toSaveError(error))),
    getAssetPath: (assetId) => context.assets.getPath(assetId),
  };
}
