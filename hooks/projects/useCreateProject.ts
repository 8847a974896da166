import { getNumberedName } from '@/core/document/defaultNames';
import { PROJECT_LIMITS } from '@/core/tiers/tiers';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useTier } from '@/hooks/tiers/useFeatureGate';

import { useActiveProjects } from './useActiveProjects';

/** Returns a function that asks for a name and opens the new project, or Upgrade at the limit. */
export function useCreateProject(): (options: { folderId?: string; onCreated?(): void }) => void {
  const { library, feedback } = useApp();
  const navigation = useAppNavigation();
  const projects = useActiveProjects();
  const projectLimit = PROJECT_LIMITS[useTier()];

  return ({ folderId, onCreated }) => {
    if (projects.length >= projectLimit) {
      navigation.navigate('Upgrade', { reason: 'projectLimit' });
      return;
    }
    feedback.requestText({
      title: 'New project',
      label: 'Project name',
      initialText: getNumberedName('Project', projects),
      submitLabel: 'Create',
      async onSubmit(name) {
        const project = await library.createProject(name, folderId);
        onCreated?.();
        navigation.navigate('Project', { projectId: project.id });
      },
    });
  };
}
