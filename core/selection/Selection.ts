import type { Layer, Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';

/** The selected elements in their current state, in paint order. Never empty. */
export interface Selection {
  readonly layer: Layer;
  readonly elements: readonly SheetElement[];
}

export function isLayerEditable({ visible, locked }: Layer): boolean {
  return visible && !locked;
}

/**
 * Looks `ids` up in `sheet`, so a selection follows its elements through undo, a merge and a change
 * of scale. Null while they are absent, hidden or locked.
 */
export function resolveSelection(sheet: Sheet, ids: ReadonlySet<string>): Selection | null {
  if (ids.size === 0) return null;
  for (const layer of sheet.layers.filter(isLayerEditable)) {
    const elements = layer.elements.flat().filter((element) => ids.has(element.id));
    if (elements.length > 0) return { layer, elements };
  }
  return null;
}
