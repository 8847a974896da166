import { useStore } from 'zustand';

import { getBoundsCorners } from '@/core/geometry/bounds';
import { interpolatePoint } from '@/core/geometry/points';
import { createClip, placeClip } from '@/core/selection/clip';
import type { SelectionEditor } from '@/core/selection/SelectionEditor';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { getClipboardStore } from '@/storage/canvas/clipboardStore';

interface Clipboard {
  readonly canPaste: boolean;
  copySelection(): void;
  /** Pastes on the active layer, in the middle of the view. */
  pasteClip(): void;
}

export function useClipboard(selectionEditor: SelectionEditor): Clipboard {
  const { feedback, library } = useApp();
  const clipboardStore = getClipboardStore(library);
  const { editor, store, getVisibleBounds, requireEditableLayer } = useCanvasSession();
  const clip = useStore(clipboardStore, (state) => state.clip);
  return {
    canPaste: clip !== null,
    copySelection() {
      const selection = selectionEditor.getSelection();
      if (!selection) return;
      clipboardStore.setState({ clip: createClip(selection.elements, editor.sheet) });
      feedback.showMessage({ text: 'Copied. Paste it on any sheet with the lasso.' });
    },
    pasteClip() {
      if (!clip || !requireEditableLayer()) return;
      const { sheet } = editor;
      const corners = getBoundsCorners(getVisibleBounds());
      const center = interpolatePoint(corners[0], corners[2], 0.5);
      selectionEditor.insert(placeClip(clip, center, sheet), store.getState().activeLayerId);
      if ((clip.scaleRatio === null) !== (sheet.scaleRatio === null)) {
        feedback.showMessage({
          text: 'Pasted at its size on paper, because one of the sheets is not to scale.',
        });
      }
    },
  };
}
