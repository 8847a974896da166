import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApp } from '@/hooks/app/useApp';
import { getErrorMessage } from '@/utils/UserFacingError';

import { CanvasController } from './CanvasController';
import type { CanvasSession } from './CanvasSession';

export type OpenSheet =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly message: string; readonly retry: () => void }
  | { readonly status: 'ready'; readonly session: CanvasSession };

const LOADING: OpenSheet = { status: 'loading' };

/**
 * Loads a sheet for editing, loads it again when sync replaces it, and saves what is pending when
 * the canvas closes.
 */
export function useOpenSheet(projectId: string, sheetId: string): OpenSheet {
  const app = useApp();
  const [attemptCount, setAttemptCount] = useState(0);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(LOADING);

  useEffect(() => {
    let controller: CanvasController | null = null;
    let isClosed = false;
    const unregister = app.library.registerEditor({
      projectId,
      sheetId,
      isIdle: () => controller?.isGestureActive() === false && !Keyboard.isVisible(),
      reload() {
        controller?.stopAutosave();
        setAttemptCount(attemptCount + 1);
        app.feedback.showMessage({ text: 'Updated with changes from another device.' });
      },
    });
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
      unregister();
      controller?.dispose();
      setOpenSheet(LOADING);
      void app.library.flushPendingSaves();
    };
  }, [app, projectId, sheetId, attemptCount]);

  return openSheet;
}
