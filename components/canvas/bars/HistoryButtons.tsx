import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';

// Separate components, so that an edit renders only the button whose state it changes.

export function UndoButton(): ReactElement {
  const { editor } = useCanvasSession();
  const canUndo = useCanvasState((state) => state.canUndo);
  return (
    <IconButton
      icon="undo-variant"
      label="Undo"
      isDisabled={!canUndo}
      onPress={() => editor.undo()}
    />
  );
}

export function RedoButton(): ReactElement {
  const { editor } = useCanvasSession();
  const canRedo = useCanvasState((state) => state.canRedo);
  return (
    <IconButton
      icon="redo-variant"
      label="Redo"
      isDisabled={!canRedo}
      onPress={() => editor.redo()}
    />
  );
}
