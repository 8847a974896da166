import { useLibraryState } from '@/hooks/app/useApp';
import type { Project } from '@/types/document';

/** The projects that are not in "Recently deleted". */
export function useActiveProjects(): Project[] {
  const projects = useLibraryState((state) => state.projects);
  return Object.values(projects).filter((project) => project.deletedAt === null);
}
