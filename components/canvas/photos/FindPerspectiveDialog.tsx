import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { createSheetUpdate } from '@/core/document/operations';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { findPerspective } from '@/formats/photos/findPerspective';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';
import type { Underlay } from '@/types/document';
import type { SheetPoint } from '@/types/geometry';
import { formatCount } from '@/utils/formatCount';

/** Opened as a panel. It searches `photo` while it is mounted, and closes with the result. */
export function FindPerspectiveDialog({ photo }: { photo: Underlay }): ReactElement {
  const app = useApp();
  const { editor } = useCanvasSession();
  const { closePanel } = useCanvasControls();
  const offerUndo = useUndoOffer();
  const [fraction, setFraction] = useState(0);

  const applyPoints = useEffectEvent((points: readonly SheetPoint[] | null) => {
    if (!points) {
      const text =
        'No vanishing points found. The photo needs straight edges, such as walls and windows.';
      return app.feedback.showMessage({ text });
    }
    editor.apply([
      createSheetUpdate(editor.sheet, { perspective: createPerspectiveGuide(points) }),
    ]);
    offerUndo(`Found ${formatCount(points.length, 'vanishing point')}`);
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    findPerspective(photo, app.getUnderlaySource(photo), { signal, onProgress: setFraction })
      .then((points) => applyPoints(points))
      .catch((error) => signal.aborted || app.feedback.showError(error, "Couldn't read the photo."))
      .finally(() => signal.aborted || closePanel());
    return () => controller.abort();
  }, [app, photo, closePanel]);

  return <ProgressDialog title="Finding perspective" fraction={fraction} onCancel={closePanel} />;
}
