'worklet';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { getDistance } from '@/core/geometry/points';
import { getSheetPoint } from '@/core/viewport/viewport';
import type { PerspectiveGuide } from '@/types/document';
import type { ScreenPoint, Viewport } from '@/types/geometry';

import type { ActiveGuides } from './ActiveGuides';
import type { Instrument } from './Instrument';
import { getBodyDepth, getControlPoints, getLocalPoint } from './instrumentShape';
import { getPerspectiveHandles, type PerspectiveHandle } from './perspectiveHandles';

/** In screen points: a pointer that can draw does so this far inside an instrument's edge. */
const DRAWING_MARGIN = 9;

/** The part of a guide under a pointer, with that guide as it was then. */
export type GrabTarget =
  | { readonly part: 'body' | 'turn' | 'close'; readonly instrument: Instrument }
  | {
      readonly part: 'perspective';
      readonly guide: PerspectiveGuide;
      readonly handle: PerspectiveHandle;
    };

export function findGrabTarget(
  { instrument, perspective, hasPerspectiveHandles, area }: ActiveGuides,
  viewport: Viewport,
  point: ScreenPoint,
  canDraw: boolean,
): GrabTarget | null {
  const reach = TOUCH_TARGET_SIZE / 2;
  if (perspective && hasPerspectiveHandles) {
    const handles = getPerspectiveHandles(perspective, viewport, area);
    const handle = handles.find((candidate) => getDistance(candidate.point, point) <= reach);
    if (handle) return { part: 'perspective', guide: perspective, handle };
  }
  if (!instrument) return null;
  const local = getLocalPoint(instrument, getSheetPoint(viewport, point), viewport.scale);
  if (getBodyDepth(instrument, local) < (canDraw ? DRAWING_MARGIN : 0)) return null;
  const { turn, close } = getControlPoints(instrument);
  if (getDistance(turn, local) <= reach) return { part: 'turn', instrument };
  return { part: getDistance(close, local) <= reach ? 'close' : 'body', instrument };
}
