import { useMemo, type ReactElement } from 'react';

import { SelectionBar } from '@/components/canvas/selection/SelectionBar';
import { IconButton } from '@/components/ui/IconButton';
import { createLassoTool } from '@/core/tools/lassoTool';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useClipboard } from '@/hooks/selection/useClipboard';
import { useSelection, useSelectionToolOptions } from '@/hooks/selection/useSelectionEditor';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function LassoOptions(): ReactElement {
  const { requireEditableLayer } = useCanvasSession();
  const options = useSelectionToolOptions();
  const { selectionEditor } = options;
  const selection = useSelection(selectionEditor);
  const { canPaste, pasteClip } = useClipboard(selectionEditor);
  useCanvasTool(
    useMemo(
      () => createLassoTool({ ...options, onMiss: requireEditableLayer }),
      [options, requireEditableLayer],
    ),
  );
  if (selection) return <SelectionBar selectionEditor={selectionEditor} selection={selection} />;
  return (
    <ToolHint text="Draw a loop around what you want, or tap one item.">
      {canPaste && <IconButton icon="content-paste" label="Paste" onPress={pasteClip} />}
    </ToolHint>
  );
}

export const lassoTool: CanvasTool = {
  id: 'lasso',
  label: 'Magic lasso',
  icon: 'lasso',
  group: 'select',
  feature: 'lasso',
  Component: LassoOptions,
};
