import { useEffect, useState } from 'react';

import { openPdfFile, type PdfFile } from '@/formats/pdfImport/openPdfFile';
import { useApp } from '@/hooks/app/useApp';
import type { PickedFile } from '@/services/pickers/Pickers';
import { getErrorMessage } from '@/utils/UserFacingError';

type PdfFileState =
  | { readonly status: 'opening' }
  | { readonly status: 'needsPassword'; readonly isChecking: boolean; readonly isRefused: boolean }
  | { readonly status: 'failed'; readonly message: string }
  | { readonly status: 'ready'; readonly pdf: PdfFile };

/** Keeps `file` open while the component is mounted, and then removes every copy of it. */
export function usePdfFile(
  file: PickedFile,
): PdfFileState & { submitPassword(password: string): void } {
  const { services } = useApp();
  // An object, so that submitting the same password again is a new attempt.
  const [attempt, setAttempt] = useState({ password: '' });
  const [state, setState] = useState<PdfFileState>({ status: 'opening' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const isRefused = attempt.password !== '';
    const opening = openPdfFile(file, services, { ...attempt, signal });
    void opening
      .then(
        (pdf): PdfFileState =>
          pdf
            ? { status: 'ready', pdf }
            : { status: 'needsPassword', isChecking: false, isRefused },
        (error): PdfFileState => ({
          status: 'failed',
          message: getErrorMessage(error, "The file couldn't be read."),
        }),
      )
      .then((result) => signal.aborted || setState(result));
    return () => {
      controller.abort();
      // A failure to open has been shown, and the system reclaims a cache file that remains.
      opening.then((pdf) => pdf?.close()).catch(() => undefined);
    };
  }, [file, services, attempt]);

  useEffect(() => () => void services.incomingDocuments.discard(file), [file, services]);

  return {
    ...state,
    submitPassword(password) {
      setState({ status: 'needsPassword', isChecking: true, isRefused: false });
      setAttempt({ password });
    },
  };
}
