import { useMemo, type ReactElement } from 'react';

import { RoomPanel } from '@/components/canvas/rooms/RoomPanel';
import { createRoomTool } from '@/core/tools/roomTool';
import { useSettings } from '@/hooks/app/useApp';
import { useIsPanelOpen } from '@/hooks/canvas/CanvasControls';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useToolPanel } from '@/hooks/canvas/useToolPanel';
import type { Room } from '@/types/drafting';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function RoomOptions(): ReactElement | null {
  const openPanel = useToolPanel();
  const wallThicknessMm = useSettings((settings) => settings.wallThicknessMm);
  const tool = useMemo(() => {
    const onOpen = (room: Room): void => openPanel(<RoomPanel key={room.id} original={room} />);
    return createRoomTool({ wallThicknessMm, onOpen });
  }, [wallThicknessMm, openPanel]);
  useCanvasTool(tool);
  const isMeasuring = useIsPanelOpen(RoomPanel);
  return isMeasuring ? null : <ToolHint text="Tap the first corner, or a room to edit it." />;
}

export const roomTool: CanvasTool = {
  id: 'room',
  label: 'Measure a room',
  icon: 'floor-plan',
  group: 'measure',
  needsScale: true,
  Component: RoomOptions,
};
