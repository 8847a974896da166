import { useCallback, useMemo, type ReactElement } from 'react';

import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import { Button } from '@/components/ui/Button';
import { createTapTool } from '@/core/tools/tapTool';
import { useCanvasControls, useIsPanelOpen } from '@/hooks/canvas/CanvasControls';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';

import { ToolHint } from './ToolOptions';

function ScaleRequiredHint(): ReactElement {
  const { openPanel } = useCanvasControls();
  const openScaleSetup = useCallback(() => openPanel(<ScalePanel />), [openPanel]);
  useCanvasTool(useMemo(() => createTapTool(openScaleSetup), [openScaleSetup]));
  return (
    <ToolHint text="This sheet has no scale yet.">
      <Button variant="link" label="Set a scale" onPress={openScaleSetup} />
    </ToolHint>
  );
}

/**
 * Replaces a measuring tool on a sheet that is not to scale, so that the rest of its group stays
 * reachable. While Scale setup is open, the gestures belong to that panel.
 */
export function ScaleRequired(): ReactElement | null {
  return useIsPanelOpen(ScalePanel) ? null : <ScaleRequiredHint />;
}
