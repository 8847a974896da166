import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import { useCanvasControls, useIsPanelOpen } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import type { CanvasTool } from './CanvasTool';

/** Returns the function that activates a tool, through Upgrade or Scale setup where it needs them. */
export function useSelectTool(): (tool: CanvasTool) => void {
  const { editor } = useCanvasSession();
  const controls = useCanvasControls();
  const { requireFeature } = useFeatureGate();
  const isScalePanelOpen = useIsPanelOpen(ScalePanel);

  function activateTool({ id, group, needsScale }: CanvasTool): void {
    controls.store.setState(({ toolIdsByGroup }) => ({
      toolId: id,
      toolIdsByGroup: group ? { ...toolIdsByGroup, [group]: id } : toolIdsByGroup,
      areOptionsVisible: true,
    }));
    if (needsScale && editor.sheet.scaleRatio === null) controls.openPanel(<ScalePanel />);
    // Calibrate has a tool of its own, which the chosen one replaces.
    else if (isScalePanelOpen) controls.closePanel();
  }

  return (tool) => {
    if (!requireFeature(tool.feature)) return;
    // Another tool closes the active tool's panel.
    if (tool.id === controls.store.getState().toolId) activateTool(tool);
    else controls.confirmDiscard(() => activateTool(tool));
  };
}
