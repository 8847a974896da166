import { useApp, useAppNavigation } from '@/hooks/app/useApp';

import { useCanvasSession } from './CanvasSession';

/**
 * Returns the function that reports the last edit in the snackbar, with an Undo action. That action
 * reverts the newest step of this sheet, so the message ends with the next edit or on leaving.
 */
export function useUndoOffer(): (text: string) => void {
  const { feedback } = useApp();
  const navigation = useAppNavigation();
  const { editor } = useCanvasSession();

  return (text) => {
    const message = { text, action: { label: 'Undo', onPress: () => editor.undo() } };
    const subscriptions = [
      editor.subscribeToCommits(withdrawOffer),
      navigation.addListener('blur', withdrawOffer),
      navigation.addListener('beforeRemove', withdrawOffer),
    ];
    function withdrawOffer(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (feedback.store.getState().message === message) feedback.store.setState({ message: null });
    }
    feedback.showMessage(message);
  };
}
