import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FillButtons } from '@/components/canvas/fills/FillButtons';
import { FillPanel } from '@/components/canvas/fills/FillPanel';
import { GapPanel } from '@/components/canvas/fills/GapPanel';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS } from '@/constants/theme';
import { createSmartFillTool } from '@/core/tools/smartFillTool';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useSmartFill } from '@/hooks/fills/useSmartFill';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function SmartFillOptions(): ReactElement {
  const { openPanel, togglePanel } = useCanvasControls();
  const { isSearching, fillRegions, cancelSearch } = useSmartFill();
  const tool = useMemo(
    () =>
      createSmartFillTool({
        onRegionsChosen: fillRegions,
        onFillTap: ({ id }) => openPanel(<FillPanel key={id} fillId={id} />),
      }),
    [fillRegions, openPanel],
  );
  useCanvasTool(tool);

  if (isSearching) {
    return (
      <ToolHint text="Finding the edges…">
        <ActivityIndicator aria-label="Finding the edges" color={COLORS.link} />
        <IconButton icon="close" label="Cancel fill" onPress={cancelSearch} />
      </ToolHint>
    );
  }
  return (
    <ToolHint text="Tap inside a room.">
      <IconButton
        icon="arrow-expand-horizontal"
        label="Gap tolerance"
        onPress={() => togglePanel(<GapPanel />)}
      />
      <FillButtons />
    </ToolHint>
  );
}

export const smartFillTool: CanvasTool = {
  id: 'smartFill',
  label: 'Smart fill',
  icon: 'auto-fix',
  group: 'fill',
  feature: 'smartFill',
  Component: SmartFillOptions,
};
