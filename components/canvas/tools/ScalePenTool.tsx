import { useMemo, type ReactElement } from 'react';

import { ScaleLineLengthPanel } from '@/components/canvas/scale/ScaleLineLengthPanel';
import { createScalePenTool } from '@/core/tools/scalePenTool';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function ScalePenOptions(): ReactElement {
  const { openPanel } = useCanvasControls();
  const tool = useMemo(
    () =>
      createScalePenTool({
        onLabelTap: (line) => openPanel(<ScaleLineLengthPanel key={line.id} original={line} />),
      }),
    [openPanel],
  );
  useCanvasTool(tool);
  return <ToolHint text="Drag to draw a dimension. Tap its label to type the exact length." />;
}

export const scalePenTool: CanvasTool = {
  id: 'scalePen',
  label: 'Scale pen',
  icon: 'tape-measure',
  group: 'measure',
  needsScale: true,
  Component: ScalePenOptions,
};
