import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { DeletedProject } from '@/hooks/projects/useDeletedProjects';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { formatCount } from '@/utils/formatCount';

import { ProjectCover } from './ProjectCover';

export function DeletedProjectRow({ project, remainingDayCount }: DeletedProject): ReactElement {
  const { restoreProject, purgeProject } = useProjectActions();
  return (
    <View style={styles.row}>
      <View style={styles.cover}>
        <ProjectCover projectId={project.id} />
      </View>
      <View style={styles.labels}>
        <AppText variant="label" numberOfLines={2}>
          {project.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${formatCount(project.sheetIds.length, 'sheet')} · ${formatCount(remainingDayCount, 'day')} left`}
        </AppText>
      </View>
      <IconButton
        icon="restore"
        color="link"
        label={`Restore ${project.name}`}
        onPress={() => restoreProject(project)}
      />
      <IconButton
        icon="delete-forever-outline"
        color="error"
        label={`Delete ${project.name} for good`}
        onPress={() => purgeProject(project)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  cover: { width: 72 },
  labels: { flex: 1, paddingLeft: SPACING.md, gap: SPACING.xs },
});
