import { createLayerUpdate, getLayer } from '@/core/document/operations';
import type { SheetEditor } from '@/core/document/SheetEditor';
import type { Feedback } from '@/storage/feedback/feedbackStore';

/** Returns whether the layer can be edited. If not, tells the user why and offers the fix. */
export function requireEditableLayer(
  editor: SheetEditor,
  layerId: string,
  feedback: Feedback,
): boolean {
  const { name, visible, locked } = getLayer(editor.sheet, layerId);
  if (visible && !locked) return true;
  feedback.showMessage({
    text: `“${name}” is ${visible ? 'locked' : 'hidden'}, so it can't be edited.`,
    action: {
      label: visible ? 'Unlock' : 'Show',
      onPress() {
        const layer = editor.sheet.layers.find((candidate) => candidate.id === layerId);
        const changes = visible ? { locked: false } : { visible: true };
        if (layer) editor.apply([createLayerUpdate(layer, changes)]);
      },
    },
  });
  return false;
}
