import { useCallback, useEffect, type ReactElement } from 'react';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getRoomStatus } from '@/core/rooms/roomStatus';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useRoomEditor, type RoomScale } from '@/hooks/canvas/rooms/useRoomEditor';
import type { Room } from '@/types/drafting';

import { ReadingKeypad } from './ReadingKeypad';
import { ReadingList } from './ReadingList';

interface ScaledRoomPanelProps {
  original: Room;
  scale: RoomScale;
  onOpen: (room: Room) => void;
}

function ScaledRoomPanel({ original, scale, onOpen }: ScaledRoomPanelProps): ReactElement {
  const editor = useRoomEditor(original, scale, onOpen);
  const { room, outline, view, wallIndex } = editor;
  const { confirmDiscard } = useCanvasControls();
  const status = getRoomStatus(outline, scale.scaleRatio, scale.units);
  useAnnouncement(status.text);

  const header = (
    <>
      <AppText role="heading" variant="label" numberOfLines={1}>
        {room.name}
      </AppText>
      <AppText variant="caption" color={status.tone} aria-live="polite">
        {status.text}
      </AppText>
    </>
  );
  const actions = (
    <>
      {outline.state === 'returned' && (
        <Button
          variant="link"
          label="Close room"
          onPress={() => confirmDiscard(editor.closeRoom)}
        />
      )}
      {view !== 'readings' && (
        <IconButton
          icon="format-list-numbered"
          label="Readings"
          onPress={() => confirmDiscard(() => editor.setView('readings'))}
        />
      )}
      {view === 'readings' && outline.state !== 'closed' && (
        <IconButton icon="dialpad" label="Next wall" onPress={() => editor.setView('nextWall')} />
      )}
    </>
  );
  return (
    <Panel title="Measure a room" header={header} actions={actions}>
      {view === 'reading' && (
        <ReadingKeypad key={wallIndex < room.walls.length ? wallIndex : 'next'} editor={editor} />
      )}
      {view === 'readings' && <ReadingList editor={editor} />}
      {view === 'thickness' && (
        <LengthKeypad
          label="Wall thickness, outward from the readings"
          units={scale.units}
          currentValue={room.wallThicknessPx / editor.pxPerUnit}
          submitLabel="Set thickness"
          onSubmit={editor.setThickness}
        />
      )}
    </Panel>
  );
}

/** Measures `original`, and closes if an undo takes the sheet's scale away. */
export function RoomPanel({ original }: { original: Room }): ReactElement | null {
  const { openPanel, discardPanel } = useCanvasControls();
  const { scaleRatio, units } = useSheetScale();
  const openRoom = useCallback(
    (room: Room) => openPanel(<RoomPanel key={room.id} original={room} />),
    [openPanel],
  );

  useEffect(() => {
    if (scaleRatio === null) discardPanel();
  }, [scaleRatio, discardPanel]);

  if (scaleRatio === null) return null;
  return <ScaledRoomPanel original={original} scale={{ scaleRatio, units }} onOpen={openRoom} />;
}
