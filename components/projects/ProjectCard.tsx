import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { formatUpdatedDate } from '@/core/document/projectList';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/types/document';

import { getProjectMenuActions } from './getProjectMenuActions';
import { ProjectCover } from './ProjectCover';

export function ProjectCard({ project, width }: { project: Project; width: number }): ReactElement {
  const navigation = useAppNavigation();
  const actions = useProjectActions();
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`Open ${project.name}`}
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      >
        <ProjectCover projectId={project.id} />
        <View style={styles.labels}>
          <AppText variant="compactLabel" numberOfLines={1}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {formatUpdatedDate(project.updatedAt)}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.menu, { top: width + SPACING.xs }]}>
        <ActionMenu
          label={`Actions for ${project.name}`}
          actions={getProjectMenuActions(project, actions)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { minHeight: 48, paddingTop: SPACING.sm, paddingRight: SPACING.xxl, gap: 2 },
  menu: { position: 'absolute', right: -SPACING.sm },
});
