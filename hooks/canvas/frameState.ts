import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { createTouchRouter, type TouchRouter } from '@/core/input/touchRouter';
import { DEFAULT_VIEWPORT } from '@/core/viewport/viewport';
import { disposeLiveStroke, type LivePen, type LiveStroke } from '@/rendering/frame/liveStroke';
import type { PreviewPictures } from '@/rendering/frame/recordPreview';
import type { Scene } from '@/rendering/frame/SceneBuilder';
import type { Viewport } from '@/types/geometry';

import type { Grab } from './guides/grabGuides';
import { createGuideState, type GuideState } from './guides/guideState';
import type { StrokeGuidance } from './guides/guideStroke';

/** What the gesture worklets need to know about the interface. */
export interface InputSettings {
  /** Null when a tool takes the gesture, or the active layer cannot be edited. */
  readonly freehandPen: LivePen | null;
  readonly canFingerDraw: boolean;
  readonly isRotationLocked: boolean;
}

/** Changed in place, and only on the UI thread. */
export interface GestureState {
  readonly router: TouchRouter;
  /** The stylus's latest force, which arrives apart from its position. */
  force: number | null;
  /** Holds the stroke under the pointer, which is also in `liveStrokes`. */
  guidance: StrokeGuidance | null;
  strokeCount: number;
  grab: Grab | null;
}

/** The values that a frame is drawn from, shared between the JavaScript and UI threads. */
export interface FrameState {
  readonly viewport: SharedValue<Viewport>;
  readonly scene: SharedValue<Scene | null>;
  readonly preview: SharedValue<PreviewPictures | null>;
  readonly liveStrokes: SharedValue<LiveStroke[]>;
  readonly inputSettings: SharedValue<InputSettings>;
  readonly gesture: SharedValue<GestureState>;
  readonly guides: GuideState;
}

export function createFrameState(inputSettings: InputSettings): FrameState {
  const gesture = {
    router: createTouchRouter(),
    force: null,
    guidance: null,
    strokeCount: 0,
    grab: null,
  };
  return {
    viewport: makeMutable(DEFAULT_VIEWPORT),
    scene: makeMutable<Scene | null>(null),
    preview: makeMutable<PreviewPictures | null>(null),
    liveStrokes: makeMutable<LiveStroke[]>([]),
    inputSettings: makeMutable(inputSettings),
    gesture: makeMutable<GestureState>(gesture),
    guides: createGuideState(),
  };
}

export function removeLiveStrokes(
  { liveStrokes }: FrameState,
  isRemoved: (stroke: LiveStroke) => boolean,
): void {
  'worklet';
  const strokes = liveStrokes.get();
  if (!strokes.some(isRemoved)) return;
  liveStrokes.set(strokes.filter((stroke) => !isRemoved(stroke)));
  strokes.filter(isRemoved).forEach((stroke) => disposeLiveStroke(stroke));
}

/**
 * Shows `scene` and, in the same frame, drops the live strokes that it includes. Pictures are
 * disposed of here on the UI thread, which alone knows that it no longer draws them.
 */
export function showScene(state: FrameState, scene: Scene | null, lastStrokeSerial: number): void {
  'worklet';
  const previous = state.scene.get();
  state.scene.set(scene);
  removeLiveStrokes(state, (stroke) => stroke.serial <= lastStrokeSerial);
  if (!previous) return;
  const { underlay, below, active, above } = previous;
  [underlay, below, active, above].forEach((picture) => picture.dispose());
}

export function showPreview(state: FrameState, preview: PreviewPictures | null): void {
  'worklet';
  const previous = state.preview.get();
  state.preview.set(preview);
  previous?.ink.dispose();
  previous?.overlay.dispose();
}
