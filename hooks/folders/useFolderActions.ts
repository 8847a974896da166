import { getNumberedName } from '@/core/document/defaultNames';
import { parseName } from '@/core/document/names';
import { useApp } from '@/hooks/app/useApp';
import { useLibraryAction } from '@/hooks/projects/useLibraryAction';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import type { Project } from '@/types/document';

import type { Folder } from './useFolders';

interface FolderActions {
  /** True without Pro. Opening and deleting a folder, and moving a project out, stay available. */
  readonly isLocked: boolean;
  /** Moves `project`, if given, into the new folder. */
  createFolder(project?: Project): void;
  renameFolder(folder: Folder): void;
  deleteFolder(folder: Folder): Promise<void>;
  moveProject(project: Project, folder: Folder | null): Promise<void>;
}

export function useFolderActions(): FolderActions {
  const { library, feedback, services } = useApp();
  const runAction = useLibraryAction();
  const { isLocked, requireFeature } = useFeatureGate();

  const moveProject: FolderActions['moveProject'] = (project, folder) =>
    runAction("Couldn't move the project.", async () => {
      await library.moveProject(project.id, folder?.id ?? null);
      feedback.showMessage({
        text: `Moved “${project.name}” to ${folder ? `“${folder.name}”` : 'Projects'}.`,
      });
    });

  return {
    isLocked: isLocked('folders'),
    moveProject,
    createFolder(project) {
      if (!requireFeature('folders')) return;
      feedback.requestText({
        title: 'New folder',
        label: 'Folder name',
        initialText: getNumberedName('Folder', library.recordStore.getState().folder),
        submitLabel: 'Create',
        async onSubmit(text) {
          const folder = await library.putRecord('folder', { name: parseName('folder', text) });
          if (project) await moveProject(project, folder);
        },
      });
    },
    renameFolder({ id, name }) {
      if (!requireFeature('folders')) return;
      feedback.requestText({
        title: 'Rename folder',
        label: 'Folder name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => library.putRecord('folder', { id, name: parseName('folder', text) }),
      });
    },
    deleteFolder: ({ id, name }) =>
      runAction("Couldn't delete the folder.", async () => {
        const isConfirmed = await feedback.requestConfirmation({
          title: 'Delete this folder?',
          message: `The projects in “${name}” are kept, and move to Projects.`,
          confirmLabel: 'Delete folder',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await library.removeRecord('folder', id);
        services.haptics.play('destructive');
      }),
  };
}
