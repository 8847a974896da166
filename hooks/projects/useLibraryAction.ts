import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { ProjectLimitError } from '@/storage/projects/Library';

type LibraryAction = (failureSummary: string, change: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs a change, and shows its failure or opens Upgrade at the limit. */
export function useLibraryAction(): LibraryAction {
  const { feedback } = useApp();
  const navigation = useAppNavigation();
  return async (failureSummary, change) => {
    try {
      await change();
    } catch (error) {
      if (error instanceof ProjectLimitError) {
        navigation.navigate('Upgrade', { reason: 'projectLimit' });
      } else {
        feedback.showError(error, failureSummary);
      }
    }
  };
}
