import type { ReactElement } from 'react';

import { ColorButton } from '@/components/canvas/color/ColorButton';
import { TOOL_GROUP_LABELS } from '@/components/canvas/tools/CanvasTool';
import { CANVAS_TOOLS } from '@/components/canvas/tools/toolRegistry';
import { useActiveTool } from '@/components/canvas/tools/useActiveTool';
import { useSelectTool } from '@/components/canvas/tools/useSelectTool';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { useCanvasControls, useControlsState } from '@/hooks/canvas/CanvasControls';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

/** A group's button stands for the tool last used in it. A group of one takes that tool's name. */
function GroupButton({ group, label }: { group: string; label: string }): ReactElement | null {
  const { store } = useCanvasControls();
  const activeTool = useActiveTool();
  const selectTool = useSelectTool();
  const { isLocked } = useFeatureGate();
  const lastToolId = useControlsState((state) => state.toolIdsByGroup[group]);
  const tools = CANVAS_TOOLS.filter((tool) => tool.group === group);
  if (tools.length === 0) return null;

  const usableTools = tools.filter((tool) => !isLocked(tool.feature));
  const tool = usableTools.find(({ id }) => id === lastToolId) ?? usableTools.at(0) ?? tools[0];
  const isActive = activeTool.group === group;
  const toggleOptions = (): void =>
    store.setState((state) => ({
      toolId: activeTool.id,
      areOptionsVisible: !state.areOptionsVisible,
    }));
  return (
    <IconButton
      icon={isActive ? activeTool.icon : tool.icon}
      label={tools.length === 1 ? tool.label : label}
      isSelected={isActive}
      isLocked={usableTools.length === 0}
      onPress={isActive ? toggleOptions : () => selectTool(tool)}
    />
  );
}

export function ToolBar({ isVertical }: { isVertical: boolean }): ReactElement {
  return (
    <FloatingBar role="toolbar" aria-label="Tools" isVertical={isVertical}>
      {Object.entries(TOOL_GROUP_LABELS).map(([group, label]) => (
        <GroupButton key={group} group={group} label={label} />
      ))}
      <ColorButton />
    </FloatingBar>
  );
}
