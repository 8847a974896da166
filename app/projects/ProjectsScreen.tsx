import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectGrid } from '@/components/projects/ProjectGrid';
import { ProjectsHeader } from '@/components/projects/ProjectsHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ArtworkStack } from '@/components/welcome/ArtworkStack';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';
import { useProjectsLogic } from '@/hooks/projects/useProjectsLogic';
import { formatCount } from '@/utils/formatCount';

export function ProjectsScreen(): ReactElement {
  const logic = useProjectsLogic();
  const { projects, folders, deletedCount, unreadableCount, createProject } = logic;
  const hasItems = projects.length + folders.length > 0;
  const isEmpty = !hasItems && logic.projectCount === 0;
  const navigation = useAppNavigation();
  const recentlyDeletedLink =
    deletedCount === 0 ? null : (
      <Button
        variant="link"
        icon="trash-can-outline"
        label="Recently deleted"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    );

  return (
    <Screen>
      <ProjectsHeader logic={logic} />
      {unreadableCount > 0 && (
        <Notice
          style={styles.notice}
          text={`${formatCount(unreadableCount, 'project')} can't be read by this version of Plumbleaf. Nothing was deleted. Update the app and try again.`}
        />
      )}
      {logic.hasUnmovedWork && (
        <Notice
          style={styles.notice}
          text="Some projects from before you signed in couldn't be moved into your account. They are still on this device. Free up some space, then reopen Plumbleaf."
        />
      )}
      {isEmpty && (
        <EmptyState
          icon={<ArtworkStack />}
          title="Create your first project"
          message="Start on blank paper, or draw to scale over a plan or a photo."
        >
          <Button icon="plus" label="New project" onPress={createProject} />
          {recentlyDeletedLink}
        </EmptyState>
      )}
      {!isEmpty && !hasItems && (
        <EmptyState
          icon="magnify"
          title="No projects found"
          message="Check the spelling, or try fewer words."
        />
      )}
      {hasItems && (
        <ProjectGrid folders={folders} projects={projects} footer={recentlyDeletedLink} />
      )}
      {hasItems && <ActionButton label="New project" onPress={createProject} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
