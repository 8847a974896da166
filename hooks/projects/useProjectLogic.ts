import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation, useLibraryState } from '@/hooks/app/useApp';
import type { Project, SheetSummary } from '@/types/document';

interface ProjectLogic {
  readonly project: Project;
  readonly sheets: readonly SheetSummary[];
  addSheet(): void;
  exportSet(): void;
}

/** Returns null for a project that no longer exists. The screen closes once it is deleted. */
export function useProjectLogic(projectId: string): ProjectLogic | null {
  const navigation = useAppNavigation();
  const project = useLibraryState((state): Project | undefined => state.projects[projectId]);
  const sheets = useLibraryState((state) => state.sheets[projectId]);
  const isDeleted = project?.deletedAt !== null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  if (!project) return null;
  return {
    project,
    sheets,
    addSheet: () => navigation.navigate('NewSheet', { projectId }),
    exportSet: () => navigation.navigate('Export', { projectId }),
  };
}
