import { useMemo, useState, type ReactElement } from 'react';

import { FillButtons } from '@/components/canvas/fills/FillButtons';
import { FillPanel } from '@/components/canvas/fills/FillPanel';
import { IconButton } from '@/components/ui/IconButton';
import { hasFeature } from '@/core/tiers/tiers';
import { createOutlineFillTool } from '@/core/tools/outlineFillTool';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function OutlineFillOptions(): ReactElement {
  const { settingsStore, entitlementStore } = useApp();
  const { openPanel } = useCanvasControls();
  const { refreshPreview } = useCanvasSession();
  const [cornerCount, setCornerCount] = useState(0);
  const tool = useMemo(
    () =>
      createOutlineFillTool({
        getHatch: () =>
          hasFeature(entitlementStore.getState().tier, 'hatches')
            ? settingsStore.getState().fillHatch
            : null,
        onFillTap: ({ id }) => openPanel(<FillPanel key={id} fillId={id} />),
        onCornerCountChange: setCornerCount,
      }),
    [settingsStore, entitlementStore, openPanel],
  );
  useCanvasTool(tool);

  function removeLastCorner(): void {
    tool.removeLastCorner();
    refreshPreview();
  }

  if (cornerCount === 0) {
    return (
      <ToolHint text="Draw an outline, or tap its corners.">
        <FillButtons />
      </ToolHint>
    );
  }
  return (
    <ToolHint text={cornerCount < 3 ? 'Tap the next corner.' : 'Tap the first corner to finish.'}>
      <IconButton icon="backspace-outline" label="Remove last corner" onPress={removeLastCorner} />
    </ToolHint>
  );
}

export const outlineFillTool: CanvasTool = {
  id: 'outlineFill',
  label: 'Outline fill',
  icon: 'format-color-fill',
  group: 'fill',
  Component: OutlineFillOptions,
};
