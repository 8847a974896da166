import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Folder } from '@/hooks/folders/useFolders';

interface FolderDialogProps {
  folders: readonly Folder[];
  onSelect: (folder: Folder) => void;
  onCreate: () => void;
  onDismiss: () => void;
}

export function FolderDialog({
  folders,
  onSelect,
  onCreate,
  onDismiss,
}: FolderDialogProps): ReactElement {
  const actions = (
    <>
      <Button variant="link" label="Cancel" onPress={onDismiss} />
      <Button variant="link" label="New folder" onPress={onCreate} />
    </>
  );
  return (
    <AppDialog title="Move to folder" actions={actions} onDismiss={onDismiss}>
      <View>
        {folders.map((folder) => (
          <Touchable
            key={folder.id}
            aria-label={folder.name}
            style={styles.row}
            onPress={() => onSelect(folder)}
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
