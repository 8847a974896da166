import { useEffect, useEffectEvent } from 'react';

import { PX_PER_MM } from '@/constants/sheet';
import { expandBounds, getPointBounds, uniteBounds } from '@/core/geometry/bounds';
import { interpolatePoint } from '@/core/geometry/points';
import { getRoomOutline } from '@/core/rooms/outline';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import type { Room } from '@/types/drafting';

// In ems of the room's text: the space for its dimensions, and half of the least area shown.
const MARGIN_EM = 3.2;
const MIN_HALF_EXTENT_EM = 11;

/** Keeps the whole outline, with its dimensions, in the part of the screen that the panel leaves. */
export function useFollowRoom(room: Room): void {
  const session = useCanvasSession();
  const panelInsets = useControlsState((state) => state.panelInsets);
  const { groupRailInsets, margins, form } = useCanvasLayout();

  // Not run for new bar insets: until the panel is measured again, its insets belong to the old ones.
  const showRoom = useEffectEvent(() => {
    if (!panelInsets) return;
    const emPx = room.textSizeMm * PX_PER_MM;
    const bounds = getPointBounds(getRoomOutline(room).corners);
    const { minX, minY, maxX, maxY } = bounds;
    const center = interpolatePoint({ x: minX, y: minY }, { x: maxX, y: maxY }, 0.5);
    const shown = uniteBounds(
      expandBounds(bounds, room.wallThicknessPx + MARGIN_EM * emPx),
      expandBounds(getPointBounds([center]), MIN_HALF_EXTENT_EM * emPx),
    );
    const insets = form === 'portrait' ? { ...margins, top: groupRailInsets.top } : groupRailInsets;
    session.showBounds(shown, { ...insets, ...panelInsets });
  });
  useEffect(() => showRoom(), [room, panelInsets]);
}
