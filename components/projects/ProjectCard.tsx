import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncStatusButton } from '@/components/sync/SyncStatusButton';
import { AppText } from '@/components/ui/AppText';
import { formatUpdatedDate } from '@/core/document/projectList';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useProjectSyncStatus } from '@/hooks/sync/useSyncState';
import type { Project } from '@/types/document';

import { GridCard } from './GridCard';
import { ProjectCover } from './ProjectCover';
import { ProjectMenu } from './ProjectMenu';

interface ProjectCardProps {
  project: Project;
  width: number;
  onChooseFolder: () => void;
}

export function ProjectCard({ project, width, onChooseFolder }: ProjectCardProps): ReactElement {
  const navigation = useAppNavigation();
  const status = useProjectSyncStatus(project.id);
  const updatedDate = (
    <AppText variant="caption" color="textMuted" numberOfLines={1}>
      {formatUpdatedDate(project.updatedAt)}
    </AppText>
  );
  return (
    <GridCard
      name={project.name}
      openLabel={`Open ${project.name}`}
      width={width}
      cover={<ProjectCover projectId={project.id} />}
      menu={
        <ProjectMenu
          project={project}
          label={`Actions for ${project.name}`}
          onChooseFolder={onChooseFolder}
        />
      }
      onOpen={() => navigation.navigate('Project', { projectId: project.id })}
    >
      {status === 'synced' ? (
        updatedDate
      ) : (
        <SyncStatusButton status={status} name={project.name} style={styles.status}>
          {updatedDate}
        </SyncStatusButton>
      )}
    </GridCard>
  );
}

const styles = StyleSheet.create({ status: { gap: 3 } });
