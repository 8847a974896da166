import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { Message } from '@/storage/feedback/feedbackStore';

import { useCanvasSession } from './CanvasSession';

/**
 * Returns the function that shows a snackbar whose action holds only for the sheet as it is now.
 * The message ends with the next edit, or on leaving the sheet.
 */
export function useSheetMessage(): (message: Message) => void {
  const { feedback } = useApp();
  const navigation = useAppNavigation();
  const { editor } = useCanvasSession();

  return (message) => {
    const subscriptions = [
      editor.subscribeToCommits(withdrawMessage),
      // Another screen, or another sheet on this one.
      navigation.addListener('state', withdrawMessage),
      navigation.addListener('beforeRemove', withdrawMessage),
    ];
    function withdrawMessage(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (feedback.store.getState().message === message) feedback.store.setState({ message: null });
    }
    feedback.showMessage(message);
  };
}
