import { useApp } from '@/hooks/app/useApp';
import type { Project } from '@/types/document';

import { useLibraryAction } from './useLibraryAction';

export type ProjectActions = Record<
  'renameProject' | 'duplicateProject' | 'deleteProject' | 'restoreProject' | 'purgeProject',
  (project: Project) => void
>;

export function useProjectActions(): ProjectActions {
  const { library, feedback, services } = useApp();
  const runAction = useLibraryAction();

  const restoreProject = ({ id }: Project): Promise<void> =>
    runAction("Couldn't restore the project.", () => library.restoreProject(id));

  return {
    restoreProject,
    renameProject: ({ id, name }) =>
      feedback.requestText({
        title: 'Rename project',
        label: 'Project name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => library.renameProject(id, text),
      }),
    duplicateProject: ({ id }) =>
      runAction("Couldn't duplicate the project.", async () => {
        const copy = await library.duplicateProject(id);
        feedback.showMessage({ text: `Created “${copy.name}”.` });
      }),
    deleteProject: (project) =>
      runAction("Couldn't delete the project.", async () => {
        await library.deleteProject(project.id);
        services.haptics.play('destructive');
        feedback.showMessage({
          text: `Moved “${project.name}” to Recently deleted.`,
          action: { label: 'Undo', onPress: () => restoreProject(project) },
        });
      }),
    purgeProject: ({ id, name }) =>
      runAction("Couldn't delete the project.", async () => {
        const isConfirmed = await feedback.requestConfirmation({
          title: 'Delete for good?',
          message: `“${name}” and its sheets will be deleted. This can't be undone.`,
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await library.purgeProject(id);
        services.haptics.play('destructive');
      }),
  };
}
