'worklet';

import { scheduleOnRN } from 'react-native-worklets';

import { getDistance } from '@/core/geometry/points';
import { isSnapEntered } from '@/core/geometry/angles';
import {
  formatConstrainedStroke,
  getConstrainedPoint,
  getConstrainedValues,
  moveConstrainedStroke,
  startConstrainedStroke,
  type ConstrainedStroke,
} from '@/core/guides/constrainedStroke';
import { getInstrumentGuide } from '@/core/guides/instrumentGuide';
import { getPerspectiveStrokeGuide } from '@/core/guides/perspectiveAxes';
import { straightenStroke } from '@/core/guides/straightenStroke';
import type { FrameState } from '@/hooks/canvas/frameState';
import type { LiveStroke } from '@/rendering/frame/liveStroke';
import type { SheetPoint } from '@/types/geometry';

import { getActiveGuides, type GuideEventHandler } from './guideState';

/** A hold is counted in ticks, not by the clock, so that a stalled frame is not taken for one. */
const HOLD_TICK_MS = 100;
const HOLD_TICK_COUNT = 6;
/** In screen points: a hand at rest stays within this distance. */
const HOLD_TOLERANCE = 4;

/** How the stroke under the pointer is guided. Changed in place. */
export interface StrokeGuidance {
  readonly stroke: LiveStroke;
  /** Null while the stroke is freehand. */
  constrained: ConstrainedStroke | null;
  /** Where the pointer came to rest. */
  holdPoint: SheetPoint;
  /** The ticks left until the stroke straightens. No timer runs at 0. */
  remainingTickCount: number;
}

function showConstrainedStroke(
  state: FrameState,
  stroke: LiveStroke,
  constrained: ConstrainedStroke,
): void {
  stroke.exactValues = getConstrainedValues(
    constrained,
    Math.max(0, Date.now() - stroke.input.startTimeMs),
  );
  const text = formatConstrainedStroke(constrained, state.guides.settings.get().scale);
  state.guides.readout.set(
    text === null ? null : { text, point: getConstrainedPoint(constrained, 0.5) },
  );
}

/** An instrument's edge takes precedence over perspective assist. */
export function startGuidance(
  state: FrameState,
  stroke: LiveStroke,
  point: SheetPoint,
): StrokeGuidance {
  const { instrument, perspective, scale } = getActiveGuides(state.guides);
  const { zoom } = stroke.input;
  const guide =
    (instrument && getInstrumentGuide(instrument, point, zoom, scale)) ??
    (perspective && getPerspectiveStrokeGuide(perspective, point));
  const constrained = guide && startConstrainedStroke(guide, point, zoom);
  state.guides.readout.set(null);
  if (constrained) showConstrainedStroke(state, stroke, constrained);
  return { stroke, constrained, holdPoint: point, remainingTickCount: 0 };
}

function scheduleHoldTick(
  state: FrameState,
  guidance: StrokeGuidance,
  onEvent: GuideEventHandler,
): void {
  setTimeout(() => {
    if (state.gesture.get().guidance !== guidance) return;
    guidance.remainingTickCount -= 1;
    if (guidance.remainingTickCount > 0) return scheduleHoldTick(state, guidance, onEvent);
    guidance.constrained = straightenStroke(guidance.stroke.input);
    if (!guidance.constrained) return;
    showConstrainedStroke(state, guidance.stroke, guidance.constrained);
    state.liveStrokes.modify();
    scheduleOnRN(onEvent, { type: 'snap' });
  }, HOLD_TICK_MS);
}

/** Moves the end of a constrained stroke to `point`, or restarts the wait for a hold. */
export function moveGuidance(
  state: FrameState,
  guidance: StrokeGuidance,
  point: SheetPoint,
  onEvent: GuideEventHandler,
): void {
  const { stroke, constrained } = guidance;
  if (constrained) {
    const previousRadians = constrained.angleRadians;
    moveConstrainedStroke(constrained, point);
    showConstrainedStroke(state, stroke, constrained);
    const { constraint, angleRadians } = constrained;
    if (constraint.type === 'line') return;
    const zero = constraint.type === 'ray' ? (constraint.zeroRadians ?? 0) : 0;
    if (isSnapEntered(previousRadians - zero, angleRadians - zero))
      scheduleOnRN(onEvent, { type: 'snap' });
  } else if (getDistance(guidance.holdPoint, point) * stroke.input.zoom > HOLD_TOLERANCE) {
    if (guidance.remainingTickCount === 0) scheduleHoldTick(state, guidance, onEvent);
    guidance.holdPoint = point;
    guidance.remainingTickCount = HOLD_TICK_COUNT;
  }
}
