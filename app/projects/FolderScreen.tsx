import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderMenu } from '@/components/folders/FolderMenu';
import { Breadcrumb } from '@/components/projects/Breadcrumb';
import { ProjectGrid } from '@/components/projects/ProjectGrid';
import { ScreenTitle } from '@/components/projects/ScreenTitle';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useFolderLogic } from '@/hooks/folders/useFolderLogic';
import type { RootStackParams } from '@/types/navigation';
import { formatCount } from '@/utils/formatCount';

export function FolderScreen({
  route,
}: StackScreenProps<RootStackParams, 'Folder'>): ReactElement | null {
  const logic = useFolderLogic(route.params.folderId);
  if (!logic) return null;
  const { folder, projects, createProject } = logic;
  return (
    <Screen>
      <Breadcrumb>
        <FolderMenu folder={folder} icon="dots-horizontal" label="Folder actions" />
      </Breadcrumb>
      <View style={styles.labels}>
        <ScreenTitle name={folder.name} />
        <AppText variant="caption" color="textMuted">
          Folder · {formatCount(projects.length, 'project')}
        </AppText>
      </View>
      {projects.length === 0 ? (
        <EmptyState
          icon="folder-open-outline"
          title="This folder is empty"
          message="Start a project here, or choose “Move to folder” in a project's menu."
        >
          <Button icon="plus" label="New project" onPress={createProject} />
        </EmptyState>
      ) : (
        <>
          <ProjectGrid projects={projects} />
          <ActionButton label="New project" onPress={createProject} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  labels: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.xs },
});
