import { COLORS } from '@/constants/theme';
import { getNumberedName } from '@/core/document/defaultNames';
import { flattenPoints, getDistance } from '@/core/geometry/points';
import { getWindingNumber } from '@/core/geometry/polygon';
import { getRoomOutline } from '@/core/rooms/outline';
import { Snapper } from '@/core/snapping/Snapper';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import type { Room } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import { createElementBase, findNearbyElements, findTouchedElement } from './activeLayer';
import { createOverlayLine, getHandlePrimitives, TAP_DISTANCE } from './overlays';
import type { Tool, ToolContext } from './Tool';

const METRIC_WALL_THICKNESS_MM = 150;
/** 4 1/2": a 2 × 4 stud with board on both sides. */
const IMPERIAL_WALL_THICKNESS_MM = 114.3;

export interface RoomToolOptions {
  /** Null chooses a usual thickness for the sheet's units. */
  readonly wallThicknessMm: number | null;
  /** Called with the room that was tapped, or a new one that has no walls and is not on the sheet. */
  readonly onOpen: (room: Room) => void;
  /** The room being measured, and the index of the reading being entered or corrected. */
  readonly active?: { readonly room: Room; readonly wallIndex: number };
}

/** A size that is legible when a whole room fits on a phone. */
function getTextSizeMm(scaleRatio: number): number {
  if (scaleRatio > 75) return 2.5;
  return scaleRatio > 35 ? 3.5 : 5;
}

function createRoom(
  start: SheetPoint,
  options: RoomToolOptions,
  context: ToolContext,
): Room | null {
  const { scaleRatio, units, layers } = context.editor.sheet;
  if (scaleRatio === null) return null;
  const rooms = layers.flatMap((layer) => layer.elements.flat()).filter((it) => it.kind === 'room');
  const usualThicknessMm = isImperial(units)
    ? IMPERIAL_WALL_THICKNESS_MM
    : METRIC_WALL_THICKNESS_MM;
  return {
    kind: 'room',
    ...createElementBase(context),
    name: getNumberedName('Room', rooms),
    start,
    walls: [],
    wallThicknessPx: (options.wallThicknessMm ?? usualThicknessMm) * getPxPerUnit(scaleRatio, 'mm'),
    textSizeMm: getTextSizeMm(scaleRatio),
    isErrorAccepted: false,
  };
}

function findRoomAround(point: SheetPoint, context: ToolContext): Room | undefined {
  return findNearbyElements('room', point, context).find(
    (room) => getWindingNumber(flattenPoints(getRoomOutline(room).corners), point) !== 0,
  );
}

/** Highlights the wall being corrected, or else the corner that the next wall starts from. */
function getActiveOverlay({ active }: RoomToolOptions, zoom: number): Primitive[] {
  if (!active) return [];
  const { corners, state } = getRoomOutline(active.room);
  const face = corners.slice(active.wallIndex, active.wallIndex + 2);
  if (face.length === 2) {
    return [createOverlayLine([flattenPoints(face)], 5 / zoom, COLORS.measurement)];
  }
  if (state === 'closed') return [];
  const end = corners[corners.length - 1];
  const gap = createOverlayLine([flattenPoints([end, corners[0]])], 1 / zoom);
  return [{ ...gap, dashPx: [4 / zoom, 5 / zoom] }, ...getHandlePrimitives(end, zoom)];
}

/** A tap on a room reopens it. Any other touch puts the first corner of a new room where it lifts. */
export function createRoomTool(options: RoomToolOptions): Tool {
  let gesture: { snapper: Snapper; downPoint: SheetPoint; corner: SheetPoint } | null = null;

  function findTappedRoom(
    point: SheetPoint,
    isSnapped: boolean,
    context: ToolContext,
  ): Room | null {
    const room = findTouchedElement('room', point, context) ?? findRoomAround(point, context);
    // A corner of a finished room is where its neighbor starts.
    return room && !(isSnapped && getRoomOutline(room).state === 'closed') ? room : null;
  }

  return {
    editsActiveLayer: true,
    pointerDown(point, context) {
      const snapper = new Snapper(context);
      gesture = { snapper, downPoint: point, corner: snapper.snapPoint(point) };
    },
    pointerMove(point) {
      if (gesture) gesture.corner = gesture.snapper.snapPoint(point);
    },
    pointerUp(point, context) {
      if (!gesture) return;
      const { snapper, downPoint } = gesture;
      gesture = null;
      const corner = snapper.snapPoint(point);
      const isTap = getDistance(downPoint, point) * context.zoom <= TAP_DISTANCE;
      const tapped = isTap ? findTappedRoom(point, snapper.kind === 'point', context) : null;
      const active = options.active?.room;
      // A stray touch must not interrupt a room that is half measured.
      if (active && active.walls.length > 0 && getRoomOutline(active).state !== 'closed') return;
      const room = tapped ?? createRoom(corner, options, context);
      if (room) options.onOpen(room);
    },
    cancel() {
      gesture = null;
    },
    getPreview: ({ zoom }) => ({
      overlay: getActiveOverlay(options, zoom),
      marker: gesture?.snapper.getMarker(),
      magnifierPoint: gesture?.corner,
    }),
  };
}
