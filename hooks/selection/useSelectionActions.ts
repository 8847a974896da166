import { parseName } from '@/core/document/names';
import type { SelectionEditor } from '@/core/selection/SelectionEditor';
import { createStencilContent } from '@/core/stencils/customStencil';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';

/** In screen points. */
const DUPLICATE_OFFSET = 24;

interface SelectionActions {
  duplicateSelection(): void;
  deleteSelection(): void;
  saveAsStencil(): void;
}

export function useSelectionActions(selectionEditor: SelectionEditor): SelectionActions {
  const { library, feedback, services } = useApp();
  const { editor, viewport } = useCanvasSession();
  const offerUndo = useUndoOffer();
  return {
    duplicateSelection: () => selectionEditor.duplicate(DUPLICATE_OFFSET / viewport.get().scale),
    deleteSelection() {
      selectionEditor.delete();
      services.haptics.play('destructive');
      offerUndo('Deleted the selection.');
    },
    saveAsStencil() {
      const selection = selectionEditor.getSelection();
      if (!selection) return;
      feedback.requestText({
        title: 'Save as stencil',
        label: 'Stencil name',
        initialText: '',
        submitLabel: 'Save',
        async onSubmit(text) {
          const name = parseName('stencil', text);
          const content = createStencilContent(selection.elements, editor.sheet);
          await library.putRecord('stencil', { name }, content);
          feedback.showMessage({ text: `Saved “${name}” to My stencils.` });
        },
      });
    },
  };
}
