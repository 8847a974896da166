import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridCard } from '@/components/projects/GridCard';
import { ProjectCover } from '@/components/projects/ProjectCover';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { findProjects } from '@/core/document/projectList';
import { useAppNavigation } from '@/hooks/app/useApp';
import type { Folder } from '@/hooks/folders/useFolders';
import { useActiveProjects } from '@/hooks/projects/useActiveProjects';
import type { Project } from '@/types/document';
import { formatCount } from '@/utils/formatCount';

import { FolderMenu } from './FolderMenu';

const PREVIEW_COUNT = 3;

/** The latest projects, in a grid of four cells whose last one holds the folder icon. */
function FolderCover({ projects, width }: { projects: Project[]; width: number }): ReactElement {
  const side = Math.floor((width - 3 * SPACING.sm) / 2);
  const cellStyle = { width: side, height: side };
  if (projects.length === 0) {
    return (
      <View style={[styles.cover, styles.centered, { height: width }]}>
        <Icon name="folder-outline" size={48} color="link" />
      </View>
    );
  }
  return (
    <View style={[styles.cover, styles.grid, { height: width }]}>
      {Array.from({ length: PREVIEW_COUNT }, (_, index) => (
        <View key={index} style={cellStyle}>
          {index < projects.length && <ProjectCover projectId={projects[index].id} />}
        </View>
      ))}
      <View style={[styles.centered, cellStyle]}>
        <Icon name="folder-outline" size={32} color="link" />
      </View>
    </View>
  );
}

export function FolderCard({ folder, width }: { folder: Folder; width: number }): ReactElement {
  const navigation = useAppNavigation();
  const projects = useActiveProjects().filter((project) => project.folderId === folder.id);
  return (
    <GridCard
      name={folder.name}
      openLabel={`Open folder ${folder.name}`}
      width={width}
      cover={<FolderCover projects={findProjects(projects, '', 'updated')} width={width} />}
      menu={<FolderMenu folder={folder} label={`Actions for folder ${folder.name}`} />}
      onOpen={() => navigation.navigate('Folder', { folderId: folder.id })}
    >
      <AppText variant="caption" color="textMuted">
        {formatCount(projects.length, 'project')}
      </AppText>
    </GridCard>
  );
}

const styles = StyleSheet.create({
  cover: { padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: COLORS.selection },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
