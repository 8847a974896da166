import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { createUnderlayTool } from '@/core/tools/underlayTool';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useUpdateUnderlay } from '@/hooks/canvas/useUpdateUnderlay';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function UnderlayOptions(): ReactElement {
  const { resetTool } = useCanvasControls();
  const updateUnderlay = useUpdateUnderlay();
  const hasScale = useCanvasState(({ sheet }) => sheet.scaleRatio !== null);
  const isMovable = useCanvasState(
    ({ sheet: { underlay } }) => underlay?.visible && !underlay.locked,
  );
  const [tool] = useState(createUnderlayTool);
  useCanvasTool(tool);

  useEffect(() => {
    if (!isMovable) resetTool();
  }, [isMovable, resetTool]);

  return (
    <ToolHint
      text={`Drag to move the underlay. Use the handles to ${hasScale ? 'rotate' : 'rotate or resize'} it.`}
    >
      <Button variant="link" label="Done" onPress={() => updateUnderlay({ locked: true })} />
    </ToolHint>
  );
}

export const underlayTool: CanvasTool = {
  id: 'underlay',
  label: 'Adjust position',
  icon: 'cursor-move',
  group: null,
  Component: UnderlayOptions,
};
