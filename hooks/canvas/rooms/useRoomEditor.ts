import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { parseName } from '@/core/document/names';
import { getRoomOutline, type RoomOutline } from '@/core/rooms/outline';
import { addClosingWall, deleteReading, setReading } from '@/core/rooms/roomEdits';
import { createRoomTool } from '@/core/tools/roomTool';
import { getPxPerUnit, MM_PER_UNIT } from '@/core/units/scale';
import { useApp, useSettings } from '@/hooks/app/useApp';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useLayerElement } from '@/hooks/canvas/useLayerElement';
import { useUndoOffer } from '@/hooks/canvas/useUndoOffer';
import type { Room } from '@/types/drafting';
import type { Point, SheetPoint } from '@/types/geometry';
import type { Units } from '@/types/units';

import { useFollowRoom } from './useFollowRoom';

/** On a shorter screen, the panel gives up its padding to leave the drawing visible. */
const MIN_PADDED_HEIGHT = 700;

/** "nextWall" shows the readings once the room is closed. A number is the reading to correct. */
type RoomView = 'nextWall' | 'readings' | 'thickness' | number;

export interface RoomScale {
  readonly scaleRatio: number;
  readonly units: Units;
}

/** Lengths are in the sheet's units. */
export interface RoomEditor extends RoomScale {
  readonly room: Room;
  readonly outline: RoomOutline;
  readonly pxPerUnit: number;
  readonly view: 'reading' | 'readings' | 'thickness';
  /** The reading being corrected, or the number of walls while one is being added. */
  readonly wallIndex: number;
  readonly isCompact: boolean;
  setView(view: RoomView): void;
  moveRoom(start: SheetPoint): void;
  /** Returns false when the layer cannot be edited. */
  saveReading(direction: Point, length: number): boolean;
  removeReading(index: number): void;
  /** Accepts a closing error, or else adds the wall that leads back to the start. */
  closeRoom(): void;
  setThickness(length: number): void;
  requestName(): void;
}

/** Every change is one undo step and is saved at once, so the panel can close at any time. */
export function useRoomEditor(
  original: Room,
  { scaleRatio, units }: RoomScale,
  onOpen: (room: Room) => void,
): RoomEditor {
  const { feedback, settingsStore, services } = useApp();
  const offerUndo = useUndoOffer();
  const { element, saveElement } = useLayerElement(original);
  // A room is on the sheet only while it has a wall.
  const [emptyRoom, setEmptyRoom] = useState<Room>({ ...original, walls: [] });
  const [view, setView] = useState<RoomView>('nextWall');
  const room = element ?? emptyRoom;
  const outline = getRoomOutline(room);
  const pxPerUnit = getPxPerUnit(scaleRatio, units);
  const wallCount = room.walls.length;
  const wallIndex = typeof view === 'number' ? Math.min(view, wallCount) : wallCount;
  const hasReading = wallIndex < wallCount || outline.state !== 'closed';
  const readingView = hasReading ? 'reading' : 'readings';

  const wallThicknessMm = useSettings((settings) => settings.wallThicknessMm);
  useCanvasTool(
    useMemo(
      () => createRoomTool({ wallThicknessMm, onOpen, active: { room, wallIndex } }),
      [wallThicknessMm, onOpen, room, wallIndex],
    ),
  );
  useFollowRoom(room);
  const isCompact = useWindowDimensions().height < MIN_PADDED_HEIGHT;

  function saveRoom(nextRoom: Room): boolean {
    setEmptyRoom({ ...nextRoom, walls: [] });
    return saveElement(nextRoom.walls.length > 0 ? nextRoom : null);
  }

  return {
    room,
    outline,
    scaleRatio,
    units,
    pxPerUnit,
    view: view === 'readings' || view === 'thickness' ? view : readingView,
    wallIndex,
    isCompact,
    setView,
    moveRoom: (start) => void saveRoom({ ...room, start }),
    saveReading(direction, length) {
      if (!saveRoom(setReading(room, wallIndex, direction, length * pxPerUnit))) return false;
      services.haptics.play('snap');
      setView(wallIndex < wallCount ? 'readings' : 'nextWall');
      return true;
    },
    removeReading(index) {
      if (saveRoom(deleteReading(room, index))) offerUndo(`Wall ${index + 1} deleted`);
    },
    closeRoom() {
      const isReturned = outline.state === 'returned';
      saveRoom(isReturned ? { ...room, isErrorAccepted: true } : addClosingWall(room));
    },
    setThickness(length) {
      if (!saveRoom({ ...room, wallThicknessPx: length * pxPerUnit })) return;
      settingsStore.setState({ wallThicknessMm: length * MM_PER_UNIT[units] });
      setView('readings');
    },
    requestName: () =>
      feedback.requestText({
        title: 'Rename room',
        label: 'Name',
        initialText: room.name,
        submitLabel: 'Rename',
        onSubmit: (text) => void saveRoom({ ...room, name: parseName('room', text) }),
      }),
  };
}
