import type { PickedFile } from '@/services/pickers/Pickers';

import { useApp } from './useApp';

/** Returns a function that opens the system's document picker, and shows a failure. */
export function useFileChooser(
  mimeTypes: string[],
  onChoose: (file: PickedFile) => void,
): () => void {
  const { services, feedback } = useApp();
  return () =>
    services.pickers.pickDocument(mimeTypes).then(
      (file) => file && onChoose(file),
      (error) => feedback.showError(error, "Couldn't open the file."),
    );
}
