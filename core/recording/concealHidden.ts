import { applyOperation, type Operation } from '@/core/document/operations';
import type { LayerProperties, Sheet, SheetProperties } from '@/types/document';

import type { Recording } from './Recording';

/** What is hidden in `currentSheet`, or was hidden when it last existed in the recording. */
function findHidden(
  { startSheet, steps }: Recording,
  currentSheet: Sheet,
): { layerIds: Set<string>; isUnderlayHidden: boolean } {
  const layerIds = new Set<string>();
  let isUnderlayHidden = false;
  function readVisibility({ layers, underlay }: Sheet): void {
    layers.forEach(({ id, visible }) => (visible ? layerIds.delete(id) : layerIds.add(id)));
    if (underlay) isUnderlayHidden = !underlay.visible;
  }

  let sheet = startSheet;
  readVisibility(sheet);
  for (const operation of steps.flatMap((step) => step.operations)) {
    if (operation.type === 'editElements') continue;
    sheet = applyOperation(sheet, operation);
    readVisibility(sheet);
  }
  readVisibility(currentSheet);
  return { layerIds, isUnderlayHidden };
}

/** Returns `recording` with the layers and the underlay that are hidden now hidden throughout. */
export function concealHidden(recording: Recording, currentSheet: Sheet): Recording {
  const { layerIds, isUnderlayHidden } = findHidden(recording, currentSheet);

  function concealLayer<T extends Partial<LayerProperties>>(layerId: string, properties: T): T {
    return layerIds.has(layerId) ? { ...properties, visible: false } : properties;
  }

  function concealUnderlay<T extends Partial<SheetProperties>>(properties: T): T {
    return isUnderlayHidden && properties.underlay ? { ...properties, underlay: null } : properties;
  }

  function concealOperation(operation: Operation): Operation {
    switch (operation.type) {
      case 'insertLayer':
      case 'removeLayer':
        return { ...operation, layer: concealLayer(operation.layer.id, operation.layer) };
      case 'updateLayer': {
        const { layerId, before, after } = operation;
        return {
          ...operation,
          before: concealLayer(layerId, before),
          after: concealLayer(layerId, after),
        };
      }
      case 'updateSheet': {
        const { before, after } = operation;
        return { ...operation, before: concealUnderlay(before), after: concealUnderlay(after) };
      }
      default:
        return operation;
    }
  }

  const { startSheet, steps } = recording;
  const layers = startSheet.layers.map((layer) => concealLayer(layer.id, layer));
  return {
    startSheet: { ...concealUnderlay(startSheet), layers },
    steps: steps.map((step) => ({ ...step, operations: step.operations.map(concealOperation) })),
  };
}
