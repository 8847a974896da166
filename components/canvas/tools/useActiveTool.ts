import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import type { CanvasTool } from './CanvasTool';
import { penTool } from './PenTool';
import { CANVAS_TOOLS } from './toolRegistry';

/** The chosen tool, or the pen while the tier or a missing scale rules that tool out. */
export function useActiveTool(): CanvasTool {
  const toolId = useControlsState((state) => state.toolId);
  const hasScale = useCanvasState((state) => state.sheet.scaleRatio !== null);
  const { isLocked } = useFeatureGate();
  const tool = CANVAS_TOOLS.find(({ id }) => id === toolId);
  return tool && !isLocked(tool.feature) && (hasScale || !tool.needsScale) ? tool : penTool;
}
