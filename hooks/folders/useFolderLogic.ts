import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { findProjects } from '@/core/document/projectList';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import { useAppNavigation, useSettings } from '@/hooks/app/useApp';
import { useActiveProjects } from '@/hooks/projects/useActiveProjects';
import { useCreateProject } from '@/hooks/projects/useCreateProject';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import type { Project } from '@/types/document';

import type { Folder } from './useFolders';

interface FolderLogic {
  readonly folder: Folder;
  readonly projects: readonly Project[];
  createProject(): void;
}

/** Returns null for a folder that no longer exists. The screen closes once it is deleted. */
export function useFolderLogic(folderId: string): FolderLogic | null {
  const navigation = useAppNavigation();
  const folder = useAccountRecords('folder').find(({ id }) => id === folderId);
  const projects = useActiveProjects().filter((project) => project.folderId === folderId);
  const sort = useSettings((settings) => settings.projectSort);
  const createProject = useCreateProject();
  const { requireFeature } = useFeatureGate();
  const isDeleted = !folder;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  if (!folder) return null;
  return {
    folder,
    projects: findProjects(projects, '', sort),
    createProject() {
      if (requireFeature('folders')) createProject({ folderId });
    },
  };
}
