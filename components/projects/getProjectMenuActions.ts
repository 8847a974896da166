import type { MenuAction } from '@/components/ui/ActionMenu';
import type { ProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/types/document';

export function getProjectMenuActions(project: Project, actions: ProjectActions): MenuAction[] {
  return [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => actions.renameProject(project) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.duplicateProject(project) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.deleteProject(project),
    },
  ];
}
