import { useEffect, useState } from 'react';

import { openModelFile, type ModelFile } from '@/formats/models/openModelFile';
import { useApp } from '@/hooks/app/useApp';
import type { ModelSource } from '@/types/models';
import { getErrorMessage } from '@/utils/UserFacingError';

type ModelFileState =
  | { readonly status: 'opening' }
  | { readonly status: 'failed'; readonly message: string }
  | { readonly status: 'ready'; readonly file: ModelFile };

/** Keeps the model open while the component is mounted, and then removes its temporary copies. */
export function useModelFile(source: ModelSource): ModelFileState {
  const { services, library } = useApp();
  const [state, setState] = useState<ModelFileState>({ status: 'opening' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const opening = openModelFile(source, { ...services, library }, signal);
    opening.then(
      (file) => signal.aborted || setState({ status: 'ready', file }),
      (error) => {
        const message = getErrorMessage(error, "The model couldn't be read.");
        if (!signal.aborted) setState({ status: 'failed', message });
      },
    );
    return () => {
      controller.abort();
      // The next launch removes a copy that remains.
      opening.then((file) => file.close()).catch(() => undefined);
    };
  }, [source, services, library]);

  const pickedFile = 'file' in source ? source.file : null;
  useEffect(() => {
    if (pickedFile) return () => void services.incomingDocuments.discard(pickedFile);
  }, [pickedFile, services]);

  return state;
}
