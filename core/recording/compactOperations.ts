import {
  createElementEdit,
  type EditElementsOperation,
  type Operation,
} from '@/core/document/operations';
import type { SheetElement } from '@/types/elements';

function mergeEdits(edits: readonly EditElementsOperation[]): Operation[] {
  const layerIds = new Set(edits.map((edit) => edit.layerId));
  return [...layerIds].map((layerId) => {
    const removed: SheetElement[] = [];
    const addedById = new Map<string, SheetElement>();
    for (const edit of edits.filter((candidate) => candidate.layerId === layerId)) {
      for (const element of edit.removed) {
        if (!addedById.delete(element.id)) removed.push(element);
      }
      edit.added.forEach((element) => addedById.set(element.id, element));
    }
    return createElementEdit(layerId, removed, [...addedById.values()]);
  });
}

/** Keeps the net effect of consecutive element edits. An eraser replaces a stroke at every sample. */
export function compactOperations(operations: readonly Operation[]): Operation[] {
  const compacted: Operation[] = [];
  const edits: EditElementsOperation[] = [];
  for (const operation of operations) {
    if (operation.type === 'editElements') edits.push(operation);
    else compacted.push(...mergeEdits(edits.splice(0)), operation);
  }
  return [...compacted, ...mergeEdits(edits)];
}
