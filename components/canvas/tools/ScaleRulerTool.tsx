import { useState, type ReactElement } from 'react';

import { createScaleRulerTool } from '@/core/tools/scaleRulerTool';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function ScaleRulerOptions(): ReactElement {
  const [tool] = useState(createScaleRulerTool);
  useCanvasTool(tool);
  return <ToolHint text="Drag between two points to measure. The ruler leaves no ink." />;
}

export const scaleRulerTool: CanvasTool = {
  id: 'scaleRuler',
  label: 'Scale ruler',
  icon: 'ruler',
  group: 'measure',
  needsScale: true,
  Component: ScaleRulerOptions,
};
