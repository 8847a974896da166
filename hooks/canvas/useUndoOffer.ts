import { useCanvasSession } from './CanvasSession';
import { useSheetMessage } from './useSheetMessage';

/** Returns the function that reports the last edit in the snackbar, with an Undo action. */
export function useUndoOffer(): (text: string) => void {
  const { editor } = useCanvasSession();
  const showMessage = useSheetMessage();
  return (text) => showMessage({ text, action: { label: 'Undo', onPress: () => editor.undo() } });
}
