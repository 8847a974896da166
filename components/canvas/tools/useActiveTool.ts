import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import type { CanvasTool } from './CanvasTool';
import { penTool } from './PenTool';
import { CANVAS_TOOLS } from './toolRegistry';

/** The chosen tool, or the pen while the tier rules that tool out. */
export function useActiveTool(): CanvasTool {
  const toolId = useControlsState((state) => state.toolId);
  const { isLocked } = useFeatureGate();
  const tool = CANVAS_TOOLS.find(({ id }) => id === toolId);
  return tool && !isLocked(tool.feature) ? tool : penTool;
}
