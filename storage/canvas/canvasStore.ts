import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SheetEditor } from '@/core/document/SheetEditor';
import type { Sheet } from '@/types/document';

export interface CanvasState {
  /** The last committed state; drafts never reach React. */
  readonly sheet: Sheet;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly activeLayerId: string;
  readonly isRotationLocked: boolean;
  /** The mounted tool's readout at the end of its last gesture. */
  readonly readout: string | null;
}

/** Keeps the active layer, or selects the one that is nearest to where it was. */
function getActiveLayerId(previous: CanvasState, { layers }: Sheet): string {
  if (layers.some((layer) => layer.id === previous.activeLayerId)) return previous.activeLayerId;
  const index = previous.sheet.layers.findIndex((layer) => layer.id === previous.activeLayerId);
  return layers[Math.min(Math.max(index - 1, 0), layers.length - 1)].id;
}

export function createCanvasStore(editor: SheetEditor): StoreApi<CanvasState> {
  const { layers } = editor.sheet;
  const topEditableLayer = layers.filter((layer) => layer.visible && !layer.locked).at(-1);
  const store = createStore<CanvasState>(() => ({
    sheet: editor.sheet,
    canUndo: editor.canUndo,
    canRedo: editor.canRedo,
    activeLayerId: (topEditableLayer ?? layers[layers.length - 1]).id,
    isRotationLocked: true,
    readout: null,
  }));
  editor.subscribeToCommits(() => {
    const { sheet, canUndo, canRedo } = editor;
    store.setState((previous) => ({
      sheet,
      canUndo,
      canRedo,
      activeLayerId: getActiveLayerId(previous, sheet),
    }));
  });
  return store;
}
