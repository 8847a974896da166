import { useState } from 'react';
import { useStore } from 'zustand';

import { findProjects, matchesQuery } from '@/core/document/projectList';
import { PROJECT_LIMITS } from '@/core/tiers/tiers';
import { useApp, useLibraryState, useSettings } from '@/hooks/app/useApp';
import { findFolder, useFolders, type Folder } from '@/hooks/folders/useFolders';
import { useTier } from '@/hooks/tiers/useFeatureGate';
import type { Settings } from '@/storage/settings/Settings';
import type { Project } from '@/types/document';

import { useActiveProjects } from './useActiveProjects';
import { useCreateProject } from './useCreateProject';

export interface ProjectsLogic {
  /** Filtered by `query` and sorted. */
  readonly projects: readonly Project[];
  readonly folders: readonly Folder[];
  readonly projectCount: number;
  readonly projectLimit: number;
  readonly deletedCount: number;
  readonly unreadableCount: number;
  readonly hasUnmovedWork: boolean;
  /** Null while the search field is closed. */
  readonly query: string | null;
  readonly sort: Settings['projectSort'];
  setQuery(query: string | null): void;
  setSort(sort: Settings['projectSort']): void;
  createProject(): void;
}

export function useProjectsLogic(): ProjectsLogic {
  const { settingsStore, sessions } = useApp();
  const allProjects = Object.values(useLibraryState((state) => state.projects));
  const unreadableCount = useLibraryState((state) => state.unreadableProjectCount);
  const sort = useSettings((settings) => settings.projectSort);
  const projectLimit = PROJECT_LIMITS[useTier()];
  const [query, setQuery] = useState<string | null>(null);
  const activeProjects = useActiveProjects();
  const folders = useFolders();
  const createProject = useCreateProject();
  const hasUnmovedWork = useStore(sessions.store, (state) => state.hasUnmovedWork === true);
  // A search also looks inside folders.
  const listedProjects = query
    ? activeProjects
    : activeProjects.filter((project) => !findFolder(folders, project));

  return {
    projects: findProjects(listedProjects, query ?? '', sort),
    folders: folders.filter((folder) => matchesQuery(folder.name, query ?? '')),
    projectCount: activeProjects.length,
    projectLimit,
    deletedCount: allProjects.length - activeProjects.length,
    unreadableCount,
    hasUnmovedWork,
    query,
    sort,
    setQuery,
    setSort: (projectSort) => settingsStore.setState({ projectSort }),
    createProject: () => createProject({ onCreated: () => setQuery(null) }),
  };
}
