import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findElementById } from '@/core/document/elementList';
import { parseName } from '@/core/document/names';
import { createElementEdit } from '@/core/document/operations';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';
import type { Sheet } from '@/types/document';
import type { Fill } from '@/types/fills';

interface FillEditor {
  readonly fill: Fill;
  updateFill(changes: Partial<Fill>): void;
  renameFill(): void;
  deleteFill(): void;
}

function findFill({ layers }: Sheet, fillId: string): { layerId: string; fill: Fill } | null {
  for (const layer of layers) {
    const fill = findElementById(layer.elements, fillId);
    if (fill?.kind === 'fill') return { layerId: layer.id, fill };
  }
  return null;
}

/** Returns null, and closes the panel, once the fill is gone, as after an undo. */
export function useFillEditor(fillId: string): FillEditor | null {
  const { feedback, services } = useApp();
  const { editor } = useCanvasSession();
  const { closePanel } = useCanvasControls();
  const offerUndo = useUndoOffer();
  const found = useCanvasState(useShallow(({ sheet }) => findFill(sheet, fillId)));
  const isMissing = found === null;
  useEffect(() => {
    if (isMissing) closePanel();
  }, [isMissing, closePanel]);
  if (!found) return null;

  const { layerId, fill } = found;
  const updateFill: FillEditor['updateFill'] = (changes) =>
    editor.apply([createElementEdit(layerId, [fill], [{ ...fill, ...changes }])]);
  return {
    fill,
    updateFill,
    renameFill: () =>
      feedback.requestText({
        title: 'Name this area',
        label: 'Area name',
        initialText: fill.name,
        submitLabel: 'Save name',
        onSubmit: (text) => updateFill({ name: text.trim() === '' ? '' : parseName('fill', text) }),
      }),
    deleteFill() {
      editor.apply([createElementEdit(layerId, [fill], [])]);
      services.haptics.play('destructive');
      offerUndo('Deleted the fill.');
    },
  };
}
