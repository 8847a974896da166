import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderDialog } from '@/components/folders/FolderDialog';
import { SyncStatusButton } from '@/components/sync/SyncStatusButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { findFolder, useFolders } from '@/hooks/folders/useFolders';
import { useProjectSyncStatus } from '@/hooks/sync/useSyncState';
import type { Project } from '@/types/document';
import { formatCount } from '@/utils/formatCount';

import { Breadcrumb } from './Breadcrumb';
import { ProjectMenu } from './ProjectMenu';
import { ScreenTitle } from './ScreenTitle';

interface ProjectHeaderProps {
  project: Project;
  onExport: () => void;
}

export function ProjectHeader({ project, onExport }: ProjectHeaderProps): ReactElement {
  const folder = findFolder(useFolders(), project);
  const status = useProjectSyncStatus(project.id);
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const sheetCount = project.sheetIds.length;
  return (
    <>
      <Breadcrumb folderName={folder?.name}>
        <IconButton
          icon="export-variant"
          label="Export set"
          isDisabled={sheetCount === 0}
          onPress={onExport}
        />
        <ProjectMenu
          project={project}
          icon="dots-horizontal"
          label="Project actions"
          onChooseFolder={() => setIsChoosingFolder(true)}
        />
      </Breadcrumb>
      <View style={styles.labels}>
        <ScreenTitle name={project.name} />
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" style={styles.detail}>
            {formatCount(sheetCount, 'sheet')}
          </AppText>
          <SyncStatusButton status={status} name="Sync status" style={styles.detail} />
        </View>
      </View>
      {isChoosingFolder && (
        <FolderDialog project={project} onClose={() => setIsChoosingFolder(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { paddingHorizontal: SPACING.lg },
  details: { flexDirection: 'row', gap: SPACING.md },
  detail: { paddingTop: SPACING.sm },
});
