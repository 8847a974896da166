import { getCopyName, parseName } from '@/core/document/names';
import { getProject, type ProjectSnapshot, type SheetEntry } from '@/core/records/projectSnapshot';
import { hasFeature, PROJECT_LIMITS } from '@/core/tiers/tiers';
import type { Project } from '@/types/document';
import { createId } from '@/utils/createId';
import { UserFacingError } from '@/utils/UserFacingError';

import { ProjectLimitError, type Library } from './Library';
import type { LibraryContext } from './LibraryContext';
import { writeNewSheets } from './writeNewSheets';

type ProjectCommands = Pick<Library, Extract<keyof Library, `${string}Project`>>;

export function createProjectCommands(context: LibraryContext): ProjectCommands {
  const { records } = context;

  function getActiveSnapshots(): ProjectSnapshot[] {
    return records.getSnapshots().filter((snapshot) => snapshot.deletedAt === null);
  }

  function checkProjectLimit(): void {
    const tier = context.options.getTier();
    if (getActiveSnapshots().length >= PROJECT_LIMITS[tier]) {
      throw new ProjectLimitError(`The ${tier} tier allows ${PROJECT_LIMITS[tier]} projects`);
    }
  }

  async function insertProject(
    content: Omit<ProjectSnapshot, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>,
  ): Promise<Project> {
    const createdAt = context.now();
    const snapshot = {
      ...content,
      id: createId(),
      createdAt,
      updatedAt: createdAt,
      deletedAt: null,
    };
    await records.writeEdit({ kind: 'project', id: snapshot.id, value: snapshot });
    return getProject(snapshot);
  }

  return {
    createProject: (name, folderId = null) =>
      context.runExclusive(() => {
        checkProjectLimit();
        return insertProject({ name: parseName('project', name), folderId, sheets: [] });
      }),

    importProject: (name, sheets, options) =>
      context.runExclusive(async () => {
        checkProjectLimit();
        const entries = await writeNewSheets(context.sheets, sheets, options);
        return insertProject({ name: parseName('project', name), folderId: null, sheets: entries });
      }),

    renameProject: (projectId, name) =>
      context.runExclusive(() =>
        context.updateProject(projectId, { name: parseName('project', name) }),
      ),

    moveProject: (projectId, folderId) =>
      context.runExclusive(() => context.updateProject(projectId, { folderId })),

    duplicateProject: (projectId) =>
      context.runExclusive(async () => {
        checkProjectLimit();
        const source = records.getSnapshot(projectId);
        const sheets: SheetEntry[] = [];
        for (const entry of source.sheets) {
          sheets.push({ ...(await context.writeLatestEntry(projectId, entry)), id: createId() });
        }
        const existingNames = getActiveSnapshots().map((snapshot) => snapshot.name);
        const name = getCopyName('project', source.name, existingNames);
        const folderId = hasFeature(context.options.getTier(), 'folders') ? source.folderId : null;
        return insertProject({ ...source, name, folderId, sheets });
      }),

    deleteProject: (projectId) =>
      context.runExclusive(async () => {
        if (records.getSnapshot(projectId).deletedAt !== null) return;
        await context.updateProject(projectId, { deletedAt: context.now() });
      }),

    restoreProject: (projectId) =>
      context.runExclusive(async () => {
        if (records.getSnapshot(projectId).deletedAt === null) return;
        checkProjectLimit();
        await context.updateProject(projectId, { deletedAt: null });
      }),

    purgeProject: (projectId) =>
      context.runExclusive(async () => {
        if (records.getSnapshot(projectId).deletedAt === null) {
          throw new UserFacingError('Only a project in Recently deleted can be deleted for good.');
        }
        await context.deleteRecord({ kind: 'project', id: projectId });
        void context.garbageCollector.collect();
      }),
  };
}
