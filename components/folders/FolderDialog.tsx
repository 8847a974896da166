import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFolderActions } from '@/hooks/folders/useFolderActions';
import { useFolders, type Folder } from '@/hooks/folders/useFolders';
import type { Project } from '@/types/document';

interface FolderDialogProps {
  project: Project;
  onClose: () => void;
}

export function FolderDialog({ project, onClose }: FolderDialogProps): ReactElement {
  const { createFolder, moveProject } = useFolderActions();
  const otherFolders = useFolders().filter((folder) => folder.id !== project.folderId);

  function moveToFolder(folder: Folder): void {
    onClose();
    void moveProject(project, folder);
  }

  function moveToNewFolder(): void {
    onClose();
    createFolder(project);
  }

  const actions = (
    <>
      <Button variant="link" label="Cancel" onPress={onClose} />
      <Button variant="link" label="New folder" onPress={moveToNewFolder} />
    </>
  );
  return (
    <AppDialog title="Move to folder" actions={actions} onDismiss={onClose}>
      <View>
        {otherFolders.map((folder) => (
          <Touchable
            key={folder.id}
            aria-label={folder.name}
            style={styles.row}
            onPress={() => moveToFolder(folder)}
          >
            <Icon name="folder-outline" color="link" />
            <AppText numberOfLines={2} style={styles.name}>
              {folder.name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
