import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import type { IconName } from '@/components/ui/Icon';
import { useFolderActions } from '@/hooks/folders/useFolderActions';
import { findFolder, useFolders } from '@/hooks/folders/useFolders';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/types/document';

interface ProjectMenuProps {
  project: Project;
  label: string;
  icon?: IconName;
  /** The caller shows FolderDialog, which must outlast a card that its list remounts. */
  onChooseFolder: () => void;
}

export function ProjectMenu({
  project,
  label,
  icon,
  onChooseFolder,
}: ProjectMenuProps): ReactElement {
  const { renameProject, duplicateProject, deleteProject } = useProjectActions();
  const { isLocked, createFolder, moveProject } = useFolderActions();
  const folders = useFolders();
  const hasOtherFolder = folders.some((folder) => folder.id !== project.folderId);

  function chooseFolder(): void {
    // Without Pro, `createFolder` opens Upgrade.
    if (isLocked || !hasOtherFolder) createFolder(project);
    else onChooseFolder();
  }

  const removeAction: MenuAction = {
    label: 'Remove from folder',
    icon: 'folder-remove-outline',
    onPress: () => moveProject(project, null),
  };
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => renameProject(project) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateProject(project) },
    { label: 'Move to folder', icon: 'folder-move-outline', isLocked, onPress: chooseFolder },
    ...(findFolder(folders, project) ? [removeAction] : []),
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteProject(project),
    },
  ];

  return <ActionMenu label={label} icon={icon} actions={actions} />;
}
