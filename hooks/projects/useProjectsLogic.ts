import { useState } from 'react';

import { getNumberedName } from '@/core/document/defaultNames';
import { findProjects } from '@/core/document/projectList';
import { PROJECT_LIMITS } from '@/core/tiers/tiers';
import { useApp, useAppNavigation, useLibraryState, useSettings } from '@/hooks/app/useApp';
import { useTier } from '@/hooks/tiers/useFeatureGate';
import type { Settings } from '@/storage/settings/Settings';
import type { Project } from '@/types/document';

export interface ProjectsLogic {
  /** Filtered by `query` and sorted. */
  readonly projects: readonly Project[];
  readonly projectCount: number;
  readonly projectLimit: number;
  readonly deletedCount: number;
  readonly unreadableCount: number;
  /** Null while the search field is closed. */
  readonly query: string | null;
  readonly sort: Settings['projectSort'];
  setQuery(query: string | null): void;
  setSort(sort: Settings['projectSort']): void;
  createProject(): void;
}

export function useProjectsLogic(): ProjectsLogic {
  const { library, feedback, settingsStore } = useApp();
  const navigation = useAppNavigation();
  const allProjects = Object.values(useLibraryState((state) => state.projects));
  const unreadableCount = useLibraryState((state) => state.unreadableProjectCount);
  const sort = useSettings((settings) => settings.projectSort);
  const projectLimit = PROJECT_LIMITS[useTier()];
  const [query, setQuery] = useState<string | null>(null);
  const activeProjects = allProjects.filter((project) => project.deletedAt === null);

  function createProject(): void {
    if (activeProjects.length >= projectLimit) {
      navigation.navigate('Upgrade', { reason: 'projectLimit' });
      return;
    }
    feedback.requestText({
      title: 'New project',
      label: 'Project name',
      initialText: getNumberedName('Project', activeProjects),
      submitLabel: 'Create',
      async onSubmit(name) {
        const project = await library.createProject(name);
        setQuery(null);
        navigation.navigate('Project', { projectId: project.id });
      },
    });
  }

  return {
    projects: findProjects(activeProjects, query ?? '', sort),
    projectCount: activeProjects.length,
    projectLimit,
    deletedCount: allProjects.length - activeProjects.length,
    unreadableCount,
    query,
    sort,
    setQuery,
    setSort: (projectSort) => settingsStore.setState({ projectSort }),
    createProject,
  };
}
