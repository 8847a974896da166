import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/app/useApp';
import { getErrorMessage } from '@/utils/UserFacingError';

import { CanvasController } from './CanvasController';
import type { CanvasSession } from './CanvasSession';

export type OpenSheet =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly message: string; readonly retry: () => void }
  | { readonly status: 'ready'; readonly session: CanvasSession };

const LOADING: OpenSheet = { status: 'loading' };

/** Loads a sheet for editing, and saves what is pending when the canvas closes. */
export function useOpenSheet(projectId: string, sheetId: string): OpenSheet {
  const app = useApp();
  const [attemptCount, setAttemptCount] = useState(0);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(LOADING);

  useEffect(() => {
    let controller: CanvasController | null = null;
    let isClosed = false;
    app.library
      .loadSheet(projectId, sheetId)
      .then((sheet) => {
        if (isClosed) return;
        controller = new CanvasController(app, projectId, sheet);
        setOpenSheet({ status: 'ready', session: controller });
      })
      .catch((error: unknown) => {
        if (isClosed) return;
        const message = getErrorMessage(error, "Couldn't open this sheet.");
        setOpenSheet({ status: 'error', message, retry: () => setAttemptCount(attemptCount + 1) });
      });
    return () => {
      isClosed = true;
      controller?.dispose();
      setOpenSheet(LOADING);
      void app.library.flushPendingSaves();
    };
  }, [app, projectId, sheetId, attemptCount]);

  return openSheet;
}
