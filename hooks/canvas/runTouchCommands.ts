'worklet';

import { scheduleOnRN } from 'react-native-worklets';

import { MAX_STROKE_POINT_COUNT, POINT_STRIDE } from '@/constants/sheet';
import { getDistance } from '@/core/geometry/points';
import type { TouchCommand } from '@/core/input/touchRouter';
import { getStrokeValues, startStrokeInput, type PointerSample } from '@/core/pens/strokeInput';
import { followFingers, getSheetPoint } from '@/core/viewport/viewport';
import {
  createLiveStroke,
  extendLiveStroke,
  type LivePen,
  type LiveStroke,
} from '@/rendering/frame/liveStroke';
import type { PenStyle } from '@/types/elements';
import type { ScreenPoint, SheetPoint } from '@/types/geometry';

import { removeLiveStrokes, type FrameState } from './frameState';
import { releaseReadout, type GuideEvent } from './guides/guideState';
import { moveGuidance, startGuidance } from './guides/guideStroke';

/** Leaves room for the points that one more sample can add. */
const SPLIT_POINT_COUNT = MAX_STROKE_POINT_COUNT - 32;

/** What the UI thread tells the JavaScript thread. */
export type CanvasEvent =
  | GuideEvent
  | { readonly type: 'pointerDown' | 'pointerMove' | 'pointerUp'; readonly point: SheetPoint }
  | { readonly type: 'pointerCancel' | 'undo' | 'redo' | 'stylusDetected' }
  | {
      readonly type: 'stroke';
      readonly serial: number;
      readonly style: PenStyle;
      readonly values: number[];
    };

export type CanvasEventHandler = (event: CanvasEvent) => void;

function getSample(state: FrameState, point: ScreenPoint): PointerSample {
  const { x, y } = getSheetPoint(state.viewport.get(), point);
  return { x, y, timeMs: Date.now(), force: state.gesture.get().force };
}

function startStroke(state: FrameState, pen: LivePen, sample: PointerSample): void {
  const gesture = state.gesture.get();
  gesture.strokeCount += 1;
  const input = startStrokeInput(pen.style, state.viewport.get().scale, sample);
  const stroke = createLiveStroke(gesture.strokeCount, pen, input);
  gesture.guidance = startGuidance(state, stroke, sample);
  state.liveStrokes.set([...state.liveStrokes.get(), stroke]);
}

function finishStroke(state: FrameState, stroke: LiveStroke, onEvent: CanvasEventHandler): void {
  const { serial, input, exactValues } = stroke;
  state.gesture.get().guidance = null;
  scheduleOnRN(onEvent, {
    type: 'stroke',
    serial,
    style: input.style,
    values: exactValues ?? getStrokeValues(input),
  });
  const text = releaseReadout(state.guides);
  if (text) scheduleOnRN(onEvent, { type: 'readout', text });
}

function startDrawing(state: FrameState, point: ScreenPoint, onEvent: CanvasEventHandler): void {
  const { freehandPen } = state.inputSettings.get();
  if (freehandPen) return startStroke(state, freehandPen, getSample(state, point));
  scheduleOnRN(onEvent, { type: 'pointerDown', point: getSheetPoint(state.viewport.get(), point) });
}

function continueDrawing(
  state: FrameState,
  point: ScreenPoint,
  isEnd: boolean,
  onEvent: CanvasEventHandler,
): void {
  const { guidance } = state.gesture.get();
  if (!guidance) {
    const type = isEnd ? 'pointerUp' : 'pointerMove';
    return scheduleOnRN(onEvent, { type, point: getSheetPoint(state.viewport.get(), point) });
  }
  const sample = getSample(state, point);
  const { stroke } = guidance;
  // A lift at the last position changes nothing on screen, so the next frame is the committed one.
  if (isEnd && !guidance.constrained && getDistance(stroke.input.tip, sample) === 0) {
    return finishStroke(state, stroke, onEvent);
  }
  if (!guidance.constrained) extendLiveStroke(stroke, sample);
  moveGuidance(state, guidance, sample, onEvent);
  state.liveStrokes.modify();
  const isFull = stroke.input.values.length / POINT_STRIDE >= SPLIT_POINT_COUNT;
  if (isEnd || isFull) finishStroke(state, stroke, onEvent);
  if (!isEnd && isFull) startStroke(state, stroke.pen, sample);
}

function cancelDrawing(state: FrameState, onEvent: CanvasEventHandler): void {
  const gesture = state.gesture.get();
  const { guidance } = gesture;
  if (!guidance) return scheduleOnRN(onEvent, { type: 'pointerCancel' });
  removeLiveStrokes(state, (stroke) => stroke === guidance.stroke);
  gesture.guidance = null;
  state.guides.readout.set(null);
}

/** Freehand ink and the viewport change here on the UI thread; the rest goes to `onEvent`. */
export function runTouchCommands(
  state: FrameState,
  commands: readonly TouchCommand[],
  onEvent: CanvasEventHandler,
): void {
  for (const command of commands) {
    switch (command.type) {
      case 'drawStart':
        startDrawing(state, command.point, onEvent);
        break;
      case 'drawMove':
      case 'drawEnd':
        continueDrawing(state, command.point, command.type === 'drawEnd', onEvent);
        break;
      case 'drawCancel':
        cancelDrawing(state, onEvent);
        break;
      case 'navigate': {
        const { isRotationLocked } = state.inputSettings.get();
        const { from, to } = command;
        state.viewport.set(followFingers(state.viewport.get(), from, to, isRotationLocked));
        break;
      }
      case 'undo':
      case 'redo':
        scheduleOnRN(onEvent, { type: command.type });
    }
  }
  // The JavaScript thread reads a cached copy of a value until it is marked as changed.
  state.gesture.modify();
}
