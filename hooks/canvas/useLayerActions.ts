import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  mergeLayerDown,
  moveLayer,
} from '@/core/document/layerCommands';
import { getCopyName, parseName } from '@/core/document/names';
import { createLayerUpdate, getLayer, type Operation } from '@/core/document/operations';
import { useApp } from '@/hooks/app/useApp';
import type { Layer, LayerProperties } from '@/types/document';

import { useCanvasSession } from './CanvasSession';
import { useUndoOffer } from './useUndoOffer';

interface LayerActions {
  selectLayer(layerId: string): void;
  addLayer(): void;
  updateLayer(layerId: string, changes: Partial<LayerProperties>): void;
  renameLayer(layer: Layer): void;
  duplicateLayer(layer: Layer): void;
  deleteLayer(layer: Layer): void;
  mergeLayerDown(layerId: string): void;
  /** `toIndex` counts from the bottom layer. */
  moveLayer(layerId: string, toIndex: number): void;
}

/** Each change is one undo step. A refused one says why. */
export function useLayerActions(): LayerActions {
  const { feedback, services } = useApp();
  const { editor, store } = useCanvasSession();
  const offerUndo = useUndoOffer();
  const selectLayer: LayerActions['selectLayer'] = (activeLayerId) =>
    store.setState({ activeLayerId });
  const updateLayer: LayerActions['updateLayer'] = (layerId, changes) =>
    editor.apply([createLayerUpdate(getLayer(editor.sheet, layerId), changes)]);

  function insertLayer({ layerId, operations }: ReturnType<typeof addLayer>): void {
    editor.apply(operations);
    selectLayer(layerId);
  }

  function removeLayer(createOperations: () => Operation[], text: string): void {
    try {
      editor.apply(createOperations());
      services.haptics.play('destructive');
      offerUndo(text);
    } catch (error) {
      feedback.showError(error, "Couldn't change the layers.");
    }
  }

  return {
    selectLayer,
    updateLayer,
    addLayer: () => insertLayer(addLayer(editor.sheet, store.getState().activeLayerId)),
    renameLayer: ({ id, name }) =>
      feedback.requestText({
        title: 'Rename layer',
        label: 'Layer name',
        initialText: name,
        submitLabel: 'Rename',
        onSubmit: (text) => updateLayer(id, { name: parseName('layer', text) }),
      }),
    duplicateLayer({ id, name }) {
      const names = editor.sheet.layers.map((layer) => layer.name);
      insertLayer(duplicateLayer(editor.sheet, id, getCopyName('layer', name, names)));
    },
    deleteLayer: ({ id, name }) =>
      removeLayer(() => deleteLayer(editor.sheet, id), `Deleted “${name}”.`),
    mergeLayerDown: (layerId) =>
      removeLayer(() => mergeLayerDown(editor.sheet, layerId), 'Layers merged.'),
    moveLayer(layerId, toIndex) {
      editor.apply(moveLayer(editor.sheet, layerId, toIndex));
      services.haptics.play('reorder');
    },
  };
}
