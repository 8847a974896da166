import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatUpdatedDate } from '@/core/document/projectList';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { Project } from '@/types/document';
import { formatCount } from '@/utils/formatCount';

import { getProjectMenuActions } from './getProjectMenuActions';

interface ProjectHeaderProps {
  project: Project;
  onExport: () => void;
}

export function ProjectHeader({ project, onExport }: ProjectHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useProjectActions();
  const sheetCount = project.sheetIds.length;
  return (
    <>
      <View style={styles.bar}>
        <Touchable aria-label="Back" style={styles.breadcrumb} onPress={navigation.goBack}>
          <Icon name="chevron-left" />
          <AppText color="textMuted">Projects</AppText>
        </Touchable>
        <IconButton
          icon="export-variant"
          label="Export set"
          isDisabled={sheetCount === 0}
          onPress={onExport}
        />
        <ActionMenu
          icon="dots-horizontal"
          label="Project actions"
          actions={getProjectMenuActions(project, actions)}
        />
      </View>
      <View style={styles.labels}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {project.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCount(sheetCount, 'sheet')} · {formatUpdatedDate(project.updatedAt)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingHorizontal: SPACING.xs, flexDirection: 'row' },
  breadcrumb: {
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: 'auto',
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  labels: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.xs },
});
