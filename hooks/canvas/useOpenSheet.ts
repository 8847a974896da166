import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApp, type App } from '@/hooks/app/useApp';
import { getErrorMessage } from '@/utils/UserFacingError';

import { CanvasController } from './CanvasController';
import type { CanvasControls } from './CanvasControls';
import type { CanvasSession } from './CanvasSession';
import { restoreView } from './restoreView';

export type OpenSheet =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly message: string; readonly retry: () => void }
  | { readonly status: 'ready'; readonly session: CanvasSession };

const LOADING: OpenSheet = { status: 'loading' };

/** Whether the user is typing or answering something that a reload would drop. */
function hasPendingInput({ feedback }: App, controls: CanvasControls): boolean {
  const { prompt, confirmation } = feedback.store.getState();
  const { discardWarning } = controls.store.getState();
  return (
    Keyboard.isVisible() || prompt !== null || confirmation !== null || discardWarning !== null
  );
}

/**
 * Loads a sheet for editing, loads it again when sync replaces it, and saves what is pending when
 * the canvas closes.
 */
export function useOpenSheet(
  projectId: string,
  sheetId: string,
  controls: CanvasControls,
): OpenSheet {
  const app = useApp();
  const [attemptCount, setAttemptCount] = useState(0);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(LOADING);
  const replacedSessionRef = useRef<CanvasController | null>(null);

  useEffect(() => {
    let controller: CanvasController | null = null;
    let isClosed = false;
    const unregister = app.library.registerEditor({
      projectId,
      sheetId,
      isIdle: () => controller?.isGestureActive() === false && !hasPendingInput(app, controls),
      reload() {
        controller?.stopAutosave();
        replacedSessionRef.current = controller;
        setAttemptCount(attemptCount + 1);
        app.feedback.showMessage({ text: 'Updated with changes from another device.' });
      },
    });
    app.library
      .loadSheet(projectId, sheetId)
      .then((sheet) => {
        if (isClosed) return;
        controller = new CanvasController(app, projectId, sheet);
        const replacedSession = replacedSessionRef.current;
        replacedSessionRef.current = null;
        if (replacedSession?.editor.sheet.id === sheetId) restoreView(controller, replacedSession);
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
      // An action such as Unlock would save this session's content over that of a later one.
      if (app.feedback.store.getState().message?.action)
        app.feedback.store.setState({ message: null });
      setOpenSheet(LOADING);
      void app.library.flushPendingSaves();
    };
  }, [app, projectId, sheetId, controls, attemptCount]);

  return openSheet;
}
