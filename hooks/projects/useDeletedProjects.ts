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
    .filter((project): project is Project & { deletedAt: number } => project.deletedAt !== null)
    .sort((first, second) => second.deletedAt - first.deletedAt)
    .map((project) => ({
      project,
      remainingDayCount: getRemainingDayCount(project.deletedAt, now),
    }));
}
