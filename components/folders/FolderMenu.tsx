import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import type { IconName } from '@/components/ui/Icon';
import { useFolderActions } from '@/hooks/folders/useFolderActions';
import type { Folder } from '@/hooks/folders/useFolders';

interface FolderMenuProps {
  folder: Folder;
  label: string;
  icon?: IconName;
}

export function FolderMenu({ folder, label, icon }: FolderMenuProps): ReactElement {
  const { isLocked, renameFolder, deleteFolder } = useFolderActions();
  return (
    <ActionMenu
      label={label}
      icon={icon}
      actions={[
        { label: 'Rename', icon: 'pencil-outline', isLocked, onPress: () => renameFolder(folder) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteFolder(folder),
        },
      ]}
    />
  );
}
