import { useMemo, type ReactElement } from 'react';

import { NoteEditor } from '@/components/canvas/notes/NoteEditor';
import { createNoteTool } from '@/core/tools/noteTool';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function NoteOptions(): ReactElement {
  const { openPanel } = useCanvasControls();
  const tool = useMemo(
    () =>
      createNoteTool({ onEdit: (note) => openPanel(<NoteEditor key={note.id} original={note} />) }),
    [openPanel],
  );
  useCanvasTool(tool);
  return <ToolHint text="Tap to write or edit a note. Drag from a detail to add a leader." />;
}

export const noteTool: CanvasTool = {
  id: 'note',
  label: 'Note',
  icon: 'format-text',
  group: 'annotate',
  Component: NoteOptions,
};
