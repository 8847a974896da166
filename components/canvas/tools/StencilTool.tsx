import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import { SelectionBar } from '@/components/canvas/selection/SelectionBar';
import { StencilPanel } from '@/components/canvas/stencils/StencilPanel';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createStencilTool } from '@/core/tools/stencilTool';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useToolPanel } from '@/hooks/canvas/useToolPanel';
import { useSelection, useSelectionToolOptions } from '@/hooks/selection/useSelectionEditor';
import type { Stencil } from '@/types/stencils';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function StencilOptions(): ReactElement {
  const { feedback } = useApp();
  const { editor, requireEditableLayer } = useCanvasSession();
  const { openPanel } = useCanvasControls();
  const openToolPanel = useToolPanel();
  const options = useSelectionToolOptions();
  const { selectionEditor } = options;
  const selection = useSelection(selectionEditor);
  const [stencil, setStencil] = useState<Stencil | null>(null);
  const lastCategoryLabel = useRef<string | null>(null);

  const openLibrary = useCallback(() => {
    function chooseStencil(chosen: Stencil, categoryLabel: string | null): void {
      lastCategoryLabel.current = categoryLabel;
      selectionEditor.select([]);
      setStencil(chosen);
    }
    openToolPanel(
      <StencilPanel initialCategoryLabel={lastCategoryLabel.current} onChoose={chooseStencil} />,
    );
  }, [openToolPanel, selectionEditor]);

  useEffect(() => openLibrary(), [openLibrary]);

  const tool = useMemo(() => {
    function canPlace({ name, artwork }: Stencil): boolean {
      if (artwork.scaleRatio === null || editor.sheet.scaleRatio !== null) {
        return requireEditableLayer();
      }
      feedback.showMessage({ text: `Set the scale to place “${name}” at its real size.` });
      openPanel(<ScalePanel />);
      return false;
    }
    return createStencilTool({ ...options, stencil, canPlace });
  }, [options, stencil, editor, feedback, openPanel, requireEditableLayer]);
  useCanvasTool(tool);

  if (selection) {
    return (
      <SelectionBar
        selectionEditor={selectionEditor}
        selection={selection}
        toolButton={<IconButton icon="view-grid-outline" label="Library" onPress={openLibrary} />}
      />
    );
  }
  const hint = stencil
    ? `Tap or drag on the sheet to place “${stencil.name}”.`
    : 'Choose a stencil, or tap a placed one to adjust it.';
  return (
    <ToolHint text={hint}>
      <Button variant="secondary" icon="view-grid-outline" label="Library" onPress={openLibrary} />
    </ToolHint>
  );
}

export const stencilTool: CanvasTool = {
  id: 'stencil',
  label: 'Stencils',
  icon: 'sofa-outline',
  group: 'stencil',
  feature: 'stencils',
  Component: StencilOptions,
};
