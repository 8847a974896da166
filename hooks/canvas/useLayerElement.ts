import { findElementById } from '@/core/document/elementList';
import { createElementEdit, getLayer } from '@/core/document/operations';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';

import { useCanvasSession, useCanvasState } from './CanvasSession';

interface LayerElement<T> {
  /** Null while it is not on the active layer: before it is first saved, or after an undo. */
  readonly element: T | null;
  /** Adds, replaces or, with null, removes it. Returns false when the layer cannot be edited. */
  saveElement(replacement: T | null): boolean;
}

function findElement(sheet: Sheet, layerId: string, id?: string): SheetElement | undefined {
  return id === undefined ? undefined : findElementById(getLayer(sheet, layerId).elements, id);
}

/** The committed version of `original`, which the user may drag or undo while a panel edits it. */
export function useLayerElement<T extends SheetElement>(original: T | null): LayerElement<T> {
  const { editor, store, requireEditableLayer } = useCanvasSession();
  const id = original?.id;
  const element = useCanvasState(({ sheet, activeLayerId }) =>
    findElement(sheet, activeLayerId, id),
  );
  return {
    element: (element as T | undefined) ?? null,
    saveElement(replacement) {
      if (!requireEditableLayer()) return false;
      const { activeLayerId } = store.getState();
      const current = findElement(editor.sheet, activeLayerId, id);
      if (!current && !replacement) return true;
      const removed = current ? [current] : [];
      const added = replacement ? [replacement] : [];
      editor.apply([createElementEdit(activeLayerId, removed, added)]);
      return true;
    },
  };
}
