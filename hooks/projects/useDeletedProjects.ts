import { useState } from 'react';

import { getRemainingDayCount } from '@/core/document/recentlyDeleted';
import { useLibraryState } from '@/hooks/app/useApp';
import type { Project } from '@/types/document';

export interface DeletedProject {
  readonly project: Project;
  readonly remainingDayCount: number;
}

/** The most recently deleted comes first. */
export function useDeletedProjects(): DeletedProject[] {
  const projects = useLibraryState((state) => state.projects);
  const [now] = useState(Date.now);
  return Object.values(projects)
    .flatMap((project) => {
      if (project.deletedAt === null) return [];
      return { project, remainingDayCount: getRemainingDayCount(project.deletedAt, now) };
    })
    .sort((first, second) => second.remainingDayCount - first.remainingDayCount);
}
